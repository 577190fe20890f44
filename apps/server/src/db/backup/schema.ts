import { sql } from 'kysely';
import type { Tx } from '../database';

export interface Table {
  name: string;
  /** Those that take a value: generated ones are left out. */
  columns: string[];
}

/**
 * The shop's tables, read from the database so that a new one needs no mention here. Those that
 * hold transaction ids, such as the read model's log, mean nothing on another server and are left out.
 */
export async function tablesOf(tx: Tx): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select oid::regclass::text as name, array(
      select quote_ident(attname) from pg_attribute
      where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
      order by attnum
    ) as columns
    from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and relname not like 'kysely_migration%'
      and oid not in (select attrelid from pg_attribute where atttypid = 'xid8'::regtype)
    order by 1`.execute(tx);
  return rows;
}

/** Makes the text form of a row the same on every server. */
export async function fixTextForms(tx: Tx): Promise<void> {
  await sql`select set_config('datestyle', 'ISO', true), set_config('intervalstyle', 'postgres', true),
    set_config('extra_float_digits', '3', true)`.execute(tx);
}
