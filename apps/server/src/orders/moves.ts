import {
  COLLECTION_HOURS,
  holdsReservation,
  isFinished,
  mayMove,
  nextStatus,
  ORDER_STATUSES,
  shopperMayCancel,
  type Order,
  type OrderStatus,
} from '@kids-store/core';
import { lockCard } from '../bonus/ledger';
import type { Tx } from '../db/database';
import { refusal } from '../errors';
import type { Shop } from '../shop';
import { changeShelves, sourceOf, type ShelfChange } from '../stock/shelves';
import { HOUR_MS } from '../time';
import { eraseOrderContacts } from './erasure';
import { postOrderPoints } from './points';
import { noSuchOrder, oneOrder, readOrder, withDetails, type StoredOrder } from './reading';

/** An order's goods are reserved on the shelf, gone from it, or free again after a cancellation. */
function effectOnShelf({ deliveryMethod }: StoredOrder, status: OrderStatus) {
  const reserved = holdsReservation(deliveryMethod, status);
  return { reserved: reserved ? 1 : 0, qty: reserved || status === 'cancelled' ? 0 : -1 };
}

function shelfChanges(order: StoredOrder, to: OrderStatus): ShelfChange[] {
  const before = effectOnShelf(order, order.status);
  const after = effectOnShelf(order, to);
  const storeId = sourceOf(order.deliveryMethod, order.storeId);
  return order.lines
    .map(({ variantId, qty }) => ({
      variantId,
      storeId,
      qty: qty * (after.qty - before.qty),
      reserved: qty * (after.reserved - before.reserved),
    }))
    .filter((change) => change.qty !== 0 || change.reserved !== 0);
}

/**
 * Moves orders that were read under their shopper's card lock. Their shelves change in one
 * statement, which keeps the lock order across orders.
 */
async function applyMove(tx: Tx, orders: StoredOrder[], to: OrderStatus, now: Date) {
  const step = { status: to, at: now.toISOString() };
  const collectBy =
    to === 'readyForPickup' ? new Date(now.getTime() + COLLECTION_HOURS * HOUR_MS) : null;
  for (const order of orders) {
    await tx
      .updateTable('orders')
      .set({ status: to, collectBy, statusHistory: JSON.stringify([...order.statusHistory, step]) })
      .where('id', '=', order.id)
      .execute();
    if (to === 'delivered') await postOrderPoints(tx, order, 'earn', now);
    if (to === 'cancelled') await postOrderPoints(tx, order, 'refund', now);
  }
  await changeShelves(
    tx,
    orders.flatMap((order) => shelfChanges(order, to)),
    now
  );
}

/** Who is moving an order: its owner, if not the shop, and the moves that they may make. */
interface Mover {
  userId?: string;
  allows(order: StoredOrder): boolean;
}

function wrongStatus({ number, deliveryMethod, status }: StoredOrder, to: OrderStatus) {
  const next = nextStatus(deliveryMethod, status);
  const hint = next && to !== 'cancelled' ? `. Its next state is ${next}` : '';
  const message = `Order ${number} is ${status} and cannot become ${to}${hint}`;
  return refusal('wrong_status', message, { status });
}

function move({ db, clock }: Shop, id: string, to: OrderStatus, mover: Mover): Promise<Order> {
  return db.transaction().execute(async (tx) => {
    const query = oneOrder(tx, id, mover.userId);
    const { userId } = await query.select('userId').executeTakeFirstOrThrow(noSuchOrder);
    const card = await lockCard(tx, userId);
    const order = await withDetails(query).executeTakeFirstOrThrow();
    if (!mover.allows(order)) throw wrongStatus(order, to);
    await applyMove(tx, [order], to, clock.now());
    if (card.closedAt && isFinished(to)) await eraseOrderContacts(tx, userId, 'finished');
    return readOrder(tx, id);
  });
}

export const moveAsShop = (shop: Shop, id: string, to: OrderStatus) =>
  move(shop, id, to, { allows: (order) => mayMove(order.deliveryMethod, order.status, to) });

export const cancelAsShopper = (shop: Shop, id: string, userId: string) =>
  move(shop, id, 'cancelled', { userId, allows: (order) => shopperMayCancel(order.status) });

/**
 * What deleting an account does to its orders: cancels those that the shopper could cancel, and
 * erases the contacts of all that are finished. The caller holds the card's lock.
 */
export async function withdrawOrders(tx: Tx, userId: string, now: Date): Promise<void> {
  const cancellable = tx
    .selectFrom('orders')
    .where('userId', '=', userId)
    .where('status', 'in', ORDER_STATUSES.filter(shopperMayCancel));
  await applyMove(tx, await withDetails(cancellable).execute(), 'cancelled', now);
  await eraseOrderContacts(tx, userId, 'finished');
}
