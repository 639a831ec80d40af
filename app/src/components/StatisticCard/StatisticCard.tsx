import type { Kopecks } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { FittedText } from '../FittedText/FittedText';
import type { IconName } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { MoneyText } from '../MoneyText/MoneyText';

interface StatisticCardProps {
  label: string;
  value: Kopecks | string;
  caption?: string;
  icon?: IconName;
  testID?: string;
}

/** The value precedes the label, so that values in one row align whatever the label length. */
export function StatisticCard({
  label,
  value,
  caption,
  icon,
  testID,
}: StatisticCardProps): ReactElement {
  return (
    <Card style={styles.card} testID={testID}>
      {icon && <IconBadge icon={icon} size={32} />}
      <View accessible style={styles.text}>
        {typeof value === 'number' ? (
          <MoneyText amount={value} variant="section" />
        ) : (
          <FittedText variant="section" color="primary">
            {value}
          </FittedText>
        )}
        <AppText variant="caption">{label}</AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, padding: 14 },
  text: { gap: 2 },
});
