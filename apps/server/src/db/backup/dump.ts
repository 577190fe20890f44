import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Db, Tx } from '../database';
import { appliedMigrations } from '../migrate';
import { lineOf } from './format';
import { fixTextForms, tablesOf } from './schema';

const BATCH_CHARACTERS = 1_000_000;

/** Batches follow the size of the rows, which runs from a stock level to a photograph. */
async function* batchesOf(tx: Tx, table: string) {
  await sql`declare batches no scroll cursor for
    select whole_row::text as text from ${sql.raw(table)} whole_row`.execute(tx);
  for (let count = 8; ;) {
    const { rows } = await sql<{ text: string }>`fetch ${sql.lit(count)} from batches`.execute(tx);
    if (rows.length === 0) break;
    yield rows.map(({ text }) => text);
    const longest = Math.max(...rows.map(({ text }) => text.length));
    count = Math.min(count * 4, 5000, Math.ceil(BATCH_CHARACTERS / longest));
  }
  await sql`close batches`.execute(tx);
}

async function* linesOf(tx: Tx) {
  await fixTextForms(tx);
  yield lineOf({ kind: 'kids-store backup', version: (await appliedMigrations(tx)).at(-1) ?? '' });
  for (const { name: table } of await tablesOf(tx)) {
    for await (const rows of batchesOf(tx, table)) yield lineOf({ kind: 'rows', table, rows });
  }
  const sequences = await sql<{ name: string; value: string }>`
    select quote_ident(sequencename) as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(tx);
  for (const sequence of sequences.rows) yield lineOf({ kind: 'sequence', ...sequence });
  yield lineOf({ kind: 'end' });
}

/** Writes the whole database, as it stands at one instant, to a new file. */
export async function writeBackup(db: Db, file: string): Promise<void> {
  const output = createWriteStream(file, { flags: 'wx', mode: 0o600 });
  await once(output, 'open');
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((tx) => pipeline(linesOf(tx), createGzip({ level: 1 }), output))
    .finally(() => output.destroy());
}

/** A backup that is written out before it is read, so that a slow reader holds up no order. */
export async function spooledBackup(db: Db): Promise<Readable> {
  const file = join(tmpdir(), `kids-store-${randomUUID()}`);
  try {
    await writeBackup(db, file);
    return (await open(file)).createReadStream();
  } finally {
    await rm(file, { force: true });
  }
}
