import type { DeliveryMethod } from '@kids-store/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { WAREHOUSE_ID } from './tables';

/** A quantity of one variant at one store, or at the warehouse (`WAREHOUSE_ID`). */
export interface Shelf {
  variantId: string;
  storeId: string;
  qty: number;
}

export interface Shortfall extends Shelf {
  reserved: number;
}

/**
 * Sets what is on each shelf and returns those that now hold less than is reserved. Each shelf may
 * appear once. Rows are locked in the order that orders lock them, so call it once a transaction.
 */
export async function setShelves(db: Db, items: readonly Shelf[], now: Date): Promise<Shortfall[]> {
  const { rows } = await sql<Shortfall>`
    with written as (
      insert into stock_levels (variant_id, store_id, qty, updated_at)
      select *, ${now}::timestamptz
      from unnest(
        ${items.map((item) => item.variantId)}::uuid[],
        ${items.map((item) => item.storeId)}::uuid[],
        ${items.map((item) => item.qty)}::integer[]
      )
      order by 1, 2
      on conflict (variant_id, store_id)
        do update set qty = excluded.qty, updated_at = excluded.updated_at
      returning variant_id, store_id, qty, reserved
    )
    select * from written where qty < reserved`.execute(db);
  return rows;
}

/** The shelves that an order draws on. Only collection at a store takes that store's goods. */
export const sourceOf = (method: DeliveryMethod, storeId: string | null): string =>
  method === 'store' && storeId ? storeId : WAREHOUSE_ID;

/** What to add to a shelf's `qty` and `reserved`; either may be negative. */
export interface ShelfChange extends Shelf {
  reserved: number;
}

/** The code of the database error for reserving more than is available. */
export const OVERDRAWN_SHELF = 'KS001';

/**
 * Applies `changes` in lock order. A shelf that an upload has set below its reservations stops at 0
 * when the goods leave.
 */
export async function changeShelves(db: Db, changes: readonly ShelfChange[], now: Date) {
  if (changes.length > 0)
    await sql`select change_shelves(${JSON.stringify(changes)}, ${now})`.execute(db);
}
