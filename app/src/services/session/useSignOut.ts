import { useCallback } from 'react';
import { useAppDependencies } from '../../global/AppDependencies';
import { endSession } from './sessionStore';

export function useSignOut(): () => void {
  const dependencies = useAppDependencies();
  return useCallback(() => void endSession(dependencies), [dependencies]);
}
