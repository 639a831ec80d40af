import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Button, type ButtonProps } from '../Button/Button';
import { Card } from '../Card/Card';
import { Icon, type IconName } from '../Icon/Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** The next step for the user. */
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <Card variant="tinted" style={styles.card} testID={testID}>
      <View style={styles.icon}>
        <Icon name={icon} size={64} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="section" color="primary" align="center">
          {title}
        </AppText>
        <AppText variant="label" align="center">
          {message}
        </AppText>
      </View>
      {children}
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  icon: { alignItems: 'center', paddingTop: spacing.xs, opacity: 0.8 },
  text: { gap: spacing.sm },
});
