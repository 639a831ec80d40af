import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../global/theme';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  children: ReactNode;
  /** Edge-to-edge content above `children`, normally a `Hero`. */
  hero?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  /** False for a screen with its own list or web view: `children` fill it without padding. */
  isScrollable?: boolean;
  /** False when the navigator renders no `Header`, so that the content clears the status bar. */
  hasHeader?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  children,
  hero,
  footer,
  onRefresh,
  isScrollable = true,
  hasHeader = true,
  style,
  contentStyle,
  testID,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const headerHeight = hasHeader ? insets.top + sizes.header : 0;
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need
    // `padding`. The keyboard covers the bottom inset, which the content already includes.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={[styles.screen, !hasHeader && { paddingTop: insets.top }, style]}
      testID={testID}
    >
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.scrollContent}
          tabIndex={0}
        >
          {hero}
          <View style={[styles.content, { paddingBottom }, contentStyle]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>
          {hero}
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
