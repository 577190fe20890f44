import { toKopecks, type Order, type OrderRequest, type Totals } from '@kids-store/core';
import { sql } from 'kysely';
import { hash, randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import { codeOf, refusal, unauthorised, unavailable } from '../errors';
import type { Shop } from '../shop';
import { OVERDRAWN_SHELF, sourceOf, type ShelfChange } from '../stock/shelves';
import { readBasket, type Basket, type BasketLine } from './basket';
import { expectedDay } from './days';
import { postOrderPoints } from './points';
import { basketTotals, chosenPlace, quoteOf } from './quote';
import { readOrder, shownOrder, type StoredOrder } from './reading';

const MAX_ATTEMPTS = 20;

/** One spelling for each request: absent, null and unused fields all read the same. */
function normalised(request: OrderRequest) {
  const { lines, deliveryMethod, address, phone, paymentOnReceipt, expectedTotal } = request;
  const byCourier = deliveryMethod === 'courier';
  return {
    lines,
    deliveryMethod,
    storeId: (!byCourier && request.storeId) || null,
    address:
      byCourier && address
        ? {
            city: address.city,
            street: address.street,
            house: address.house,
            flat: address.flat || null,
            comment: address.comment || null,
          }
        : null,
    phone,
    bonusSpent: request.bonusSpent ?? 0,
    paymentOnReceipt,
    expectedTotal,
  };
}
type Request = ReturnType<typeof normalised>;

/** The totals of an order that may be placed as the shopper confirmed it. */
function confirmedTotals(basket: Basket, request: Request): Totals {
  const { shortLineIds } = basket;
  if (shortLineIds.length > 0) {
    throw refusal('stock_short', 'Some goods are not available in that quantity', { shortLineIds });
  }
  const totals = basketTotals(basket, request);
  const { bonusMax } = totals;
  if (request.bonusSpent > bonusMax) {
    throw refusal('bonus_limit', `At most ${bonusMax} points can be spent`, { bonusMax });
  }
  if (totals.total !== toKopecks(request.expectedTotal)) {
    throw refusal('price_changed', 'The total has changed', { quote: quoteOf(basket, totals) });
  }
  return totals;
}

const snapshotOf = (line: BasketLine) => ({
  variantId: line.variantId,
  productId: line.productId,
  section: line.section,
  titleSnapshot: line.title,
  sizeSnapshot: line.size,
  priceSnapshot: line.price,
  bonusRate: line.bonusRate,
  imageKey: line.imageKey,
  qty: line.qty,
});

interface Draft extends Omit<StoredOrder, 'number'> {
  idempotencyKey: string;
  requestHash: string;
}

async function record(db: Db, draft: Draft): Promise<number | null> {
  const storeId = sourceOf(draft.deliveryMethod, draft.storeId);
  const reservations = draft.lines.map(({ variantId, qty }): ShelfChange => ({
    variantId,
    storeId,
    qty: 0,
    reserved: qty,
  }));
  const { rows } = await sql<{ number: number | null }>`
    select record_order(${JSON.stringify(draft)}, ${JSON.stringify(reservations)}) as number
  `.execute(db);
  return rows[0]?.number ?? null;
}

/**
 * In one transaction: writes the order, reserves its goods, takes them out of the cart and spends
 * its points. Returns its number, or null with nothing done if another request got in first.
 */
async function commit(db: Db, draft: Draft): Promise<number | null> {
  try {
    // A single statement is a transaction already.
    if (draft.bonusSpent === 0) return await record(db, draft);
    return await db.transaction().execute(async (tx) => {
      const number = await record(tx, draft);
      if (number !== null) await postOrderPoints(tx, draft, 'spend', draft.createdAt);
      return number;
    });
  } catch (error) {
    if (codeOf(error) === OVERDRAWN_SHELF) return null;
    throw error;
  }
}

/**
 * Judges the request on one snapshot of the database, then commits it under locks. If the key, the
 * card or the stock was taken in between, it is judged again, so every refusal comes from one place.
 */
export async function placeOrderFor(
  { db, clock, settings }: Shop,
  userId: string,
  sentKey: string,
  sent: OrderRequest
): Promise<Order> {
  const key = `${userId}:${sentKey}`;
  const request = normalised(sent);
  const requestHash = hash('sha256', JSON.stringify(request), 'base64url');
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const now = clock.now();
    const basket = await readBasket(db, request, { userId, key, now });
    if (!basket.card) throw unauthorised('The account has been deleted');
    if (basket.earlier?.requestHash === requestHash) return readOrder(db, basket.earlier.id);
    if (basket.earlier) throw refusal('key_reused', 'This key was used for a different order');

    const store = chosenPlace(basket, request);
    const draft: Draft = {
      id: randomUUID(),
      userId,
      idempotencyKey: key,
      requestHash,
      deliveryMethod: request.deliveryMethod,
      storeId: request.storeId,
      store,
      address: request.address,
      phone: request.phone,
      paymentOnReceipt: request.paymentOnReceipt,
      lines: basket.lines.map(snapshotOf),
      status: 'created',
      statusHistory: [{ status: 'created', at: now.toISOString() }],
      expectedOn: expectedDay(request.deliveryMethod, now, settings),
      collectBy: null,
      createdAt: now,
      ...confirmedTotals(basket, request),
    };
    const number = await commit(db, draft);
    if (number !== null) return shownOrder(Object.assign(draft, { number }));
  }
  throw unavailable('Other orders keep taking these goods first. Try again');
}
