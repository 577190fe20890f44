import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { reportError } from './crashReports';
import type { Tokens, TokenStorage } from './types';

const KEY = 'session';

let held: Tokens | null = null;
let writes = Promise.resolve();

export const tokenStorage: TokenStorage = {
  async load() {
    // Android cannot decrypt an entry whose key was lost, as after a restore from a backup.
    held = JSON.parse((await getItemAsync(KEY).catch(() => null)) ?? 'null');
  },
  read: () => held,
  write(tokens) {
    held = tokens;
    const save = () => (tokens ? setItemAsync(KEY, JSON.stringify(tokens)) : deleteItemAsync(KEY));
    return (writes = writes.then(save).catch(reportError));
  },
  alone: (task) => task(),
};
