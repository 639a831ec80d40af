import type { CallableInput, CallableName, CallableResponses } from '@poluchka/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { httpsCallable, type Functions } from 'firebase/functions';
import { useAppDependencies } from '../../global/AppDependencies';
import { applyTimeout } from './requestTimeout';

export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableResponses[Name]> {
  const callable = httpsCallable<CallableInput<Name>, CallableResponses[Name]>(functions, name);
  // The `timeout` option of the SDK excludes the wait for an ID token.
  return (await applyTimeout(callable(input))).data;
}

export function useCallable<Name extends CallableName>(
  name: Name,
): UseMutationResult<CallableResponses[Name], Error, CallableInput<Name>> {
  const { functions } = useAppDependencies().firebase;
  return useMutation({ mutationFn: (input) => callFunction(functions, name, input) });
}
