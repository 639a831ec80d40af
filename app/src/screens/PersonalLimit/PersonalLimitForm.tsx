import { changePersonalLimit, resolvePersonalLimit } from '@poluchka/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ErrorNotice } from '../../components/ErrorNotice/ErrorNotice';
import { Notice } from '../../components/Notice/Notice';
import { useAnnouncement } from '../../components/Notice/useAnnouncement';
import { OfflineNotice } from '../../components/OfflineNotice/OfflineNotice';
import { Screen } from '../../components/Screen/Screen';
import { showToast } from '../../components/Toast/Toast';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { Account } from '../../services/account/useAccount';
import { useCallable } from '../../services/firebase/callables';
import { useConnectivity } from '../../services/network/useConnectivity';
import { PercentageCard } from './PercentageCard';

export function PersonalLimitForm({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('personalLimit');
  const { formatInstant } = useFormatters();
  const { isOffline } = useConnectivity();
  const mutation = useCallable('setPersonalLimit');
  const [editedPct, setEditedPct] = useState<number | null>(null);

  const employerPct = account.employer.withdraw_limit_pct;
  const limit = resolvePersonalLimit(account.employment.personal_limit, account.now);
  // A raise has no effect while the limit of the employer is the lower one.
  const pendingRaise = account.limitPct < employerPct ? limit.pending_raise : null;
  const savedPct = pendingRaise
    ? Math.min(pendingRaise.limit_pct ?? employerPct, employerPct)
    : account.limitPct;
  const selectedPct = Math.min(editedPct ?? savedPct, employerPct);
  const requestedPct = selectedPct < employerPct ? selectedPct : null;
  const isChanged = selectedPct !== savedPct;
  const raiseTitle = pendingRaise
    ? t('pendingRaise.title', { percent: String(savedPct) })
    : undefined;
  useAnnouncement(raiseTitle);

  function getCaption(): string {
    if (isOffline) return t('captions.offline');
    if (!isChanged) return t('captions.unchanged');
    const isDelayed = changePersonalLimit(limit, requestedPct, account.now).pending_raise !== null;
    return t(isDelayed ? 'captions.raising' : 'captions.lowering');
  }

  function saveLimit(limitPct: number | null): void {
    setEditedPct(limitPct ?? employerPct);
    // A toast would cover the notice that confirms a scheduled raise.
    mutation.mutate(
      { limitPct },
      {
        onSuccess({ effectiveAt }) {
          if (!effectiveAt) showToast(t('saved'));
        },
      },
    );
  }

  return (
    <Screen
      testID="personal-limit-screen"
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <AppText variant="caption" align="center">
            {getCaption()}
          </AppText>
          <Button
            label={t('save')}
            isDisabled={isOffline || !isChanged}
            isLoading={mutation.isPending}
            onPress={() => saveLimit(requestedPct)}
          />
        </>
      }
    >
      <OfflineNotice syncedAt={account.syncedAt} />
      {pendingRaise && (
        <>
          <Notice
            tone="processing"
            title={raiseTitle}
            message={t('pendingRaise.message', {
              time: formatInstant(pendingRaise.effective_at),
              percent: String(account.limitPct),
            })}
            testID="pending-raise-notice"
          />
          <Button
            variant="outlined"
            label={t('pendingRaise.cancel')}
            isDisabled={isOffline || mutation.isPending}
            onPress={() => saveLimit(account.limitPct)}
          />
        </>
      )}
      <PercentageCard account={account} selectedPct={selectedPct} onSelect={setEditedPct} />
      <AppText variant="label" color="textSecondary">
        {t('description', { percent: String(employerPct) })}
      </AppText>
    </Screen>
  );
}
