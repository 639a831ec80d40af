import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';

const AVATAR_SIZE = 60;

function getInitials(fullName: string): string {
  return fullName
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}

/** Shows initials, or a generic icon while the user has no name. */
export function Avatar({ name }: { name: string | null | undefined }): ReactElement {
  return (
    <View aria-hidden style={styles.avatar}>
      {name ? (
        <AppText variant="title" color="primary" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon name="account-outline" size={30} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: colors.primaryTint,
  },
});
