import type { BasisPoints, Kopecks } from './money';

export const BONUS_CAP_PERCENT = 30;

export interface EarningLine {
  price: Kopecks;
  qty: number;
  bonusRate: BasisPoints;
}

/** The most points that may pay for goods of this value. */
export function maxSpendablePoints(goods: Kopecks, balance: number): number {
  return Math.max(0, Math.min(balance, Math.floor((goods * BONUS_CAP_PERCENT) / 10_000)));
}

export function pointsEarned(lines: readonly EarningLine[], pointsSpent: number): number {
  // Kopecks times basis points can pass 2^53 on the largest carts.
  const millionths = lines.reduce(
    (sum, line) => sum + BigInt(line.price * line.qty) * BigInt(line.bonusRate),
    0n
  );
  return Math.max(0, Number(millionths / 1_000_000n) - pointsSpent);
}
