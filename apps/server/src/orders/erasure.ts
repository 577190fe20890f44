import type { Db } from '../db/database';
import { OPEN_STATUSES } from './lists';

/**
 * Erases the phone and address of a shopper's orders, and what was derived from them. Amounts and
 * lines stay. Orders still under way keep theirs unless `which` is `all`.
 */
export async function eraseOrderContacts(
  db: Db,
  userId: string,
  which: 'finished' | 'all'
): Promise<void> {
  await db
    .updateTable('orders')
    .set({ phone: null, address: null, idempotencyKey: null, requestHash: null })
    .where('userId', '=', userId)
    .where('phone', 'is not', null)
    .$if(which === 'finished', (query) => query.where('status', 'not in', OPEN_STATUSES))
    .execute();
}
