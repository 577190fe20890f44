import { Migrator, sql, type Migration } from 'kysely';
import { CommandError } from '../errors';
import type { Db } from './database';
import shop from './migrations/001-shop';
import catalogue from './migrations/002-catalogue';
import promotions from './migrations/003-promotions';
import stock from './migrations/004-stock';
import accounts from './migrations/005-accounts';
import orders from './migrations/006-orders';
import bonus from './migrations/007-bonus';
import catalogueChanges from './migrations/008-catalogue-changes';

const scripts = {
  '001-shop': shop,
  '002-catalogue': catalogue,
  '003-promotions': promotions,
  '004-stock': stock,
  '005-accounts': accounts,
  '006-orders': orders,
  '007-bonus': bonus,
  '008-catalogue-changes': catalogueChanges,
};

const migrations = Object.fromEntries(
  Object.entries(scripts).map(([name, script]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(script).execute(db)) },
  ])
);

/** The names of the migrations that `db` has had, in order. The last one is its version. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const found = await sql`select where to_regclass('kysely_migration') is not null`.execute(db);
  if (found.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name).sort();
}

export function refuseNewer(what: string, versions: string[]): void {
  if (versions.every((name) => name in migrations)) return;
  throw new CommandError(`This ${what} comes from a newer kids-store. Upgrade the program first.`);
}

/** Brings the schema up to date, or to `version`, under a lock that other processes wait for. */
export async function migrate(db: Db, version?: string): Promise<void> {
  refuseNewer('database', await appliedMigrations(db));
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await (version ? migrator.migrateTo(version) : migrator.migrateToLatest());
  if (error) throw error;
}
