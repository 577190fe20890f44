import { create } from 'zustand';
import { locate, type Located } from '~/services/location';
import { onSessionEvent } from './sessionEvents';

const TIMEOUT_MS = 10_000;

/** The state of "Nearest first". It is never written to disk or sent anywhere. */
export const usePosition = create<{ found: Located | 'off' | 'locating' }>(() => ({
  found: 'off',
}));

const turnOff = () => usePosition.setState({ found: 'off' });

/** Only a tap calls this, so no prompt ever comes unasked. */
export async function toggleNearest(): Promise<void> {
  const { found } = usePosition.getState();
  if (found === 'locating' || typeof found === 'object') return turnOff();
  usePosition.setState({ found: 'locating' });
  const located = await locate(TIMEOUT_MS);
  if (usePosition.getState().found === 'locating') usePosition.setState({ found: located });
}

onSessionEvent(({ kind }) => {
  if (kind === 'signedOut') turnOff();
});
