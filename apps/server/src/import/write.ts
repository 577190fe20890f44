import { sql } from 'kysely';
import type { Tx } from '../db/database';
import { setShelves } from '../stock/shelves';
import type { CategoryRow } from './categories';
import type { Plan } from './plan';
import { shelfKey } from './stored';
import { batchesOf } from './turns';

const upsertProducts = (rows: Plan['products'], now: Date) => sql`
  insert into products (id, category_id, group_key, title, brand, description, gender,
    age_min_months, age_max_months, created_at)
  select *, ${now}::timestamptz from json_to_recordset(${JSON.stringify(rows)}::json) as file (
    id uuid, "categoryId" uuid, "groupKey" text, title text, brand text, description text,
    gender text, "ageMinMonths" integer, "ageMaxMonths" integer)
  on conflict (id) do update set
    (category_id, group_key, title, brand, description, gender, age_min_months, age_max_months) =
    (excluded.category_id, excluded.group_key, excluded.title, excluded.brand,
      excluded.description, excluded.gender, excluded.age_min_months, excluded.age_max_months)`;

const upsertVariants = (rows: Plan['variants']) => sql`
  insert into variants (id, product_id, sku, size, price, old_price, bonus_rate, active)
  select * from json_to_recordset(${JSON.stringify(rows)}::json) as file (
    id uuid, "productId" uuid, sku text, size text, price integer, "oldPrice" integer,
    "bonusRate" integer, active boolean)
  on conflict (id) do update set (product_id, size, price, old_price, bonus_rate, active) =
    (excluded.product_id, excluded.size, excluded.price, excluded.old_price, excluded.bonus_rate,
      excluded.active)`;

export async function writePlan(
  tx: Tx,
  plan: Plan,
  categories: CategoryRow[],
  now: Date
): Promise<void> {
  for await (const rows of batchesOf(categories)) {
    await tx.insertInto('categories').values(rows).execute();
  }
  for await (const rows of batchesOf(plan.products)) await upsertProducts(rows, now).execute(tx);
  for await (const rows of batchesOf(plan.variants)) await upsertVariants(rows).execute(tx);

  // Stock goes last, so orders wait for its locks as little as they can, and in their lock order.
  const shelves = new Map(plan.shelves.map((s) => [shelfKey(s.variantId, s.storeId), s]));
  for await (const keys of batchesOf([...shelves.keys()].sort())) {
    await setShelves(
      tx,
      keys.flatMap((key) => shelves.get(key) ?? []),
      now
    );
  }
}
