import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';
import { shadows, sizes, spacing, tones } from '../../global/theme';
import { Notice } from '../Notice/Notice';

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1 = '' }) => (
    <Notice tone="success" message={text1} style={styles.toast} testID="toast" />
  ),
};

export function showToast(message: string): void {
  ToastMessage.show({ type: 'notice', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** The host for `showToast`. It is mounted once, after the navigator. */
export function Toast(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <ToastMessage type="notice" config={TOAST_CONFIG} topOffset={top + sizes.header + spacing.sm} />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: tones.success.border,
    ...shadows.dialog,
  },
});
