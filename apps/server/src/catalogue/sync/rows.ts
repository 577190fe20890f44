import type { Gender, Kopecks } from '@kids-store/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';

export interface StockRow {
  id: string;
  /** Where at least one is available. */
  storeIds: string[] | null;
}

export interface VariantRow extends StockRow {
  sku: string;
  size: string | null;
  price: Kopecks;
  oldPrice: Kopecks | null;
}

export interface ProductRow {
  categoryId: string;
  brand: string | null;
  title: string;
  description: string;
  gender: Gender;
  ageMinMonths: number | null;
  ageMaxMonths: number | null;
  imageKey: string | null;
  popularity: number;
  createdAt: number;
  /** The active ones. */
  variants: VariantRow[] | null;
}

export interface PromotionRow {
  id: string;
  title: string;
  discountPercent: number | null;
  startsAt: Date;
  endsAt: Date;
  variantIds: string[] | null;
}

// These statements look rows up in subqueries, which use the indexes even straight after a bulk
// write, when the planner's statistics would make a join scan a whole table for each batch.

const storeIdsOf = (variantId: string) => sql`(
  select json_agg(store_id) from stock_levels
  where variant_id = ${sql.ref(variantId)} and available > 0
)`;

/** `product` is null for one that has been deleted. */
export async function readProducts(db: Db, ids: string[]) {
  const { rows } = await sql<{ id: string; product: ProductRow | null }>`
    select wanted.id, (
      select json_build_object(
        'categoryId', category_id, 'brand', brand, 'title', title, 'description', description,
        'gender', gender, 'ageMinMonths', age_min_months, 'ageMaxMonths', age_max_months,
        'imageKey', image_keys[1], 'popularity', popularity,
        'createdAt', date_part('epoch', created_at),
        'variants', (
          select json_agg(json_build_object(
            'id', variants.id, 'sku', sku, 'size', size, 'price', price, 'oldPrice', old_price,
            'storeIds', ${storeIdsOf('variants.id')}
          ))
          from variants where product_id = products.id and active
        )
      )
      from products where products.id = wanted.id
    ) as product
    from unnest(${ids}::uuid[]) wanted (id)`.execute(db);
  return rows;
}

export async function readStock(db: Db, variantIds: string[]): Promise<StockRow[]> {
  const { rows } = await sql<StockRow>`
    select wanted.id, ${storeIdsOf('wanted.id')} as store_ids
    from unnest(${variantIds}::uuid[]) wanted (id)`.execute(db);
  return rows;
}

export async function readProductIds(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('products').select('id').orderBy('id').execute();
  return rows.map((row) => row.id);
}

/** The promotions that end after `horizon`: all of them, or those among `ids`. */
export async function readPromotions(db: Db, horizon: Date, ids?: string[]) {
  const { rows } = await sql<PromotionRow>`
    select id, title, discount_percent, starts_at, ends_at,
      (select json_agg(variant_id) from promotion_variants where promotion_id = id) as variant_ids
    from promotions
    where ends_at > ${horizon} ${ids ? sql`and id = any(${ids}::uuid[])` : sql``}`.execute(db);
  return rows;
}

/** The warehouse and the open stores: the shelves that an order can draw on. */
export const selectSources = (db: Db) =>
  db
    .selectFrom('stores')
    .select('id')
    .where('active', '=', true)
    .where('kind', 'in', ['store', 'warehouse']);
