import type { Kopecks } from './money';

/** The unit price under a promotion, rounded half-up. This is the shop's only rounding of money. */
export function effectivePrice(price: Kopecks, discountPercent: number | null): Kopecks {
  return discountPercent ? Math.floor((price * (100 - discountPercent) + 50) / 100) : price;
}

/** The price to strike through, or null when the item is not on sale. */
export function crossedOutPrice(
  price: Kopecks,
  oldPrice: Kopecks | null,
  effective: Kopecks
): Kopecks | null {
  const higher = Math.max(price, oldPrice ?? 0);
  return higher > effective ? higher : null;
}

/** The percentage on a sale pill. Both prices are in the same unit. */
export function percentOff(price: number, crossedOut: number): number {
  return Math.min(99, Math.max(1, Math.round(100 - (price / crossedOut) * 100)));
}

export type PromotionState = 'upcoming' | 'running' | 'ended';

export function promotionState(
  period: { startsAt: Date; endsAt: Date },
  now: Date
): PromotionState {
  if (now >= period.endsAt) return 'ended';
  return now < period.startsAt ? 'upcoming' : 'running';
}

interface Ranked {
  id: string;
  discountPercent: number | null;
  endsAt: Date;
}

/** Discounts do not stack: the deepest wins, then the one that lasts longest. */
export function bestPromotion<T extends Ranked>(running: Iterable<T>): T | null {
  let best: T | null = null;
  for (const promotion of running) {
    if (!best || outranks(promotion, best)) best = promotion;
  }
  return best;
}

function outranks(a: Ranked, b: Ranked): boolean {
  const lead =
    (a.discountPercent ?? 0) - (b.discountPercent ?? 0) || a.endsAt.getTime() - b.endsAt.getTime();
  return lead === 0 ? a.id < b.id : lead > 0;
}
