import type { Kopecks } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../global/theme';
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
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
}

/** The value precedes the label, so that values in one row align whatever the label length. */
export function StatisticCard({
  label,
  value,
  caption,
  icon,
  tone,
  onPress,
  testID,
}: StatisticCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card} testID={testID}>
      {icon && <IconBadge icon={icon} tone={tone} size={32} />}
      <View accessible={!onPress} style={styles.text}>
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
