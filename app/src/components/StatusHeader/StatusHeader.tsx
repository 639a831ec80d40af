import type { Kopecks } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme';
import { Animation, type AnimationName } from '../Animation/Animation';
import { AppText } from '../AppText/AppText';
import { MoneyText } from '../MoneyText/MoneyText';
import { useAnnouncement } from '../Notice/useAnnouncement';

interface StatusHeaderProps {
  animation: AnimationName;
  title: string;
  amountKopecks: Kopecks;
  message: string;
}

/** The status of a withdrawal at the top of a screen. A screen reader announces each new title. */
export function StatusHeader({
  animation,
  title,
  amountKopecks,
  message,
}: StatusHeaderProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.header} testID="status-header">
      <Animation name={animation} />
      <AppText role="heading" variant="title" color="primary" align="center" style={styles.title}>
        {title}
      </AppText>
      <MoneyText amount={amountKopecks} variant="display" />
      <AppText variant="label" color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  title: { marginTop: spacing.sm },
});
