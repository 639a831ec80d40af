import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { spacing } from '../../global/theme';

const STEPS = [
  { key: 'search', icon: 'office-building-outline' },
  { key: 'match', icon: 'badge-account-horizontal-outline' },
  { key: 'withdraw', icon: 'credit-card-check-outline' },
] as const;

export function OnboardingSteps(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <SectionCard title={t('steps.title')} style={styles.card}>
      {STEPS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.step}>
          <IconBadge icon={icon} />
          <View style={styles.text}>
            <AppText variant="labelStrong">{t(`steps.${key}`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`steps.${key}Caption`)}
            </AppText>
          </View>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
