import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useDeviceAuthentication } from '../../services/appLock/useDeviceAuthentication';
import { BrandScreen } from '../BrandScreen/BrandScreen';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { SignOutButton } from '../SignOutDialog/SignOutButton';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation('shell');
  const { mutate: authenticateUser, data: result, isPending } = useDeviceAuthentication(onUnlock);

  useEffect(() => {
    Keyboard.dismiss();
    authenticateUser();
  }, [authenticateUser]);

  useEffect(() => {
    // Without this handler, the Android back button would navigate the hidden stack.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BrandScreen testID="lock-screen">
      <EmptyState
        icon="lock-outline"
        title={t('lock.title')}
        message={t(result === 'unavailable' ? 'lock.unavailable' : 'lock.message')}
      >
        <Button
          icon="fingerprint"
          label={t('lock.unlock')}
          isLoading={isPending}
          onPress={authenticateUser}
        />
        <SignOutButton />
      </EmptyState>
    </BrandScreen>
  );
}
