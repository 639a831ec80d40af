import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, radii, shadows, sizes, spacing } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Avatar } from '../Avatar/Avatar';
import { Icon, type IconName } from '../Icon/Icon';
import { Overlay } from '../Overlay/Overlay';
import { useOverlayTransition } from '../Overlay/useOverlayTransition';
import { Touchable } from '../Touchable/Touchable';

const MAX_PANEL_WIDTH = 360;
/** In a lower window, the avatar would push the last item out of view. */
const MIN_AVATAR_WINDOW_HEIGHT = 660;

interface SideMenuItem {
  label: string;
  icon: IconName;
  isActive?: boolean;
  onPress: () => void;
}

interface SideMenuProps {
  isVisible: boolean;
  onDismiss: () => void;
  name: string | null | undefined;
  /** The employer or the phone number. */
  subtitle?: string;
  items: readonly SideMenuItem[];
  onSignOut: () => void;
}

function SideMenuRow({ label, icon, isActive = false, onPress }: SideMenuItem): ReactElement {
  return (
    <Touchable
      aria-label={label}
      // `aria-selected` is invalid on a button in a browser; this prop reaches only iOS and Android.
      accessibilityState={{ selected: isActive }}
      onPress={() => onPress()}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <Icon name={icon} color={isActive ? colors.onPrimary : colors.primary} />
      <AppText color={isActive ? 'onPrimary' : 'text'} style={styles.rowLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function SideMenu({
  isVisible,
  onDismiss,
  name,
  subtitle,
  items,
  onSignOut,
}: SideMenuProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const transition = useOverlayTransition(isVisible);
  const { progress } = transition;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * MAX_PANEL_WIDTH }],
  }));

  return (
    <Overlay transition={transition} onDismiss={onDismiss}>
      <Animated.View role="dialog" aria-label={t('menu')} style={[styles.panel, slideStyle]}>
        <View style={{ height: insets.top, backgroundColor: gradients.hero[0] }} />
        <ScrollView bounces={false} persistentScrollbar>
          <LinearGradient colors={gradients.hero} style={styles.identity}>
            {height >= MIN_AVATAR_WINDOW_HEIGHT && <Avatar name={name} />}
            <View style={styles.identityText}>
              <AppText variant="section" color="onPrimary">
                {name ?? t('appName')}
              </AppText>
              {subtitle ? (
                <AppText variant="label" color="onPrimarySecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
          </LinearGradient>
          <View style={styles.rows}>
            {items.map(({ label, icon, isActive, onPress }) => (
              <SideMenuRow
                key={label}
                label={label}
                icon={icon}
                isActive={isActive}
                onPress={onPress}
              />
            ))}
          </View>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: spacing.sm + insets.bottom }]}>
          <SideMenuRow label={t('signOut')} icon="logout" onPress={onSignOut} />
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    width: '80%',
    maxWidth: MAX_PANEL_WIDTH,
    backgroundColor: colors.surface,
    ...shadows.dialog,
  },
  identity: { gap: spacing.md, padding: spacing.xl },
  identityText: { gap: spacing.xs },
  rows: { padding: spacing.md },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  activeRow: { backgroundColor: colors.primary },
  rowLabel: { flex: 1 },
  footer: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
});
