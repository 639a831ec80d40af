import { ZERO_KOPECKS } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Hero } from '../../components/Hero/Hero';
import { IconButton } from '../../components/IconButton/IconButton';
import { MoneyText } from '../../components/MoneyText/MoneyText';
import { Reveal } from '../../components/Reveal/Reveal';
import { spacing } from '../../global/theme';
import { updatePreferences, usePreferences } from '../../services/preferences/usePreferences';
import { PeriodStatistics } from './PeriodStatistics';
import { WithdrawAction, type WithdrawActionProps } from './WithdrawAction';

export function BalanceHero(props: WithdrawActionProps): ReactElement {
  const { account, navigation } = props;
  const { t } = useTranslation('home');
  const { areAmountsHidden } = usePreferences();
  // The ledger keeps the days of an ended employment open until its final closure.
  const isEnded = account.employment.status === 'ended';
  return (
    <Hero
      overlap={
        <Reveal>
          <PeriodStatistics account={account} />
        </Reveal>
      }
    >
      <View>
        <View style={styles.labelRow}>
          <AppText role="heading" color="onPrimarySecondary" style={styles.label}>
            {t('available')}
          </AppText>
          <IconButton
            icon="information-outline"
            color="onPrimarySecondary"
            label={t('openExplainer')}
            onPress={() => navigation.navigate('Explainer')}
          />
          <View style={styles.visibilityToggle}>
            <IconButton
              icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
              color="onPrimarySecondary"
              label={t(areAmountsHidden ? 'showAmounts' : 'hideAmounts')}
              onPress={() => updatePreferences({ areAmountsHidden: !areAmountsHidden })}
            />
          </View>
        </View>
        <MoneyText
          amount={isEnded ? ZERO_KOPECKS : account.balance.availableKopecks}
          variant="display"
          color="onPrimary"
          testID="available-amount"
        />
      </View>
      <WithdrawAction {...props} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
  label: { flexShrink: 1 },
  visibilityToggle: { marginLeft: 'auto', marginRight: -spacing.sm },
});
