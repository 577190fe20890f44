import type { Query } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '~/store/connection';
import { useRenewals } from '~/store/priceRenewal';
import { isServerFault } from './errors';
import { queryClient } from './queryClient';

const LONGEST_WAIT_MS = 24 * 3_600_000;
const SHORT_ABSENCE_MS = 30_000;

let timer: ReturnType<typeof setTimeout> | undefined;
let dueAt = Infinity;
let leftAt = Infinity;

const priced = (query: Query) => query.meta?.priced === true;

/** A closed screen's prices are not kept, so opening it again never shows an ended one. */
export const UNKEPT = { gcTime: 1000 };

/** Reloads every price, and hides those on screen until the new ones are in. */
export async function refreshPrices(): Promise<void> {
  clearTimeout(timer);
  dueAt = Infinity;
  queryClient.removeQueries({ predicate: (query) => priced(query) && !query.getObserversCount() });
  useRenewals.setState((count) => count + 1);
  await queryClient.invalidateQueries({ predicate: priced });
  // Where the server failed, the screen shows that failure in place of its old prices.
  void queryClient.resetQueries({
    predicate: (query) => priced(query) && isServerFault(query.state.error),
  });
  useRenewals.setState((count) => count - 1);
}

/** Reloads every price when the next promotion starts or ends. The server counts the time left. */
export function expirePricesIn(ms: number): void {
  const wait = Math.min(ms, LONGEST_WAIT_MS);
  if (Date.now() + wait >= dueAt) return;
  dueAt = Date.now() + wait;
  clearTimeout(timer);
  timer = setTimeout(refreshPrices, wait);
}

// Timers stand still in the background, and the shop may have ended a promotion early meanwhile.
AppState.addEventListener('change', (state) => {
  const now = Date.now();
  if (state === 'active' && now >= Math.min(dueAt, leftAt + SHORT_ABSENCE_MS)) void refreshPrices();
  leftAt = state === 'active' ? Infinity : Math.min(leftAt, now);
});

useConnection.subscribe(({ online }, before) => {
  if (online && !before.online) void refreshPrices();
});
