import { create } from 'zustand';
import { useOnline } from './connection';

/** How many reloads of all prices are under way. */
export const useRenewals = create<number>(() => 0);

/** True while the prices on screen may have ended and their successors are on the way. */
export function usePricesInDoubt(): boolean {
  const online = useOnline();
  return useRenewals((count) => count > 0) && online;
}
