import { sql } from 'kysely';
import type { Db } from '../db/database';
import { badInput } from '../errors';
import { setShelves, type Shelf, type Shortfall } from './shelves';

const MAX_PROBLEMS_NAMED = 20;

async function unknownAmong(db: Db, table: 'variants' | 'stores', ids: string[]) {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${[...new Set(ids)]}::uuid[]) as given (id)
    where not exists (select from ${sql.table(table)} known where known.id = given.id)`.execute(db);
  return new Set(rows.map(({ id }) => id));
}

/** Checks a whole upload, then writes it. A shelf may be repeated only with the same quantity. */
export async function uploadStock(db: Db, items: Shelf[], now: Date): Promise<Shortfall[]> {
  const idsOf = (field: 'variantId' | 'storeId') => items.map((item) => item[field]);
  const unknownVariants = await unknownAmong(db, 'variants', idsOf('variantId'));
  const unknownStores = await unknownAmong(db, 'stores', idsOf('storeId'));

  const shelves = new Map<string, Shelf>();
  const problems: [field: string, problem: string][] = [];
  for (const [i, item] of items.entries()) {
    const key = item.variantId + item.storeId;
    const { qty } = shelves.get(key) ?? item;
    if (unknownVariants.has(item.variantId)) {
      problems.push([`items.${i}.variantId`, `No such variant: ${item.variantId}`]);
    }
    if (unknownStores.has(item.storeId)) {
      problems.push([`items.${i}.storeId`, `No such store: ${item.storeId}`]);
    }
    if (qty === item.qty) shelves.set(key, item);
    else problems.push([`items.${i}.qty`, `An earlier item sets the same shelf to ${qty}`]);
    if (problems.length >= MAX_PROBLEMS_NAMED) break;
  }
  if (problems.length > 0) throw badInput(Object.fromEntries(problems));
  return setShelves(db, [...shelves.values()], now);
}
