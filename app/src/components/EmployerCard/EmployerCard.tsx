import type { Employer } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { StatusBadge } from '../StatusBadge/StatusBadge';

interface EmployerCardProps {
  employer: Pick<Employer, 'name' | 'inn' | 'connected'>;
  onPress?: () => void;
}

export function EmployerCard({ employer, onPress }: EmployerCardProps): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconBadge icon="office-building-outline" />
      <View style={styles.text}>
        <AppText variant="labelStrong" color="primary">
          {employer.name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {t('employer.inn', { inn: employer.inn })}
          </AppText>
          <StatusBadge
            tone={employer.connected ? 'success' : 'warning'}
            label={t(employer.connected ? 'employer.connected' : 'employer.notConnected')}
          />
        </View>
      </View>
      {onPress && <Icon name="chevron-right" size={20} color={colors.outline} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
