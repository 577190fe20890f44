import { sql } from 'kysely';
import type { Tx } from '../database';

export interface Table {
  name: string;
  /** Those that take a value: generated ones are left out. */
  columns: string[];
}

/** The shop's tables, read from the database so that a new one needs no mention here. */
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
    order by 1`.execute(tx);
  return rows;
}

/** Makes the text form of a row the same on every server. */
export async function fixTextForms(tx: Tx): Promise<void> {
  await sql`select set_config('datestyle', 'ISO', true), set_config('intervalstyle', 'postgres', true),
    set_config('extra_float_digits', '3', true)`.execute(tx);
}
