import type { Session, User } from '@kids-store/core';
import { create } from 'zustand';

type Tokens = Omit<Session, 'user'>;

export const useSession = create<{ user: User | null }>(() => ({ user: null }));

export const useUser = () => useSession((state) => state.user);

let tokens: Tokens | null = null;

export const sessionTokens = () => tokens;

export async function storeSession({ user, ...pair }: Session): Promise<void> {
  tokens = pair;
  useSession.setState({ user });
}

export async function expireSession(): Promise<void> {
  tokens = null;
  useSession.setState({ user: null });
}
