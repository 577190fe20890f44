import { checkBooks, getBackup } from '@kids-store/core/back-office/shop';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { writeBackup } from '../db/backup/dump';
import { inspectBackup } from '../db/backup/format';
import { holdsShop, restoreBackup } from '../db/backup/restore';
import type { Database, Db } from '../db/database';
import { FolderInUse, holdsDatabase, syncToDisk } from '../db/folder';
import { CommandError } from '../errors';
import { reconcile } from '../orders/reconcile';
import { DATA_FOLDERS, writeNote } from './dataFolder';
import { connect, type Remote, type RemoteFlags } from './remote';
import { openDatabase, openFolder, postgresUrl } from './storage';

async function using<T>(opening: Promise<Database>, work: (db: Db) => Promise<T>): Promise<T> {
  const { db, close } = await opening;
  return work(db).finally(close);
}

const noShop = (where: string) => new CommandError(`There is no shop in ${where}.`);

/** Works on the database itself, or through the running shop that has its folder locked. */
async function reach<T>(
  flags: RemoteFlags,
  direct: (db: Db) => Promise<T>,
  remote: (shop: Remote) => Promise<T>
): Promise<T> {
  if (flags.url) return remote(await connect(flags));
  const data = flags.data ?? Object.values(DATA_FOLDERS).find(holdsDatabase) ?? DATA_FOLDERS.serve;
  const where = postgresUrl() ? 'the database of DATABASE_URL' : resolve(data);
  if (!postgresUrl() && !holdsDatabase(data)) throw noShop(where);
  try {
    return await using(openDatabase(data), async (db) => {
      if (!(await holdsShop(db))) throw noShop(where);
      return direct(db);
    });
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    return remote(await connect({ ...flags, data }));
  }
}

export async function check(flags: RemoteFlags): Promise<void> {
  const wrong = await reach(
    flags,
    reconcile,
    async (shop) => (await shop.call(checkBooks, {})).items
  );
  for (const { subject, expected, actual } of wrong) {
    console.log(`${subject}: ${actual}, but the records add up to ${expected}`);
  }
  if (wrong.length > 0) throw new CommandError(`Figures that do not add up: ${wrong.length}.`);
  console.log('Balances match the ledger, and reservations match the open orders.');
}

export async function backup(file: string, flags: RemoteFlags): Promise<void> {
  if (existsSync(file)) throw new CommandError(`${file} already exists. Give a new name.`);
  // The file gets its name only once it is whole, read back and on the disk.
  const draft = `${file}.${process.pid}.unfinished`;
  try {
    await reach(
      flags,
      (db) => writeBackup(db, draft),
      async (shop) => writeFile(draft, await shop.download(getBackup), { mode: 0o600 })
    );
    const { rows } = await inspectBackup(draft);
    await syncToDisk(draft);
    await rename(draft, file);
    await syncToDisk(dirname(file));
    console.log(`Wrote ${rows} rows to ${file}.`);
  } finally {
    await rm(draft, { force: true });
  }
}

export async function restore(file: string, data: string): Promise<void> {
  const backup = await inspectBackup(file);
  await using(openDatabase(data), (db) => restoreBackup(db, backup));
  console.log(`Restored ${backup.rows} rows.`);
}

export async function move(data: string): Promise<void> {
  if (!postgresUrl()) throw new CommandError('DATABASE_URL: Must name the database to move to');
  if (!holdsDatabase(data)) throw noShop(resolve(data));
  const file = join(data, 'move.unfinished');
  // The folder stays locked to the end, so no order can be taken that the copy lacks.
  await using(openFolder(data), async (db) => {
    await rm(file, { force: true });
    await writeBackup(db, file);
    await restore(file, data).finally(() => rm(file));
    await writeNote(data, 'moved', 'This shop has moved to PostgreSQL.');
  });
  console.log('The shop has moved. Start it with the same DATABASE_URL.');
}
