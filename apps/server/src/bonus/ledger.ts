import { sql, type Insertable } from 'kysely';
import type { Tables, Tx } from '../db/database';

export type LedgerEntry = Insertable<Tables['bonusTransactions']>;

/**
 * Locks a shopper's card for the rest of the transaction. Whatever changes a shopper's points,
 * orders or cart takes this lock first, then order rows, then stock rows in variant order.
 */
export function lockCard(tx: Tx, userId: string) {
  return tx
    .selectFrom('bonusAccounts')
    .selectAll()
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Appends a signed entry and moves the balance with it. A closed card takes nothing. */
export async function postEntry(tx: Tx, entry: LedgerEntry): Promise<void> {
  if (entry.points === 0) return;
  const { userId, kind, points, source, orderId = null, storeId = null, cause, at } = entry;
  await sql`
    with card as (
      update bonus_accounts set balance = balance + ${points}, updated_at = ${at}
      where user_id = ${userId} and closed_at is null
      returning user_id
    )
    insert into bonus_transactions (user_id, kind, points, source, order_id, store_id, cause, at)
    select user_id, ${kind}, ${points}, ${source}, ${orderId}, ${storeId}, ${cause}, ${at} from card
  `.execute(tx);
}
