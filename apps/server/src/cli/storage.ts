import type { Database } from '../db/database';
import { openPostgres } from '../db/postgres';
import { readEnvironment } from '../settings';

/** PostgreSQL if `DATABASE_URL` is set, or else the embedded database in `folder`. */
export async function openDatabase(folder: string): Promise<Database> {
  const { DATABASE_URL } = readEnvironment(process.env);
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  const { openEmbedded } = await import('../db/embedded');
  return openEmbedded(folder);
}
