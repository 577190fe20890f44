import { sql } from 'kysely';
import { CommandError } from '../../errors';
import type { Db, Tx } from '../database';
import { appliedMigrations, migrate, refuseNewer } from '../migrate';
import { entriesOf, type Backup } from './format';
import { fixTextForms, tablesOf, type Table } from './schema';

/** Whether `serve` or `demo` has ever opened it. A restore that was cut short leaves it unopened. */
export async function holdsShop(db: Db): Promise<boolean> {
  if ((await appliedMigrations(db)).length === 0) return false;
  return Boolean(
    await db.selectFrom('shopFacts').select('key').where('key', '=', 'mode').executeTakeFirst()
  );
}

/**
 * Runs `load` with triggers off, since what they would write is in the backup, and with foreign
 * keys dropped, which are checked as they return. The tables' owner may do both.
 */
async function withoutRules(tx: Tx, tables: Table[], load: () => Promise<void>) {
  const { rows: keys } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(tx);
  const triggers = (verb: string) =>
    tables.map(({ name }) => `alter table ${name} ${verb} trigger user`);

  await sql.raw([...keys.map((key) => key.drop), ...triggers('disable')].join(';')).execute(tx);
  await load();
  await sql.raw([...keys.map((key) => key.add), ...triggers('enable')].join(';')).execute(tx);
}

async function load(tx: Tx, tables: Table[], file: string) {
  // Migrations put some rows in, such as the warehouse, and the backup has those too.
  await sql.raw(`truncate ${tables.map(({ name }) => name).join()}`).execute(tx);
  for await (const entry of entriesOf(file)) {
    if (entry.kind === 'sequence')
      await sql`select setval(${entry.name}, ${entry.value})`.execute(tx);
    if (entry.kind !== 'rows') continue;
    const table = tables.find(({ name }) => name === entry.table);
    if (!table) throw new CommandError(`The backup's table ${entry.table} is not the shop's.`);
    const [name, columns] = [sql.raw(table.name), sql.raw(table.columns.join())];
    await sql`insert into ${name} (${columns}) overriding system value
      select ${columns} from unnest(${entry.rows}::${name}[])`.execute(tx);
  }
}

/** Fills a database that holds no shop, all or nothing. */
export async function restoreBackup(db: Db, { file, version }: Backup): Promise<void> {
  refuseNewer('backup', [version]);
  if (await holdsShop(db)) {
    throw new CommandError(
      'That database already holds a shop, and nothing was changed. Give a new --data folder or an empty PostgreSQL database.'
    );
  }
  await migrate(db, version);
  await db.transaction().execute(async (tx) => {
    await fixTextForms(tx);
    const tables = await tablesOf(tx);
    await withoutRules(tx, tables, () => load(tx, tables, file));
  });
  await migrate(db);
}
