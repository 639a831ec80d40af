import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../global/i18n/useFormatters';
import { useWithdrawalSubmission } from '../../services/withdrawals/useWithdrawalSubmission';
import { Notice } from '../Notice/Notice';

interface SubmissionNoticeProps {
  onOpenResult: (withdrawalId: string) => void;
}

/** The outcome of the latest withdrawal request, until the user opens or dismisses it. */
export function SubmissionNotice({ onOpenResult }: SubmissionNoticeProps): ReactElement | null {
  const { t } = useTranslation('withdraw');
  const { formatMoney } = useFormatters();
  const { submission, dismissSubmission } = useWithdrawalSubmission();
  if (!submission || submission.outcome === 'sending') return null;

  const { outcome, request } = submission;
  const noticeProps = {
    title: t(`submission.${outcome}.title`, { amount: formatMoney(request.amount_kopecks) }),
    message: t(`submission.${outcome}.message`),
    testID: 'submission-notice',
  };
  switch (outcome) {
    case 'unknown':
      return <Notice {...noticeProps} tone="warning" />;
    case 'submitted':
      return <Notice {...noticeProps} onPress={() => onOpenResult(request.id)} />;
    default:
      return (
        <Notice {...noticeProps} tone="danger" actionIcon="close" onPress={dismissSubmission} />
      );
  }
}
