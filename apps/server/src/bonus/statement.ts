import { PAGE_SIZE, type BonusCard } from '@kids-store/core';
import type { Db } from '../db/database';
import type { Shop } from '../shop';
import { issueCode } from './codes';

export async function showCard(shop: Shop, userId: string): Promise<BonusCard> {
  const { cardNumber, balance, updatedAt } = await shop.db
    .selectFrom('bonusAccounts')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    cardNumber,
    ...(await issueCode(shop, cardNumber)),
    balance,
    updatedAt: updatedAt.toISOString(),
  };
}

export async function historyOf(db: Db, userId: string, page: number) {
  const own = db.selectFrom('bonusTransactions as entry').where('entry.userId', '=', userId);
  const { total } = await own
    .select(db.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const entries = await own
    .leftJoin('orders', 'orders.id', 'entry.orderId')
    .leftJoin('stores', 'stores.id', 'entry.storeId')
    .select(['entry.id', 'entry.userId', 'entry.kind', 'points', 'source', 'orderId', 'at'])
    .select(['entry.storeId', 'orders.number as orderNumber', 'stores.name as storeName'])
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  const items = entries.map((entry) => ({
    ...entry,
    orderNumber: entry.orderNumber?.toString() ?? null,
    at: entry.at.toISOString(),
  }));
  return { items, total, page };
}
