import type { Tokens, TokenStorage } from './types';

const KEY = 'tokens';

const parse = (text: string | null): Tokens | null => JSON.parse(text ?? 'null');

/** All tabs share one session, so the tokens are read anew for each call. */
export const tokenStorage: TokenStorage = {
  async load() {
    // Starting afresh is the sure way to show nothing of a person who left in another tab.
    addEventListener('storage', ({ key, oldValue, newValue }) => {
      if (key === KEY && parse(oldValue)?.userId !== parse(newValue)?.userId) location.reload();
    });
  },
  read: () => parse(localStorage.getItem(KEY)),
  async write(tokens) {
    if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
    else localStorage.removeItem(KEY);
  },
  // Browsers offer locks on https and localhost only.
  alone: async (task) => (isSecureContext ? navigator.locks.request(KEY, task) : task()),
};
