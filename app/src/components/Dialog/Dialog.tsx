import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../global/theme';
import { Animation, type AnimationName } from '../Animation/Animation';
import { AppText } from '../AppText/AppText';
import { Button, type ButtonProps } from '../Button/Button';
import { Divider } from '../Divider/Divider';
import { useAnnouncement } from '../Notice/useAnnouncement';
import { Overlay } from '../Overlay/Overlay';
import { useOverlayTransition } from '../Overlay/useOverlayTransition';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  animation?: AnimationName;
  /** The confirming button. While it is loading, the dialog cannot be dismissed. */
  action?: ButtonProps;
  /** Defaults to "Cancel" with an `action`, and to "Close" without one. */
  dismissLabel?: string;
  onDismiss: () => void;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  animation,
  action,
  dismissLabel,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const transition = useOverlayTransition(isVisible);
  const { progress } = transition;
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.95, 1]) }],
  }));
  useAnnouncement(isVisible ? title : undefined);

  function handleDismiss(): void {
    if (!action?.isLoading) onDismiss();
  }

  return (
    <Overlay
      transition={transition}
      onDismiss={handleDismiss}
      style={[
        styles.overlay,
        { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.xl },
      ]}
    >
      <Animated.View role="dialog" aria-label={title} style={[styles.dialog, entranceStyle]}>
        <ScrollView
          bounces={false}
          persistentScrollbar
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={styles.content}
          tabIndex={0}
        >
          {animation && <Animation name={animation} />}
          <AppText role="heading" variant="title" color="primary" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText variant="label" align="center">
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
        {contentHeight > viewportHeight + 1 && <Divider />}
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            label={dismissLabel ?? t(action ? 'cancel' : 'close')}
            isDisabled={action?.isLoading}
            onPress={handleDismiss}
            style={styles.button}
          />
          {action && <Button {...action} style={styles.button} />}
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '85%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    ...shadows.dialog,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  // Buttons that do not fit in one row are stacked, with the confirming button first.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.md,
  },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
