import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, shadows } from '../../app/src/global/theme';
import { LoginCodeNotice } from './LoginCodeNotice';

/** The width of the widest phones, in points. */
const MAX_APP_WIDTH = 440;

/** Limits the app to phone width, and shows sign-in codes above it. */
export function DevFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.page}>
      <View style={styles.column}>
        <LoginCodeNotice />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.primaryTint },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.primary,
    ...shadows.dialog,
  },
});
