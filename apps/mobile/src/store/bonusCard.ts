import type { BonusCard } from '@kids-store/core';
import { persistedStore } from './persisted';
import { onSessionEvent } from './sessionEvents';

const STEADY_MS = 3_600_000;

export type KeptCard = BonusCard & { /** When the server last confirmed it. */ seenAt: number };

export const useKeptCard = persistedStore<{ card: KeptCard | null }>('bonusCard', { card: null });

export const useBalance = () => useKeptCard(({ card }) => card?.balance);

let codeWanted = false;

/** Lets the next reply replace the code on screen. */
export function wantNewCode(): void {
  codeWanted = true;
}

/** Every reply has a new code, but one that changed under a scanner would not be read. */
export function keepCard(fresh: BonusCard, seenAt: number): void {
  const { card } = useKeptCard.getState();
  const steady =
    !codeWanted &&
    card?.cardNumber === fresh.cardNumber &&
    Date.parse(fresh.qrExpiresAt) - Date.parse(card.qrExpiresAt) < STEADY_MS;
  const { qr, qrExpiresAt } = steady ? card : fresh;
  codeWanted = false;
  useKeptCard.setState({ card: { ...fresh, qr, qrExpiresAt, seenAt } });
}

onSessionEvent(() => useKeptCard.setState({ card: null }));
