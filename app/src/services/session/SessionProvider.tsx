import type { User } from '@poluchka/domain';
import { QueryClientProvider, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppDependencies } from '../../global/AppDependencies';
import { isPermissionDenied } from '../firebase/errorDetails';
import { setServerReachable } from '../network/connectivity';
import { watchServerConnection } from '../network/watchServerConnection';
import { createQueryClient } from '../query/createQueryClient';
import { createPersistOptions } from '../query/persistedCache';
import { sessionStore } from './sessionStore';
import { useLostEmploymentCleanup } from './useLostEmploymentCleanup';
import { SessionContext, type Session } from './useSession';
import { useSignOut } from './useSignOut';
import { useUserDocument } from './useUserDocument';

type UserProps = PropsWithChildren<{ userId: string }>;

function createSession(userId: string, user: User | null): Session {
  if (!user) return { state: 'loading', userId, user, employmentId: null };
  const employmentId = user.employment_id;
  return { state: employmentId === null ? 'unmatched' : 'linked', userId, user, employmentId };
}

function UserSessionProvider({ userId, children }: UserProps): ReactNode {
  const { auth, firestore } = useAppDependencies().firebase;
  const signOut = useSignOut();
  const queryCache = useQueryClient().getQueryCache();
  const isRestoring = useIsRestoring();
  const { data, error } = useUserDocument(userId);
  const user = data?.status === 'active' ? data : null;
  const isAccountDeleted = (data !== undefined && !user) || isPermissionDenied(error);

  useEffect(
    () => watchServerConnection(firestore, userId, queryCache),
    [firestore, queryCache, userId],
  );
  useEffect(
    () =>
      onAuthStateChanged(auth, (authUser) => {
        if (authUser?.uid !== userId) signOut();
      }),
    [auth, signOut, userId],
  );
  useEffect(() => {
    if (isAccountDeleted) signOut();
  }, [isAccountDeleted, signOut]);
  useLostEmploymentCleanup(user);

  const session = useMemo(() => createSession(userId, user), [userId, user]);
  return isRestoring ? null : <SessionContext value={session}>{children}</SessionContext>;
}

function UserCacheProvider({ userId, children }: UserProps): ReactNode {
  const { crashReporter } = useAppDependencies();
  const [providerProps] = useState(() => {
    const isSessionActive = (): boolean => sessionStore.getState().userId === userId;
    return {
      client: createQueryClient(crashReporter, () => {
        if (isSessionActive()) setServerReachable(false);
      }),
      persistOptions: createPersistOptions(userId, isSessionActive),
    };
  });
  return <PersistQueryClientProvider {...providerProps}>{children}</PersistQueryClientProvider>;
}

function SignedOutProvider({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = useAppDependencies();
  const [client] = useState(() => createQueryClient(crashReporter));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Gives each uid its own query client and remounts `children`, so that no state crosses users. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { userId } = useStore(sessionStore);
  if (userId === null) return <SignedOutProvider>{children}</SignedOutProvider>;
  return (
    <UserCacheProvider key={userId} userId={userId}>
      <UserSessionProvider userId={userId}>{children}</UserSessionProvider>
    </UserCacheProvider>
  );
}
