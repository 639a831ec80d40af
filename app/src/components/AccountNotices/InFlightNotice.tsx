import { getWithdrawalDisplayStatus, type Reservation } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../global/i18n/useFormatters';
import { useNow } from '../../services/clock/useNow';
import { useWithdrawal } from '../../services/withdrawals/useWithdrawal';
import { Notice } from '../Notice/Notice';

interface InFlightNoticeProps {
  reservation: Reservation;
  onOpenResult: (withdrawalId: string) => void;
}

export function InFlightNotice({ reservation, onOpenResult }: InFlightNoticeProps): ReactElement {
  const { t } = useTranslation('home');
  const { formatMoney } = useFormatters();
  const now = useNow();
  const { data: withdrawal } = useWithdrawal(reservation.withdrawal_id);
  const isDelayed = withdrawal && getWithdrawalDisplayStatus(withdrawal, now) === 'delayed';
  const amount = formatMoney(reservation.amount_kopecks);
  return (
    <Notice
      tone={isDelayed ? 'warning' : 'processing'}
      icon="progress-clock"
      title={t(isDelayed ? 'inFlight.delayedTitle' : 'inFlight.title', { amount })}
      message={t('inFlight.message')}
      onPress={() => onOpenResult(reservation.withdrawal_id)}
      testID="in-flight-notice"
    />
  );
}
