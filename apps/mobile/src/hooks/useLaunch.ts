import { useEffect, useState } from 'react';
import { loadPersistedStores } from '~/store/persisted';

/** True once what the phone keeps has been read. It never waits for the network. */
export function useLaunch(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => void loadPersistedStores().finally(() => setReady(true)), []);
  return ready;
}
