import {
  getWithdrawalDisplayStatus,
  type TimeZone,
  type Withdrawal,
  type WithdrawalDisplayStatus,
} from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnimationName } from '../../components/Animation/Animation';
import { Card } from '../../components/Card/Card';
import { Notice } from '../../components/Notice/Notice';
import { StatusHeader } from '../../components/StatusHeader/StatusHeader';
import { WithdrawalCost } from '../../components/WithdrawalCost/WithdrawalCost';
import { WithdrawalSteps } from '../../components/WithdrawalSteps/WithdrawalSteps';
import { useNow } from '../../services/clock/useNow';

const APPEARANCES = {
  requested: { key: 'pending', animation: 'pending' },
  processing: { key: 'pending', animation: 'pending' },
  delayed: { key: 'delayed', animation: 'warning' },
  paid: { key: 'paid', animation: 'success' },
  failed: { key: 'failed', animation: 'failure' },
} as const satisfies Record<WithdrawalDisplayStatus, { key: string; animation: AnimationName }>;

interface WithdrawalProgressProps {
  withdrawal: Withdrawal;
  timeZone: TimeZone | undefined;
}

export function WithdrawalProgress({
  withdrawal,
  timeZone,
}: WithdrawalProgressProps): ReactElement {
  const { t } = useTranslation(['withdraw', 'failures']);
  const { key, animation } = APPEARANCES[getWithdrawalDisplayStatus(withdrawal, useNow())];
  const { amount_kopecks, fee_kopecks, failure_reason, last4, status } = withdrawal;
  return (
    <>
      <StatusHeader
        animation={animation}
        title={t(`result.${key}.title`)}
        amountKopecks={amount_kopecks}
        message={
          status === 'paid' && last4
            ? t('result.paid.toCard', { last4 })
            : t(`result.${key}.message`)
        }
      />
      {status === 'failed' && (
        <Notice tone="danger" message={t(`failures:${failure_reason ?? 'declined'}`)} />
      )}
      <Card>
        <WithdrawalSteps withdrawal={withdrawal} timeZone={timeZone} />
      </Card>
      {status !== 'failed' && (
        <WithdrawalCost amountKopecks={amount_kopecks} feeKopecks={fee_kopecks} />
      )}
    </>
  );
}
