import {
  applyCartEdits,
  MAX_CART_LINES,
  mergeCarts,
  type Cart,
  type Line,
  type putCart,
  type RouteRequest,
} from '@kids-store/core';
import { anyOf } from '../db/anyOf';
import type { Db, Tx } from '../db/database';
import { badInput } from '../errors';
import type { Shop } from '../shop';
import { withAccount } from './users';

type CartSync = RouteRequest<typeof putCart>['body'];

const REMEMBERED_SYNCS = 50;

const idsOf = (lines: Line[]) => lines.map((line) => line.variantId);

export async function readCart(db: Db, userId: string): Promise<Cart> {
  const lines = await db
    .selectFrom('cartLines')
    .select(['variantId', 'qty', 'addedAt'])
    .where('userId', '=', userId)
    .orderBy('seq')
    .execute();
  return { lines: lines.map((line) => ({ ...line, addedAt: line.addedAt.toISOString() })) };
}

/** Remembers a sync's id, and tells whether it is new. */
async function claimSync(tx: Tx, userId: string, syncId: string): Promise<boolean> {
  const { cartSyncIds: seen } = await tx
    .selectFrom('users')
    .select('cartSyncIds')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (seen.includes(syncId)) return false;
  const cartSyncIds = [syncId, ...seen].slice(0, REMEMBERED_SYNCS);
  await tx.updateTable('users').set({ cartSyncIds }).where('id', '=', userId).execute();
  return true;
}

/** Edits and merges are never refused, or a phone would be stuck with a cart it cannot sync. */
async function linesAfter(tx: Tx, current: Line[], { lines, base, merge }: CartSync) {
  const found = await tx
    .selectFrom('variants')
    .select('id')
    .where('id', '=', anyOf(idsOf(lines)))
    .execute();
  const known = new Set(found.map(({ id }) => id));
  const wanted = lines.filter((line) => known.has(line.variantId));
  if (merge) return mergeCarts(current, wanted).slice(0, MAX_CART_LINES);
  if (base) return applyCartEdits(current, base, wanted).slice(0, MAX_CART_LINES);
  const unknown = lines.findIndex((line) => !known.has(line.variantId));
  if (unknown >= 0) throw badInput({ [`lines.${unknown}.variantId`]: 'No such variant' });
  return lines;
}

export function syncCart({ db, clock }: Shop, userId: string, sync: CartSync): Promise<Cart> {
  return withAccount(db, userId, async (tx) => {
    const current = await readCart(tx, userId);
    if (sync.syncId && !(await claimSync(tx, userId, sync.syncId))) return current;
    const lines = await linesAfter(tx, current.lines, sync);
    await tx
      .deleteFrom('cartLines')
      .where('userId', '=', userId)
      .where((row) => row.not(row('variantId', '=', anyOf(idsOf(lines)))))
      .execute();
    if (lines.length === 0) return { lines: [] };
    await tx
      .insertInto('cartLines')
      .values(lines.map((line) => ({ ...line, userId, addedAt: clock.now() })))
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'variantId'])
          .doUpdateSet((row) => ({ qty: row.ref('excluded.qty') }))
      )
      .execute();
    return readCart(tx, userId);
  });
}
