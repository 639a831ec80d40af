import { getCardHoldEnd } from '@poluchka/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { Account } from '../account/useAccount';
import type { SavedCard } from './cardWrites';

interface CardDescription {
  title: string;
  /** States from when a held card receives payouts. Null for any other card. */
  holdText: string | null;
}

export function useCardDescription(
  account: Account | undefined,
): (card: SavedCard) => CardDescription {
  const { t } = useTranslation('cards');
  const { formatInstant } = useFormatters();
  return ({ last4, created_at }) => {
    const holdEnd =
      account && getCardHoldEnd(account.employment.card_cutoffs, created_at, account.now);
    return {
      title: t('cardTitle', { last4 }),
      holdText: holdEnd ? t('hold.caption', { time: formatInstant(holdEnd) }) : null,
    };
  };
}
