import { PGlite } from '@electric-sql/pglite';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { databaseOver } from '../../src/db/embedded';
import { migrate } from '../../src/db/migrate';
import { openPostgres } from '../../src/db/postgres';

let template;

async function migratedPglite() {
  const pglite = await PGlite.create();
  await migrate(databaseOver(pglite).db);
  return pglite;
}

async function onServer(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty, migrated database: on the PostgreSQL of `TEST_DATABASE_URL`, or else embedded. */
export async function freshDatabase() {
  const server = process.env.TEST_DATABASE_URL;
  if (!server) return databaseOver(await (await (template ??= migratedPglite())).clone());

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(server, `create database ${name}`);
  const url = Object.assign(new URL(server), { pathname: `/${name}` }).href;
  const database = await openPostgres(url);
  await migrate(database.db);
  return {
    ...database,
    url,
    async close() {
      await database.close();
      await onServer(server, `drop database ${name} with (force)`);
    },
  };
}
