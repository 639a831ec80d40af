import { findAccountRefusal, findOverdueSettlement, isFinallyClosed } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { Account } from '../../services/account/useAccount';
import { Notice } from '../Notice/Notice';

/** Explains why the employer or the operator allows no withdrawal. Otherwise renders nothing. */
export function RestrictionNotice({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation('home');
  const { formatDate, formatMoney } = useFormatters();
  const { employment, today } = account;
  const refusal = findAccountRefusal(account);
  const overdueSettlement = findOverdueSettlement(employment, today);

  function getText(): { title: string; message: string } | null {
    if (employment.status === 'ended') {
      const debt = employment.debt_kopecks;
      const isSettled = isFinallyClosed(employment) && employment.pending_settlements.length === 0;
      const debtKey = isSettled ? 'ended.withDebtAfterSettlement' : 'ended.withDebt';
      return {
        title: t('ended.title'),
        message: debt > 0 ? t(debtKey, { amount: formatMoney(debt) }) : t('ended.message'),
      };
    }
    if (refusal === 'employment_inactive') {
      const key = employment.status === 'active' ? 'disconnected' : 'suspended';
      return { title: t(`${key}.title`), message: t(`${key}.message`) };
    }
    if (refusal === 'payouts_paused') {
      return { title: t('paused.title'), message: t('paused.message') };
    }
    if (!overdueSettlement) return null;
    const date = formatDate(overdueSettlement.pay_date);
    return { title: t('overdue.title'), message: t('overdue.message', { date }) };
  }

  const text = getText();
  return text && <Notice tone="warning" {...text} testID="restriction-notice" />;
}
