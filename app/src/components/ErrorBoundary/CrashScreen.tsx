import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectivity } from '../../services/network/useConnectivity';
import { ACCOUNT_KEY, HISTORY_KEY } from '../../services/query/queryKeys';
import { useSession } from '../../services/session/useSession';
import { BrandScreen } from '../BrandScreen/BrandScreen';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { SignOutButton } from '../SignOutDialog/SignOutButton';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation('shell');
  const queryClient = useQueryClient();
  const { isOffline } = useConnectivity();
  const { state } = useSession();

  function handleRestart(): void {
    // Cached data can be the cause of the error. Offline, it is the only copy of the figures.
    if (!isOffline) {
      for (const key of [ACCOUNT_KEY, HISTORY_KEY]) queryClient.removeQueries({ queryKey: [key] });
    }
    onRestart();
  }

  return (
    <BrandScreen testID="crash-screen">
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={handleRestart} />
        {state !== 'signedOut' && <SignOutButton />}
      </EmptyState>
    </BrandScreen>
  );
}
