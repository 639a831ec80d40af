import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';
import { shadows, sizes, spacing, tones, type Tone } from '../../global/theme';
import { Notice } from '../Notice/Notice';

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1, props }) => {
    if (!text1) return null;
    const tone: Tone = props.tone;
    return (
      <Notice
        tone={tone}
        message={text1}
        style={[styles.toast, { borderColor: tones[tone].border }]}
        testID="toast"
      />
    );
  },
};

export function showToast(message: string, tone: Tone = 'success'): void {
  ToastMessage.show({ type: 'notice', text1: message, props: { tone } });
  // `Notice` announces the `danger` tone itself.
  if (tone !== 'danger') AccessibilityInfo.announceForAccessibility(message);
}

/** The host for `showToast`. It is mounted once, after the navigator. */
export function Toast(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <ToastMessage type="notice" config={TOAST_CONFIG} topOffset={top + sizes.header + spacing.sm} />
  );
}

const styles = StyleSheet.create({
  toast: { width: '90%', borderWidth: StyleSheet.hairlineWidth, ...shadows.dialog },
});
