import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './database';
import shop from './migrations/001-shop';
import catalogue from './migrations/002-catalogue';
import promotions from './migrations/003-promotions';
import stock from './migrations/004-stock';
import accounts from './migrations/005-accounts';
import orders from './migrations/006-orders';
import bonus from './migrations/007-bonus';

const scripts = {
  '001-shop': shop,
  '002-catalogue': catalogue,
  '003-promotions': promotions,
  '004-stock': stock,
  '005-accounts': accounts,
  '006-orders': orders,
  '007-bonus': bonus,
};

const migrations = Object.fromEntries(
  Object.entries(scripts).map(([name, script]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(script).execute(db)) },
  ])
);

/** Brings the schema up to date, under a lock that other processes wait for. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
