import pg from 'pg';
import { kyselyOver, type Database } from './database';
import { preparingPool } from './pool';

/** Nothing waits for ever, on a lock, a frozen process or a server that has gone silent. */
const TIME_LIMITS: pg.PoolConfig = {
  lock_timeout: 30_000,
  statement_timeout: 120_000,
  query_timeout: 125_000,
  idle_in_transaction_session_timeout: 300_000,
};

interface PostgresOptions {
  poolSize?: number;
  /** Lifts the time limits, for migrations and backups. */
  patient?: boolean;
}

export function openPostgres(url: string, { poolSize, patient }: PostgresOptions = {}): Database {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'kids-store',
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...(!patient && TIME_LIMITS),
  });
  const db = kyselyOver(preparingPool(pool, { remote: true }));
  return { db, close: () => db.destroy() };
}
