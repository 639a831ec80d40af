import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppDependencies } from '../../global/AppDependencies';
import { callFunction } from '../firebase/callables';
import { useSignOut } from '../session/useSignOut';

/** `onDeleted` runs even though the listener of the user document can end the session first. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<unknown, Error, void> {
  const { functions } = useAppDependencies().firebase;
  const signOut = useSignOut();
  return useMutation({
    mutationFn: () => callFunction(functions, 'deleteAccount', {}),
    onSuccess() {
      signOut();
      onDeleted();
    },
  });
}
