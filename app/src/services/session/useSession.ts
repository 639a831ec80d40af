import type { User } from '@poluchka/domain';
import { createContext, use } from 'react';

/** `loading` means signed in with no user document yet. `linked` includes an ended employment. */
type SessionState = 'signedOut' | 'loading' | 'unmatched' | 'linked';

export interface Session {
  state: SessionState;
  userId: string | null;
  user: User | null;
  employmentId: string | null;
}

const SIGNED_OUT_SESSION: Session = {
  state: 'signedOut',
  userId: null,
  user: null,
  employmentId: null,
};

export const SessionContext = createContext(SIGNED_OUT_SESSION);

export function useSession(): Session {
  return use(SessionContext);
}

/** For screens behind sign-in. They unmount when the uid changes. */
export function useUserId(): string {
  const { userId } = useSession();
  if (userId === null) throw new Error('useUserId requires a signed-in session');
  return userId;
}
