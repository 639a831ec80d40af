import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../global/theme';
import { FittedText } from '../FittedText/FittedText';
import { IconButton } from '../IconButton/IconButton';

/** Each button is rendered only when it has a handler. The back button replaces the menu button. */
interface HeaderProps {
  title: string;
  onBackPress?: () => void;
  onMenuPress?: () => void;
  onProfilePress?: () => void;
}

export function Header({
  title,
  onBackPress,
  onMenuPress,
  onProfilePress,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, height: top + sizes.header }]}>
      {onBackPress && (
        <IconButton icon="arrow-left" label={t('back')} color="onPrimary" onPress={onBackPress} />
      )}
      {!onBackPress && onMenuPress && (
        <IconButton icon="menu" label={t('openMenu')} color="onPrimary" onPress={onMenuPress} />
      )}
      <View style={styles.title}>
        <FittedText role="heading" variant="section" color="onPrimary">
          {title}
        </FittedText>
      </View>
      {onProfilePress && (
        <IconButton
          icon="account-circle-outline"
          label={t('profile')}
          color="onPrimary"
          onPress={onProfilePress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.primary,
  },
  title: { flex: 1, paddingHorizontal: spacing.sm },
});
