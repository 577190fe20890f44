import type { Insertable } from 'kysely';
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
  const card = await tx
    .updateTable('bonusAccounts')
    .set((row) => ({ balance: row('balance', '+', entry.points), updatedAt: entry.at }))
    .where('userId', '=', entry.userId)
    .where('closedAt', 'is', null)
    .returning('userId')
    .executeTakeFirst();
  if (card) await tx.insertInto('bonusTransactions').values(entry).execute();
}
