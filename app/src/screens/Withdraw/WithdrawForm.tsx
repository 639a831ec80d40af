import { findAccountRefusal, getAmountOptions } from '@poluchka/domain';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SubmissionNotice } from '../../components/AccountNotices/SubmissionNotice';
import { OfflineNotice } from '../../components/OfflineNotice/OfflineNotice';
import { Screen } from '../../components/Screen/Screen';
import { useAppDependencies } from '../../global/AppDependencies';
import type { ScreenProps } from '../../global/routes';
import type { Account } from '../../services/account/useAccount';
import { useCards } from '../../services/cards/useCards';
import { useWithdrawalSubmission } from '../../services/withdrawals/useWithdrawalSubmission';
import { AmountCard } from './AmountCard';
import { useAmountForm } from './amountForm';
import { CardPicker } from './CardPicker';
import { ConfirmFooter } from './ConfirmFooter';
import { CostSummary } from './CostSummary';
import { UnconfirmedRequest } from './UnconfirmedRequest';
import { useCardSelection } from './useCardSelection';
import { WithdrawalUnavailable } from './WithdrawalUnavailable';

interface WithdrawFormProps extends ScreenProps<'Withdraw'> {
  liveAccount: Account;
}

export function WithdrawForm({ liveAccount, navigation, route }: WithdrawFormProps): ReactElement {
  const { haptics } = useAppDependencies();
  const { submission, isSending, submitDraft, resendRequest } = useWithdrawalSubmission();
  // Kept in state, because Result dismisses the submission during the exit transition of this form.
  const [submittedId, setSubmittedId] = useState<string | null>(null);
  if (submission?.outcome === 'submitted' && submittedId === null) {
    setSubmittedId(submission.request.id);
  }
  const isLocked = isSending || submittedId !== null;
  // The live account can reserve this request before its acknowledgement, and would then refuse it.
  const [confirmedAccount, setConfirmedAccount] = useState(liveAccount);
  const account = isLocked ? confirmedAccount : liveAccount;
  const form = useAmountForm(account, route.params?.amountKopecks);
  const cardsQuery = useCards();
  const { selectedCard, selectCard, selectNextAddedCard } = useCardSelection(cardsQuery.data ?? []);

  const openResult = useCallback(
    (withdrawalId: string) => navigation.replace('WithdrawalResult', { withdrawalId }),
    [navigation],
  );

  useEffect(() => {
    if (submittedId !== null) openResult(submittedId);
  }, [openResult, submittedId]);

  const confirmWithdrawal = form.handleSubmit(({ amount }) => {
    if (!selectedCard || !navigation.isFocused()) return;
    Keyboard.dismiss();
    haptics.playFeedback('confirm');
    setConfirmedAccount(account);
    submitDraft({ account, cardId: selectedCard.id, amountKopecks: amount });
  });

  function addCard(): void {
    selectNextAddedCard();
    navigation.navigate('AddCard');
  }

  function openHome(): void {
    navigation.popTo('Home');
  }

  if (submission?.outcome === 'unknown') {
    return (
      <UnconfirmedRequest
        request={submission.request}
        isSending={isSending}
        onResend={resendRequest}
        onClose={openHome}
      />
    );
  }

  const { minimumKopecks, maximumKopecks } = getAmountOptions(account);
  if (findAccountRefusal(account) !== null || maximumKopecks < minimumKopecks) {
    return <WithdrawalUnavailable account={account} onOpenResult={openResult} onClose={openHome} />;
  }

  return (
    <Screen
      testID="withdraw-screen"
      contentStyle={isLocked && styles.locked}
      footer={
        <>
          {!isLocked && <SubmissionNotice onOpenResult={openResult} />}
          <ConfirmFooter
            account={account}
            form={form}
            card={selectedCard}
            hasNoCards={cardsQuery.data?.length === 0}
            isSending={isLocked}
            onAddCard={addCard}
            onConfirm={() => void confirmWithdrawal()}
          />
        </>
      }
    >
      <OfflineNotice syncedAt={account.syncedAt} />
      <AmountCard account={account} form={form} />
      <CardPicker
        account={account}
        query={cardsQuery}
        selectedCardId={selectedCard?.id}
        onSelect={selectCard}
        onAdd={addCard}
      />
      <CostSummary account={account} form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
