import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../global/theme';
import type { OverlayTransition } from './useOverlayTransition';

interface OverlayProps {
  transition: OverlayTransition;
  /** Called for the scrim, the Android back button and the VoiceOver escape gesture. */
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer with a scrim. It uses a portal, because a native `Modal` would cover the app lock. */
export function Overlay({
  transition,
  onDismiss,
  style,
  children,
}: OverlayProps): ReactElement | null {
  const { t } = useTranslation();
  const { isVisible, isMounted, progress } = transition;
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  useEffect(() => {
    // A browser has no hardware back button, and its BackHandler logs an error.
    if (!isVisible || Platform.OS === 'web') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onDismiss]);

  if (!isMounted) return null;
  return (
    <Portal>
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={[styles.layer, !isVisible && styles.closingLayer, style]}
      >
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable
            role="button"
            aria-label={t('close')}
            onPress={() => onDismiss()}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // A second tap during the exit animation must not repeat the action.
  closingLayer: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
