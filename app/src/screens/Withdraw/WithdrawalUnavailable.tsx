import {
  addKopecks,
  findAccountRefusal,
  getAmountOptions,
  subtractKopecks,
} from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InFlightNotice } from '../../components/AccountNotices/InFlightNotice';
import { RestrictionNotice } from '../../components/AccountNotices/RestrictionNotice';
import { SubmissionNotice } from '../../components/AccountNotices/SubmissionNotice';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { OfflineNotice } from '../../components/OfflineNotice/OfflineNotice';
import { Screen } from '../../components/Screen/Screen';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { Account } from '../../services/account/useAccount';

interface WithdrawalUnavailableProps {
  account: Account;
  onOpenResult: (withdrawalId: string) => void;
  onClose: () => void;
}

/** Replaces the form when the account allows no amount. */
export function WithdrawalUnavailable({
  account,
  onOpenResult,
  onClose,
}: WithdrawalUnavailableProps): ReactElement {
  const { t } = useTranslation(['withdraw', 'home']);
  const { formatMoney, formatVisibleMoney } = useFormatters();
  const { availableKopecks } = account.balance;
  const { minimumKopecks } = getAmountOptions(account);
  const feeKopecks = account.employer.fee_fixed_kopecks;
  const missingKopecks = subtractKopecks(addKopecks(minimumKopecks, feeKopecks), availableKopecks);
  const reservation = account.employment.withdrawal_in_flight;

  return (
    <Screen testID="withdraw-screen" footer={<Button label={t('goHome')} onPress={onClose} />}>
      <OfflineNotice syncedAt={account.syncedAt} />
      <SubmissionNotice onOpenResult={onOpenResult} />
      <Card>
        <DetailRow isEmphasized label={t('home:available')} value={availableKopecks} />
      </Card>
      <RestrictionNotice account={account} />
      {reservation && <InFlightNotice reservation={reservation} onOpenResult={onOpenResult} />}
      {findAccountRefusal(account) === null && (
        <EmptyState
          icon="timer-sand"
          title={t('insufficient.title', { amount: formatMoney(missingKopecks) })}
          message={t('insufficient.message', {
            minimum: formatVisibleMoney(minimumKopecks),
            fee: formatVisibleMoney(feeKopecks),
          })}
        />
      )}
    </Screen>
  );
}
