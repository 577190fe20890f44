import pg from 'pg';
import { kyselyOver, type Database } from './database';

export function openPostgres(connectionString: string): Database {
  const db = kyselyOver(new pg.Pool({ connectionString }));
  return { db, close: () => db.destroy() };
}
