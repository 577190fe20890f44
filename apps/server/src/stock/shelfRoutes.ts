import { getVariantStock, stockLevelOf } from '@kids-store/core';
import { getStock, MAX_STOCK_ITEMS, putStock, WAREHOUSE } from '@kids-store/core/back-office/stock';
import { notFound } from '../errors';
import type { Routes } from '../http/serve';
import { WAREHOUSE_ID } from './tables';
import { uploadStock } from './upload';

/** Room for an item that is laid out with indents. */
const ITEM_BYTES = 200;

const toStored = <T extends { storeId: string }>(shelf: T): T =>
  shelf.storeId === WAREHOUSE ? { ...shelf, storeId: WAREHOUSE_ID } : shelf;

const toShown = <T extends { storeId: string }>(shelf: T): T =>
  shelf.storeId === WAREHOUSE_ID ? { ...shelf, storeId: WAREHOUSE } : shelf;

export const shelfRoutes: Routes = (serve, { db, clock }) => {
  const requireVariant = (id: string) =>
    db
      .selectFrom('variants')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('variant'));

  serve(getVariantStock, async ({ params }) => {
    await requireVariant(params.id);
    const stores = await db
      .selectFrom('stores')
      .leftJoin('stockLevels', (join) =>
        join.onRef('storeId', '=', 'stores.id').on('variantId', '=', params.id)
      )
      .select(['id', 'available'])
      .where('kind', '=', 'store')
      .where('active', '=', true)
      .orderBy('id')
      .execute();
    return {
      items: stores.map((store) => ({
        storeId: store.id,
        level: stockLevelOf(store.available ?? 0),
      })),
    };
  });

  serve(getStock, async ({ query }) => {
    await requireVariant(query.variantId);
    const shelves = await db
      .selectFrom('stockLevels')
      .select(['storeId', 'qty', 'reserved', 'updatedAt'])
      .where('variantId', '=', query.variantId)
      .orderBy('storeId')
      .execute();
    return {
      items: shelves.map((row) => toShown({ ...row, updatedAt: row.updatedAt.toISOString() })),
    };
  });

  serve(
    putStock,
    async ({ body }) => {
      const shortfalls = await uploadStock(db, body.items.map(toStored), clock.now());
      return { shortfalls: shortfalls.map(toShown) };
    },
    { bodyLimit: MAX_STOCK_ITEMS * ITEM_BYTES }
  );
};
