import { PAGE_SIZE, toRoubles, type Order, type OrderLine, type Store } from '@kids-store/core';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/database';
import { notFound } from '../errors';
import { storeJson } from '../stock/places';
import { shownSums } from './quote';

type StoredLine = Omit<OrderLine, 'orderId'>;

/** An order as it is stored, with its place and lines. Money is kopecks. */
export interface StoredOrder extends Omit<
  Selectable<Tables['orders']>,
  'idempotencyKey' | 'requestHash'
> {
  store: Store | null;
  lines: StoredLine[];
}

export type OrderQuery = SelectQueryBuilder<Tables, 'orders', object>;

const place = sql<Store | null>`(select ${storeJson} from stores where id = orders.store_id)`;

const lines = sql<StoredLine[]>`(
  select json_agg(json_build_object(
    'variantId', variant_id, 'productId', product_id, 'section', section,
    'titleSnapshot', title_snapshot, 'sizeSnapshot', size_snapshot,
    'priceSnapshot', price_snapshot, 'imageKey', image_key, 'qty', qty
  ) order by position)
  from order_lines where order_id = orders.id
)`;

export const withDetails = (query: OrderQuery) =>
  query.selectAll('orders').select([place.as('store'), lines.as('lines')]);

const shownLine = (orderId: string, line: StoredLine): OrderLine => ({
  orderId,
  variantId: line.variantId,
  productId: line.productId,
  section: line.section,
  titleSnapshot: line.titleSnapshot,
  sizeSnapshot: line.sizeSnapshot,
  priceSnapshot: toRoubles(line.priceSnapshot),
  imageKey: line.imageKey,
  qty: line.qty,
});

export function shownOrder(order: StoredOrder): Order {
  const { id, userId, status, deliveryMethod, storeId, store, address, phone } = order;
  return {
    id,
    number: String(order.number),
    userId,
    status,
    deliveryMethod,
    storeId,
    store,
    address,
    phone,
    ...shownSums(order),
    paymentOnReceipt: order.paymentOnReceipt,
    createdAt: order.createdAt.toISOString(),
    expectedOn: order.expectedOn,
    collectBy: order.collectBy?.toISOString() ?? null,
    statusHistory: order.statusHistory,
    lines: order.lines.map((line) => shownLine(id, line)),
  };
}

/** With a `userId`, anyone else's order is as good as missing. */
export function oneOrder(db: Db, id: string, userId?: string): OrderQuery {
  const query = db.selectFrom('orders').where('id', '=', id);
  return userId ? query.where('userId', '=', userId) : query;
}

export const noSuchOrder = () => notFound('order');

export async function readOrder(db: Db, id: string, userId?: string): Promise<Order> {
  const order = await withDetails(oneOrder(db, id, userId)).executeTakeFirstOrThrow(noSuchOrder);
  return shownOrder(order);
}

const newestFirst = (query: OrderQuery) =>
  query.orderBy('createdAt', 'desc').orderBy('number', 'desc');

/** The page is cut before lines are attached, so the orders that it skips cost little. */
export async function readPage(db: Db, query: OrderQuery, page: number): Promise<Order[]> {
  const ids = newestFirst(query)
    .select('id')
    .limit(sql.lit(PAGE_SIZE))
    .offset((page - 1) * PAGE_SIZE);
  const onPage = db.selectFrom('orders').where(sql<boolean>`id = any(array${ids})`);
  return (await withDetails(newestFirst(onPage)).execute()).map(shownOrder);
}
