import { create } from 'zustand';
import { onSessionEvent } from './sessionEvents';

/** Hearts that were tapped and that the server has yet to confirm, by product id. */
export const usePendingHearts = create<Record<string, boolean | undefined>>(() => ({}));

onSessionEvent(({ kind }) => {
  if (kind !== 'signedIn') usePendingHearts.setState({}, true);
});
