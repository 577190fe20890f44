import { sql } from 'kysely';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { DatabaseUnavailable } from '../db/pool';
import { openPostgres } from '../db/postgres';
import { codeOf, CommandError } from '../errors';
import { readEnvironment } from '../settings';
import { notePath, readNote } from './dataFolder';

export const postgresUrl = () => readEnvironment(process.env).DATABASE_URL;

export async function openFolder(folder: string): Promise<Database> {
  if (await readNote(folder, 'moved')) {
    throw new CommandError(
      'This shop has moved to PostgreSQL: set DATABASE_URL. To go back to the data as it was ' +
        `before the move, delete ${notePath(folder, 'moved')}.`
    );
  }
  const { openEmbedded } = await import('../db/embedded');
  return openEmbedded(folder);
}

/** PostgreSQL, with no time limits, if `DATABASE_URL` is set, or else the database in `folder`. */
export async function openDatabase(folder: string): Promise<Database> {
  const url = postgresUrl();
  if (!url) return openFolder(folder);
  const database = openPostgres(url, { patient: true });
  await sql`select 1`.execute(database.db).catch((error: unknown) => {
    const cause = error instanceof DatabaseUnavailable ? error.cause : error;
    const reason = (cause instanceof Error && cause.message) || codeOf(cause);
    throw new CommandError(`DATABASE_URL: Cannot connect to PostgreSQL (${reason})`);
  });
  return database;
}

/** The database as a running shop needs it. */
export async function openMigrated(folder: string): Promise<Database> {
  const database = await openDatabase(folder);
  await migrate(database.db);
  const { DATABASE_URL: url, DATABASE_POOL_SIZE: poolSize } = readEnvironment(process.env);
  if (!url) return database;
  await database.close();
  return openPostgres(url, { poolSize });
}
