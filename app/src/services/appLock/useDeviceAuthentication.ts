import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppDependencies } from '../../global/AppDependencies';

type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

/** Shows the system prompt, and calls `onAuthenticated` when the user passes it. */
export function useDeviceAuthentication(
  onAuthenticated: () => void,
): UseMutationResult<AuthenticationResult, Error, void> {
  const { t } = useTranslation(['shell', 'common']);
  const { deviceAuthenticator } = useAppDependencies();
  return useMutation({
    async mutationFn(): Promise<AuthenticationResult> {
      if (!(await deviceAuthenticator.isAvailable())) return 'unavailable';
      const prompt = { message: t('lock.prompt'), cancelLabel: t('common:cancel') };
      return (await deviceAuthenticator.authenticateUser(prompt)) ? 'authenticated' : 'rejected';
    },
    onSuccess(result) {
      if (result === 'authenticated') onAuthenticated();
    },
  });
}
