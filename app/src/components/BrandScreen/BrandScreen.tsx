import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../global/theme';
import { Logo } from '../Logo/Logo';
import { Screen } from '../Screen/Screen';

/** A screen outside the navigator that continues the look of the splash screen. */
export function BrandScreen({
  children,
  testID,
}: PropsWithChildren<{ testID?: string }>): ReactElement {
  return (
    <Screen hasHeader={false} style={styles.screen} contentStyle={styles.content} testID={testID}>
      <View style={styles.logo}>
        <Logo size={88} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.primary },
  content: { justifyContent: 'center', gap: spacing.xl },
  logo: { alignItems: 'center', marginBottom: spacing.sm },
});
