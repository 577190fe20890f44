import {
  crossedOutPrice,
  toRate,
  toRoubles,
  totalsOf,
  type Quote,
  type QuoteLine,
  type Store,
  type Totals,
} from '@kids-store/core';
import { badInput } from '../errors';
import type { Shop } from '../shop';
import { readBasket, type Basket, type BasketLine, type BasketRequest } from './basket';

export interface QuoteRequest extends BasketRequest {
  bonusSpent?: number | null;
}

const PLACE_NAMES = { store: 'store', pickupPoint: 'pick-up point' };

/** The place to collect from. A `storeId` that the method has no use for is ignored. */
export function chosenPlace(basket: Basket, request: BasketRequest): Store | null {
  const method = request.deliveryMethod;
  if (!request.storeId || !method || method === 'courier') return null;
  if (basket.place?.kind === method) return basket.place;
  throw badInput({ storeId: `Must be an open ${PLACE_NAMES[method]}` });
}

export const basketTotals = (basket: Basket, request: QuoteRequest): Totals =>
  totalsOf(basket.lines, {
    deliveryMethod: request.deliveryMethod,
    balance: basket.card?.balance ?? 0,
    bonusWanted: request.bonusSpent ?? 0,
  });

type Sums = Omit<Totals, 'goods' | 'bonusMax'>;

/** The figures that a quote and an order share, with money in roubles. */
export const shownSums = (sums: Sums): Sums => ({
  subtotal: toRoubles(sums.subtotal),
  discount: toRoubles(sums.discount),
  bonusSpent: sums.bonusSpent,
  bonusEarned: sums.bonusEarned,
  deliveryFee: toRoubles(sums.deliveryFee),
  total: toRoubles(sums.total),
});

function quoteLineOf(line: BasketLine): QuoteLine {
  const { variantId, productId, section, title, size, imageKey, qty, maxQty, promotion } = line;
  const crossedOut = crossedOutPrice(line.basePrice, line.oldPrice, line.price);
  return {
    variantId,
    productId,
    section,
    title,
    size,
    imageKey,
    qty,
    maxQty,
    price: toRoubles(line.price),
    basePrice: toRoubles(line.basePrice),
    oldPrice: crossedOut && toRoubles(crossedOut),
    lineTotal: toRoubles(line.price * qty),
    bonusRate: toRate(line.bonusRate),
    promotion: promotion && { ...promotion, endsAt: promotion.endsAt.toISOString() },
  };
}

export const quoteOf = (basket: Basket, totals: Totals): Quote => ({
  lines: basket.lines.map(quoteLineOf),
  ...shownSums(totals),
  bonusBalance: basket.card?.balance ?? 0,
  bonusMax: totals.bonusMax,
  shortLineIds: basket.shortLineIds,
});

export async function quoteCart(shop: Shop, userId: string | null, request: QuoteRequest) {
  const basket = await readBasket(shop.db, request, { userId, now: shop.clock.now() });
  chosenPlace(basket, request);
  return quoteOf(basket, basketTotals(basket, request));
}
