import { sumOf } from '@kids-store/core';
import { randomInt } from 'node:crypto';
import type { Tx } from '../db/database';
import { lockCard, postEntry } from './ledger';

/** A random EAN-13 from the range that GS1 leaves to in-store use. */
function newCardNumber(): string {
  const digits = `29${String(randomInt(1e10)).padStart(10, '0')}`;
  const weighted = sumOf(
    [...digits].map((digit, i) => Number(digit) * (i % 2 ? 3 : 1)),
    Number
  );
  return `${digits}${(10 - (weighted % 10)) % 10}`;
}

export async function openCard(tx: Tx, userId: string, now: Date): Promise<void> {
  let opened;
  do {
    opened = await tx
      .insertInto('bonusAccounts')
      .values({ userId, cardNumber: newCardNumber(), updatedAt: now })
      .onConflict((conflict) => conflict.column('cardNumber').doNothing())
      .returning('userId')
      .executeTakeFirst();
  } while (!opened);
}

/** Forfeits the balance and closes the card. A debt left by a voided receipt stays on record. */
export async function closeCard(tx: Tx, userId: string, now: Date): Promise<void> {
  const { balance } = await lockCard(tx, userId);
  const points = -Math.max(0, balance);
  await postEntry(tx, {
    userId,
    kind: 'expire',
    points,
    source: 'online',
    cause: `deletion:${userId}`,
    at: now,
  });
  await tx
    .updateTable('bonusAccounts')
    .set({ closedAt: now })
    .where('userId', '=', userId)
    .execute();
}
