import { findAvailabilityRefusal } from '@poluchka/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { OfflineNotice } from '../../components/OfflineNotice/OfflineNotice';
import { QueryState } from '../../components/QueryState/QueryState';
import { Screen } from '../../components/Screen/Screen';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { useAppDependencies } from '../../global/AppDependencies';
import type { ScreenProps } from '../../global/routes';
import { useAccount } from '../../services/account/useAccount';
import { useWithdrawal } from '../../services/withdrawals/useWithdrawal';
import { useWithdrawalSubmission } from '../../services/withdrawals/useWithdrawalSubmission';
import { WithdrawalProgress } from './WithdrawalProgress';

export function WithdrawalResultScreen({
  navigation,
  route,
}: ScreenProps<'WithdrawalResult'>): ReactElement {
  const { withdrawalId } = route.params;
  const { t } = useTranslation('withdraw');
  const { haptics } = useAppDependencies();
  const { data: account } = useAccount();
  const withdrawalQuery = useWithdrawal(withdrawalId);
  const { submission, dismissSubmission } = useWithdrawalSubmission();
  const { status, amount_kopecks: amountKopecks } = withdrawalQuery.data ?? {};
  const isSubmissionShown =
    submission?.outcome === 'submitted' && submission.request.id === withdrawalId;
  const canRetry = status === 'failed' && account && findAvailabilityRefusal(account) === null;

  useEffect(() => {
    if (isSubmissionShown) dismissSubmission();
  }, [dismissSubmission, isSubmissionShown]);

  useEffect(() => {
    if (status === 'paid') haptics.playFeedback('success');
    if (status === 'failed') haptics.playFeedback('error');
  }, [haptics, status]);

  return (
    <Screen
      testID="result-screen"
      onRefresh={withdrawalQuery.refetch}
      footer={
        <>
          {canRetry && amountKopecks !== undefined && (
            <Button
              label={t('result.tryAgain')}
              onPress={() => navigation.replace('Withdraw', { amountKopecks })}
            />
          )}
          <Button
            variant={canRetry ? 'text' : 'primary'}
            label={t('goHome')}
            onPress={() => navigation.popTo('Home')}
          />
        </>
      }
    >
      <QueryState query={withdrawalQuery} skeleton={<SkeletonList rowCount={2} rowHeight={180} />}>
        {(withdrawal) => (
          <>
            <OfflineNotice
              syncedAt={withdrawalQuery.dataUpdatedAt}
              onRetry={withdrawalQuery.refetch}
            />
            <WithdrawalProgress withdrawal={withdrawal} timeZone={account?.employer.time_zone} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
