import { PGlite } from '@electric-sql/pglite';
import { databaseOver } from '../../src/db/embedded';
import { migrate } from '../../src/db/migrate';
import { openPostgres } from '../../src/db/postgres';
import { scratchDatabase } from './postgres';

let template;

async function migratedPglite() {
  const pglite = await PGlite.create();
  await migrate(databaseOver(pglite).db);
  return pglite;
}

/** An empty, migrated database: on the PostgreSQL of `TEST_DATABASE_URL`, or else embedded. */
export async function freshDatabase() {
  const server = process.env.TEST_DATABASE_URL;
  if (!server) return databaseOver(await (await (template ??= migratedPglite())).clone());

  const { url, drop } = await scratchDatabase(server);
  const database = openPostgres(url);
  await migrate(database.db);
  return {
    ...database,
    url,
    async close() {
      await database.close();
      await drop();
    },
  };
}
