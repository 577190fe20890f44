import { deliveryFee, type DeliveryMethod } from './delivery';
import { sumOf, type Kopecks } from './money';
import { maxSpendablePoints, pointsEarned, type EarningLine } from './points';

export interface PricedLine extends EarningLine {
  /** The variant's own price; `price` is the effective one. */
  basePrice: Kopecks;
}

export interface TotalsChoice {
  deliveryMethod?: DeliveryMethod | null;
  balance: number;
  bonusWanted: number;
}

export interface Totals {
  subtotal: Kopecks;
  discount: Kopecks;
  goods: Kopecks;
  bonusMax: number;
  bonusSpent: number;
  bonusEarned: number;
  deliveryFee: Kopecks;
  total: Kopecks;
}

/** Every figure of a cart, an order or a till receipt. Points wanted are clamped to the cap. */
export function totalsOf(lines: readonly PricedLine[], choice: TotalsChoice): Totals {
  const subtotal = sumOf(lines, (line) => line.basePrice * line.qty);
  const goods = sumOf(lines, (line) => line.price * line.qty);
  const bonusMax = maxSpendablePoints(goods, choice.balance);
  const bonusSpent = Math.min(choice.bonusWanted, bonusMax);
  const fee = deliveryFee(choice.deliveryMethod, goods);
  return {
    subtotal,
    discount: subtotal - goods,
    goods,
    bonusMax,
    bonusSpent,
    bonusEarned: pointsEarned(lines, bonusSpent),
    deliveryFee: fee,
    total: goods - bonusSpent * 100 + fee,
  };
}
