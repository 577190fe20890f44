import type { Session, User } from '@kids-store/core';
import { create } from 'zustand';
import { tokenStorage } from '~/services/tokenStorage';
import { persistedStore } from './persisted';
import { announce } from './sessionEvents';

export const useSession = persistedStore<{ user: User | null }>('session', { user: null });

export const useUser = () => useSession((state) => state.user);

export const useSignedIn = () => useSession((state) => state.user !== null);

/** True from the moment the server ends a session until the next sign-in. */
export const useSessionExpired = create(() => false);

let turn = 0;

/** Changes whenever someone signs in or out, so that a late reply can tell it is late. */
export const sessionTurn = () => turn;

export function sessionTokens() {
  const tokens = tokenStorage.read();
  return tokens?.userId === useSession.getState().user?.id ? tokens : null;
}

/**
 * Pairs the kept profile with its tokens. iOS keeps tokens after the app is removed, and a backup
 * brings a profile back without them.
 */
export async function restoreSession(): Promise<void> {
  await tokenStorage.load();
  if (sessionTokens()) return;
  if (useSession.getState().user) await expireSession();
  else if (tokenStorage.read()) await tokenStorage.write(null);
}

export async function startSession({ user, ...pair }: Session): Promise<void> {
  await tokenStorage.write({ ...pair, userId: user.id });
  turn += 1;
  useSession.setState({ user });
  useSessionExpired.setState(false);
  announce({ kind: 'signedIn', userId: user.id });
}

export function updateUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

function dropSession(kind: 'expired' | 'signedOut', userId: string) {
  useSession.setState({ user: null });
  useSessionExpired.setState(kind === 'expired');
  announce({ kind, userId });
  return tokenStorage.write(null);
}

export async function expireSession(): Promise<void> {
  const { user } = useSession.getState();
  if (user) await dropSession('expired', user.id);
}

/** Removes the session, and with it everything of this person, from the phone. */
export function forgetSession(userId: string): Promise<void> {
  turn += 1;
  return dropSession('signedOut', userId);
}
