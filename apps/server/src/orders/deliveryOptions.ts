import {
  DELIVERY_METHODS,
  deliveryFee,
  toRoubles,
  type DeliveryMethod,
  type DeliveryOptions,
  type Line,
} from '@kids-store/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Shop } from '../shop';
import { readBasket } from './basket';
import { expectedDay } from './days';
import { basketTotals } from './quote';

type Stores = DeliveryOptions['stores'];
type Obstacle = Pick<DeliveryOptions['methods'][number], 'unavailable' | 'shortLineIds'>;

/** Every open store, with the lines that it cannot supply. It has nothing that is not `forSale`. */
async function storesFor(db: Db, lines: Line[], forSale: string[]): Promise<Stores> {
  const { rows } = await sql<{ id: string; has: Record<string, number> | null }>`
    select id, has from stores left join (
      select store_id, json_object_agg(variant_id, available) as has
      from stock_levels where variant_id = any(${forSale}::uuid[]) group by store_id
    ) shelves on store_id = id
    where kind = 'store' and active
    order by id`.execute(db);
  return rows.map(({ id, has }) => ({
    storeId: id,
    short: lines.flatMap(({ variantId, qty }) => {
      const available = has?.[variantId] ?? 0;
      return available < qty ? [{ variantId, available }] : [];
    }),
  }));
}

const NO_PLACES: Obstacle = { unavailable: 'noPlaces', shortLineIds: [] };
const NO_OBSTACLE: Obstacle = { unavailable: null, shortLineIds: [] };

/** When no store has everything, the lines named are those missing where the fewest are. */
function storeObstacle(stores: Stores): Obstacle {
  const [closest] = stores.toSorted((a, b) => a.short.length - b.short.length);
  if (!closest) return NO_PLACES;
  const shortLineIds = closest.short.map((line) => line.variantId);
  return shortLineIds.length > 0 ? { unavailable: 'noStoreHasAll', shortLineIds } : NO_OBSTACLE;
}

export async function deliveryOptionsFor(shop: Shop, lines: Line[]): Promise<DeliveryOptions> {
  const { db, settings } = shop;
  const now = shop.clock.now();
  const basket = await readBasket(db, { lines, deliveryMethod: 'courier' }, { now });
  const forSale = basket.lines.filter((line) => line.active).map((line) => line.variantId);
  const stores = await storesFor(db, lines, forSale);
  const anyPoint = await db
    .selectFrom('stores')
    .select('id')
    .where('kind', '=', 'pickupPoint')
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirst();

  const { shortLineIds } = basket;
  const warehouse: Obstacle =
    shortLineIds.length > 0 ? { unavailable: 'warehouseShort', shortLineIds } : NO_OBSTACLE;
  const obstacles: Record<DeliveryMethod, Obstacle> = {
    courier: warehouse,
    store: storeObstacle(stores),
    pickupPoint: anyPoint ? warehouse : NO_PLACES,
  };
  const { goods } = basketTotals(basket, { lines });
  const methods = DELIVERY_METHODS.map((method) => ({
    method,
    fee: toRoubles(deliveryFee(method, goods)),
    expectedOn: expectedDay(method, now, settings),
    ...obstacles[method],
  }));
  return { methods, stores };
}
