import { isFinished, ORDER_STATUSES } from '@kids-store/core';
import type { OrderSearch } from '@kids-store/core/back-office/orders';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Shop } from '../shop';
import { boundsOf } from './days';
import { readPage, type OrderQuery } from './reading';

export const OPEN_STATUSES = ORDER_STATUSES.filter((status) => !isFinished(status));

async function countOf(query: OrderQuery): Promise<number> {
  const counted = query.select((row) => row.fn.countAll<number>().as('total'));
  return (await counted.executeTakeFirstOrThrow()).total;
}

export async function ordersOf(db: Db, userId: string, page: number, open?: boolean) {
  const all = db.selectFrom('orders').where('userId', '=', userId);
  const query =
    open === undefined ? all : all.where('status', open ? 'in' : 'not in', OPEN_STATUSES);
  return { items: await readPage(db, query, page), total: await countOf(query), page };
}

/** The filters that `order_tallies` can count by. */
function tallied({ status, deliveryMethod }: OrderSearch) {
  const byStatus = status ? sql`status in (${sql.join([...new Set(status)])})` : sql`true`;
  const byMethod = deliveryMethod ? sql`delivery_method = ${deliveryMethod}` : sql`true`;
  return sql<boolean>`${byStatus} and ${byMethod}`;
}

async function tallyOf(db: Db, search: OrderSearch): Promise<number> {
  const sum = db
    .selectFrom('orderTallies')
    .select(sql<number>`coalesce(sum(orders), 0)::bigint`.as('total'))
    .where(tallied(search));
  return (await sum.executeTakeFirstOrThrow()).total;
}

export async function findOrders({ db, settings }: Shop, search: OrderSearch) {
  const { storeId, from, to, number, page } = search;
  const broad = db.selectFrom('orders').where(tallied(search));
  let query = broad;
  if (storeId) query = query.where('storeId', '=', storeId);
  if (from) query = query.where('createdAt', '>=', boundsOf(from, settings).start);
  if (to) query = query.where('createdAt', '<', boundsOf(to, settings).end);
  if (number !== undefined) query = query.where('number', '=', number);
  const total = await (query === broad ? tallyOf(db, search) : countOf(query));
  return { items: await readPage(db, query, page), total, page };
}
