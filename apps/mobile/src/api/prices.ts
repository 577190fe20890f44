import { queryClient } from './queryClient';

const LONGEST_WAIT_MS = 24 * 3_600_000;

let timer: ReturnType<typeof setTimeout> | undefined;
let dueAt = Infinity;

export const refreshPrices = () =>
  queryClient.invalidateQueries({ predicate: (query) => query.meta?.priced === true });

/** Reloads every price when the next promotion starts or ends. The server counts the time left. */
export function expirePricesIn(ms: number): void {
  const wait = Math.min(ms, LONGEST_WAIT_MS);
  if (Date.now() + wait >= dueAt) return;
  dueAt = Date.now() + wait;
  clearTimeout(timer);
  timer = setTimeout(() => {
    dueAt = Infinity;
    void refreshPrices();
  }, wait);
}
