import { calculateFeePercentage } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { SavedCard } from '../../services/cards/cardWrites';
import { useCardDescription } from '../../services/cards/useCardDescription';
import { useConnectivity } from '../../services/network/useConnectivity';
import { useEnteredAmount, type AmountFormProps } from './amountForm';

interface ConfirmFooterProps extends AmountFormProps {
  /** Null while the cards are loading, and when there are none. */
  card: SavedCard | null;
  hasNoCards: boolean;
  isSending: boolean;
  onAddCard: () => void;
  onConfirm: () => void;
}

/** The main button, below either the card and the fee or the reason that disables it. */
export function ConfirmFooter({
  account,
  form,
  card,
  hasNoCards,
  isSending,
  onAddCard,
  onConfirm,
}: ConfirmFooterProps): ReactElement {
  const { t } = useTranslation(['withdraw', 'cards', 'failures', 'home']);
  const { formatPercentage, formatVisibleMoney } = useFormatters();
  const { isOffline } = useConnectivity();
  const describeCard = useCardDescription(account);
  const { amountKopecks, errorCode } = useEnteredAmount({ account, form });
  const feeKopecks = account.employer.fee_fixed_kopecks;
  const feeShare =
    amountKopecks !== null && feeKopecks > 0
      ? ` (${formatPercentage(calculateFeePercentage(feeKopecks, amountKopecks))})`
      : '';
  const fee = formatVisibleMoney(feeKopecks) + feeShare;

  function getBlockingReason(): string | null {
    if (isSending) return null;
    if (isOffline) return t('home:offline');
    if (hasNoCards) return null;
    if (!card) return t('footer.cardsNotLoaded');
    if (describeCard(card).holdText) return t('failures:card_on_hold');
    return errorCode ? t('footer.invalidAmount') : null;
  }

  const blockingReason = getBlockingReason();
  const costText = card
    ? t('footer.cardAndFee', { last4: card.last4, fee })
    : t('footer.fee', { fee });

  return (
    <>
      <AppText variant="caption" align="center" testID="confirm-caption">
        {blockingReason ?? costText}
      </AppText>
      <Button
        label={hasNoCards ? t('cards:add') : t('confirm')}
        isDisabled={blockingReason !== null}
        isLoading={isSending}
        onPress={hasNoCards ? onAddCard : onConfirm}
      />
    </>
  );
}
