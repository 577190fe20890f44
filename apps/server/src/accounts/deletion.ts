import { shopperMayCancel, sumOf, type User } from '@kids-store/core';
import { closeCard } from '../bonus/cards';
import { lockCard } from '../bonus/ledger';
import { eraseOrderContacts } from '../orders/erasure';
import { OPEN_STATUSES } from '../orders/lists';
import { withdrawOrders } from '../orders/moves';
import type { Shop } from '../shop';
import { DAY_MS } from '../time';
import { readUser, withAccount } from './users';

const CONTACTS_KEPT_MS = 30 * DAY_MS;

const NOBODY = {
  authSubject: null,
  name: '',
  phone: null,
  email: null,
  birthDate: null,
  childBirthYears: [],
  favouriteStoreIds: [],
  cartSyncIds: [],
  pushOptIn: false,
};

/** Points that cancelled orders refund are lost with the rest. */
export function foreseeDeletion({ db }: Shop, userId: string) {
  return withAccount(db, userId, async (tx) => {
    const { balance } = await lockCard(tx, userId);
    const open = await tx
      .selectFrom('orders')
      .select(['number', 'status', 'bonusSpent'])
      .where('userId', '=', userId)
      .where('status', 'in', OPEN_STATUSES)
      .orderBy('number')
      .execute();
    const cancelled = open.filter(({ status }) => shopperMayCancel(status));
    const numbers = (orders: typeof open) => orders.map(({ number }) => String(number));
    return {
      pointsLost: Math.max(0, balance + sumOf(cancelled, (order) => order.bonusSpent)),
      cancelledOrderNumbers: numbers(cancelled),
      continuingOrderNumbers: numbers(open.filter(({ status }) => !shopperMayCancel(status))),
    };
  });
}

export function deleteAccount({ db, clock }: Shop, userId: string): Promise<User> {
  return withAccount(db, userId, async (tx) => {
    const now = clock.now();
    await withdrawOrders(tx, userId, now);
    await closeCard(tx, userId, now);
    for (const table of ['tokenPairs', 'cartLines', 'favourites'] as const) {
      await tx.deleteFrom(table).where('userId', '=', userId).execute();
    }
    await tx
      .updateTable('users')
      .set({ ...NOBODY, deletionRequestedAt: now })
      .where('id', '=', userId)
      .execute();
    const dueAt = new Date(now.getTime() + CONTACTS_KEPT_MS);
    await tx.insertInto('pendingErasures').values({ userId, dueAt }).execute();
    return readUser(tx, userId);
  });
}

/** Erases the contacts of orders that are still under way 30 days after a deletion. */
export async function finishDeletions({ db, clock }: Shop): Promise<void> {
  const due = await db
    .selectFrom('pendingErasures')
    .select('userId')
    .where('dueAt', '<=', clock.now())
    .execute();
  for (const { userId } of due) {
    await db.transaction().execute(async (tx) => {
      await lockCard(tx, userId);
      await eraseOrderContacts(tx, userId, 'all');
      await tx.deleteFrom('pendingErasures').where('userId', '=', userId).execute();
    });
  }
}
