import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Dialog } from '../../components/Dialog/Dialog';
import { Notice } from '../../components/Notice/Notice';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { showToast } from '../../components/Toast/Toast';
import { useErrorMessage } from '../../global/i18n/useErrorMessage';
import { useFormatters } from '../../global/i18n/useFormatters';
import { useDeleteAccount } from '../../services/account/useDeleteAccount';
import { useDeletionStatus, type DeletionStatus } from '../../services/account/useDeletionStatus';
import { getErrorDetails } from '../../services/firebase/errorDetails';

function DeletionNotice({ status }: { status: DeletionStatus }): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const { formatVisibleMoney } = useFormatters();
  switch (status.kind) {
    case 'loading':
      return <Skeleton height={64} />;
    case 'error':
      return (
        <Notice
          tone="warning"
          message={t('balanceError')}
          actionIcon="refresh"
          onPress={status.refetchAccounts}
        />
      );
    case 'offline':
    case 'withdrawalInFlight':
      return <Notice tone="warning" message={t(status.kind)} />;
    case 'allowed':
      return status.debtKopecks > 0 ? (
        <Notice
          tone="warning"
          title={t('owedTitle', { amount: formatVisibleMoney(status.debtKopecks) })}
          message={t('owed')}
        />
      ) : (
        <Notice message={t('nothingOwed')} />
      );
  }
}

export function AccountDeletion(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const getErrorMessage = useErrorMessage();
  const status = useDeletionStatus();
  const deletion = useDeleteAccount(() => showToast(t('done')));
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openDialog(): void {
    deletion.reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      <Button variant="destructiveText" label={t('open')} onPress={openDialog} />
      <Dialog
        isVisible={isDialogVisible}
        animation="warning"
        title={t('title')}
        action={{
          label: t('confirm'),
          variant: 'destructive',
          isDisabled: status.kind !== 'allowed' && !deletion.isPending,
          isLoading: deletion.isPending,
          onPress: deletion.mutate,
        }}
        onDismiss={() => setIsDialogVisible(false)}
      >
        {deletion.isError && status.kind === 'allowed' && (
          <Notice tone="danger" message={getErrorMessage(getErrorDetails(deletion.error))} />
        )}
        <DeletionNotice status={status} />
        {(['removed', 'kept'] as const).map((section) => (
          <View key={section} accessible>
            <AppText variant="labelStrong" color="primary">
              {t(`${section}Title`)}
            </AppText>
            <AppText variant="label">{t(section)}</AppText>
          </View>
        ))}
      </Dialog>
    </>
  );
}
