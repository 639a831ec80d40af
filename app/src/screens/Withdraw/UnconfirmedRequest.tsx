import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { Screen } from '../../components/Screen/Screen';
import { StatusHeader } from '../../components/StatusHeader/StatusHeader';
import type { WithdrawalRequest } from '../../services/withdrawals/sendWithdrawalRequest';

interface UnconfirmedRequestProps {
  request: WithdrawalRequest;
  isSending: boolean;
  onResend: () => void;
  onClose: () => void;
}

/** Replaces the form while the outcome is unknown, so that only the same request can be sent. */
export function UnconfirmedRequest({
  request,
  isSending,
  onResend,
  onClose,
}: UnconfirmedRequestProps): ReactElement {
  const { t } = useTranslation('withdraw');
  return (
    <Screen
      testID="unconfirmed-request"
      footer={
        <>
          <Button label={t('resend')} isLoading={isSending} onPress={onResend} />
          <Button variant="text" label={t('goHome')} onPress={onClose} />
        </>
      }
    >
      <StatusHeader
        animation="warning"
        title={t('submission.unknown.title')}
        amountKopecks={request.amount_kopecks}
        message={t('submission.unknown.message')}
      />
      <Notice icon="shield-check-outline" message={t('resendNote')} />
    </Screen>
  );
}
