import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, tones, type Tone } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  warning: 'alert-outline',
  processing: 'progress-clock',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  /** A `danger` notice is an alert for screen readers. */
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button, marked with `actionIcon`. */
  onPress?: () => void;
  actionIcon?: IconName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  onPress,
  actionIcon = 'chevron-right',
  style,
  testID,
}: NoticeProps): ReactElement {
  const { text: color, tint } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  const containerProps = { style: [styles.notice, { backgroundColor: tint }, style], testID };
  const content = (
    <>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="labelStrong" style={{ color }}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="label" style={{ color }}>
          {message}
        </AppText>
      </View>
    </>
  );

  return onPress ? (
    <Touchable {...containerProps} onPress={() => onPress()}>
      {content}
      <View style={styles.action}>
        <Icon name={actionIcon} size={20} color={color} />
      </View>
    </Touchable>
  ) : (
    <View {...containerProps} role={isAlert ? 'alert' : undefined}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'center' },
});
