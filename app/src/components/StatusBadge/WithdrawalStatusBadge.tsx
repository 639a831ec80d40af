import type { WithdrawalDisplayStatus } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../global/theme';
import { StatusBadge } from './StatusBadge';

const WITHDRAWAL_STATUS_TONES: Record<WithdrawalDisplayStatus, Tone> = {
  requested: 'warning',
  delayed: 'warning',
  processing: 'processing',
  paid: 'success',
  failed: 'danger',
};

export function WithdrawalStatusBadge({
  status,
}: {
  status: WithdrawalDisplayStatus;
}): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge label={t(`status.${status}`)} tone={WITHDRAWAL_STATUS_TONES[status]} />;
}
