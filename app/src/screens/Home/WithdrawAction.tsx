import { findAvailabilityRefusal, getAmountOptions } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InFlightNotice } from '../../components/AccountNotices/InFlightNotice';
import { RestrictionNotice } from '../../components/AccountNotices/RestrictionNotice';
import { SubmissionNotice } from '../../components/AccountNotices/SubmissionNotice';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { OfflineNotice } from '../../components/OfflineNotice/OfflineNotice';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { ScreenProps } from '../../global/routes';
import { spacing } from '../../global/theme';
import type { Account } from '../../services/account/useAccount';
import { useConnectivity } from '../../services/network/useConnectivity';
import { useWithdrawalSubmission } from '../../services/withdrawals/useWithdrawalSubmission';

export interface WithdrawActionProps extends Pick<ScreenProps<'Home'>, 'navigation'> {
  account: Account;
  onRefresh: () => unknown;
}

/** The Withdraw button, followed by each reason for which it is disabled. */
export function WithdrawAction({
  account,
  navigation,
  onRefresh,
}: WithdrawActionProps): ReactElement {
  const { t } = useTranslation('home');
  const { formatVisibleMoney } = useFormatters();
  const { isOffline } = useConnectivity();
  const { submission } = useWithdrawalSubmission();
  const { status, reported_through, withdrawal_in_flight: reservation } = account.employment;
  const refusal = findAvailabilityRefusal(account);
  const isSubmissionInFlight = submission?.request.id === reservation?.withdrawal_id;

  function getCaption(): string | null {
    if (refusal === null) return isOffline ? t('offline') : null;
    if (refusal !== 'below_minimum') return null;
    if (reported_through === null) return t('noAccruals');
    const hasPersonalLimit = account.limitPct < account.employer.withdraw_limit_pct;
    return t(hasPersonalLimit ? 'belowMinimumWithLimit' : 'belowMinimum', {
      percent: String(account.limitPct),
      amount: formatVisibleMoney(getAmountOptions(account).minimumKopecks),
    });
  }

  function openResult(withdrawalId: string): void {
    navigation.navigate('WithdrawalResult', { withdrawalId });
  }

  const caption = getCaption();
  return (
    <View style={styles.container}>
      {status !== 'ended' && (
        <Button
          variant="accent"
          label={t('withdraw')}
          isDisabled={isOffline || refusal !== null}
          onPress={() => navigation.navigate('Withdraw')}
        />
      )}
      {caption !== null && (
        <AppText variant="label" color="onPrimarySecondary" align="center">
          {caption}
        </AppText>
      )}
      <OfflineNotice syncedAt={account.syncedAt} onRetry={onRefresh} />
      <RestrictionNotice account={account} />
      {reservation && <InFlightNotice reservation={reservation} onOpenResult={openResult} />}
      {!isSubmissionInFlight && <SubmissionNotice onOpenResult={openResult} />}
      {status === 'ended' && (
        <Button
          variant="accent"
          label={t('ended.linkEmployer')}
          onPress={() => navigation.navigate('EmployerCheck')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.md },
});
