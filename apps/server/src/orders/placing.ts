import { toKopecks, type Order, type OrderRequest, type Totals } from '@kids-store/core';
import { sql } from 'kysely';
import { hash, randomUUID } from 'node:crypto';
import { lockCard } from '../bonus/ledger';
import type { Tx } from '../db/database';
import { refusal, unauthorised } from '../errors';
import type { Shop } from '../shop';
import { changeShelves, sourceOf } from '../stock/shelves';
import { readBasket, type Basket, type BasketLine } from './basket';
import { expectedDay } from './days';
import { postOrderPoints } from './points';
import { basketTotals, chosenPlace, quoteOf } from './quote';
import { readOrder, shownOrder, type StoredOrder } from './reading';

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
        ? { ...address, flat: address.flat || null, comment: address.comment || null }
        : null,
    phone,
    bonusSpent: request.bonusSpent ?? 0,
    paymentOnReceipt,
    expectedTotal,
  };
}
type Request = ReturnType<typeof normalised>;

const hashOf = ({ address, ...rest }: Request): string =>
  hash('sha256', JSON.stringify([rest, address && Object.entries(address).sort()]), 'base64url');

const stockShort = (shortLineIds: string[]) =>
  refusal('stock_short', 'Some goods are not available in that quantity', { shortLineIds });

/** The totals of an order that may be placed as the shopper confirmed it. */
function confirmedTotals(basket: Basket, request: Request): Totals {
  if (basket.shortLineIds.length > 0) throw stockShort(basket.shortLineIds);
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

/** Writes the order and its lines, reserves the goods and takes them out of the cart. */
async function record(
  tx: Tx,
  order: Omit<StoredOrder, 'number'>,
  lines: BasketLine[],
  identity: { key: string; requestHash: string }
): Promise<StoredOrder> {
  const storeId = sourceOf(order.deliveryMethod, order.storeId);
  const changes = lines.map(({ variantId, qty }) => ({
    variantId,
    storeId,
    qty: 0,
    reserved: qty,
  }));
  const variantIds = lines.map((line) => line.variantId);
  const { rows } = await sql<{ number: number; taken: string[] }>`
    with placed as (
      insert into orders (
        id, user_id, idempotency_key, request_hash, status, delivery_method, store_id, address,
        phone, subtotal, discount, bonus_spent, bonus_earned, delivery_fee, total,
        payment_on_receipt, expected_on, status_history, created_at
      ) values (
        ${order.id}, ${order.userId}, ${identity.key}, ${identity.requestHash}, ${order.status},
        ${order.deliveryMethod}, ${order.storeId}, ${order.address}, ${order.phone},
        ${order.subtotal}, ${order.discount}, ${order.bonusSpent}, ${order.bonusEarned},
        ${order.deliveryFee}, ${order.total}, ${order.paymentOnReceipt}, ${order.expectedOn},
        ${JSON.stringify(order.statusHistory)}, ${order.createdAt}
      )
      returning number
    ), listed as (
      insert into order_lines (
        order_id, variant_id, product_id, section, title_snapshot, size_snapshot, image_key,
        price_snapshot, bonus_rate, qty, position
      )
      select ${order.id}, * from rows from (
        json_to_recordset(${JSON.stringify(lines)}::json) as (
          "variantId" uuid, "productId" uuid, section text, title text, size text, "imageKey" text,
          price integer, "bonusRate" integer, qty integer
        )
      ) with ordinality
    ), unlisted as (
      delete from cart_lines
      where user_id = ${order.userId} and variant_id = any((select ${variantIds}::uuid[])::uuid[])
    )
    select number, ${changeShelves(changes, order.createdAt)} as taken from placed`.execute(tx);

  // Another order may have taken the goods since they were read.
  const [row] = rows;
  if (!row || row.taken.length > 0)
    throw stockShort(variantIds.filter((id) => row?.taken.includes(id)));
  return { ...order, number: row.number };
}

const snapshotOf = (line: BasketLine) => ({
  variantId: line.variantId,
  productId: line.productId,
  section: line.section,
  titleSnapshot: line.title,
  sizeSnapshot: line.size,
  priceSnapshot: line.price,
  imageKey: line.imageKey,
  qty: line.qty,
});

/** The card's lock makes a shopper's requests take turns, so a duplicate finds the first order. */
export function placeOrderFor(
  { db, clock, settings }: Shop,
  userId: string,
  sentKey: string,
  sent: OrderRequest
): Promise<Order> {
  const key = `${userId}:${sentKey}`;
  const request = normalised(sent);
  const requestHash = hashOf(request);
  return db.transaction().execute(async (tx) => {
    const card = await lockCard(tx, userId);
    if (card.closedAt) throw unauthorised('The account has been deleted');
    const now = clock.now();
    const basket = await readBasket(tx, request, { userId, key, now });
    if (basket.earlier?.requestHash === requestHash) return readOrder(tx, basket.earlier.id);
    if (basket.earlier) throw refusal('key_reused', 'This key was used for a different order');

    const store = chosenPlace(basket, request);
    const draft: Omit<StoredOrder, 'number'> = {
      ...request,
      ...confirmedTotals(basket, request),
      id: randomUUID(),
      userId,
      store,
      lines: basket.lines.map(snapshotOf),
      status: 'created',
      statusHistory: [{ status: 'created', at: now.toISOString() }],
      expectedOn: expectedDay(request.deliveryMethod, now, settings),
      collectBy: null,
      createdAt: now,
    };
    const order = await record(tx, draft, basket.lines, { key, requestHash });
    await postOrderPoints(tx, order, 'spend', now);
    return shownOrder(order);
  });
}
