import type { BonusKind } from '@kids-store/core';
import { postEntry } from '../bonus/ledger';
import type { Tx } from '../db/database';
import type { StoredOrder } from './reading';

/** Writes what an order does to its shopper's points. The ledger takes each kind once an order. */
export function postOrderPoints(
  tx: Tx,
  order: Pick<StoredOrder, 'id' | 'userId' | 'bonusSpent' | 'bonusEarned'>,
  kind: Exclude<BonusKind, 'expire'>,
  at: Date
): Promise<void> {
  const { id, userId, bonusSpent, bonusEarned } = order;
  const points = { spend: -bonusSpent, refund: bonusSpent, earn: bonusEarned }[kind];
  const cause = `order:${id}`;
  return postEntry(tx, { userId, kind, points, source: 'online', orderId: id, cause, at });
}
