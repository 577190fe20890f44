import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type Transaction,
} from 'kysely';
import pg from 'pg';
import type { AccountTables } from '../accounts/tables';
import type { BonusTables } from '../bonus/tables';
import type { CatalogueTables } from '../catalogue/tables';
import type { OrderTables } from '../orders/tables';
import type { PromotionTables } from '../promotions/tables';
import type { StockTables } from '../stock/tables';

export interface Tables
  extends CatalogueTables, PromotionTables, StockTables, AccountTables, OrderTables, BonusTables {
  shopFacts: { key: string; value: string };
}

/** Columns are snake_case in SQL and camelCase here. Money is kopecks, rates are basis points. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

/** PostgreSQL or the embedded database, open. */
export interface Database {
  db: Db;
  /** The upkeep that a PostgreSQL server does by itself. To be called every minute. */
  maintain?(): Promise<void>;
  close(): Promise<void>;
}

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function kyselyOver(pool: PostgresPool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
