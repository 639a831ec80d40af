import type { CallableInput } from '@poluchka/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useAppDependencies } from '../../global/AppDependencies';
import { callFunction } from '../firebase/callables';
import { startSession } from './sessionStore';

/** Verifies the code and starts the session. On success the navigator replaces the screen. */
export function useSignIn(): UseMutationResult<void, Error, CallableInput<'verifyCode'>> {
  const dependencies = useAppDependencies();
  // A code is single-use, so a retry after a failed token exchange reuses the token.
  const verification = useRef<{ phone: string; code: string; token: string }>(null);

  return useMutation({
    mutationFn: async (input) => {
      const { phone, code } = input;
      if (verification.current?.phone !== phone || verification.current.code !== code) {
        const { token } = await callFunction(dependencies.firebase.functions, 'verifyCode', input);
        verification.current = { phone, code, token };
      }
      await startSession(dependencies, verification.current.token);
    },
  });
}
