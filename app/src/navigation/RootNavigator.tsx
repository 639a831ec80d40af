import type { ReactElement } from 'react';
import { useSession } from '../services/session/useSession';
import { SessionLoadingScreen } from './SessionLoadingScreen';
import { StackNavigator } from './StackNavigator';

export function RootNavigator(): ReactElement {
  const { state, employmentId } = useSession();
  // The key discards every open screen when an employment is linked or unlinked.
  return state === 'loading' ? <SessionLoadingScreen /> : <StackNavigator key={employmentId} />;
}
