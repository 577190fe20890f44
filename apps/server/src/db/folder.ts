import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { CommandError } from '../errors';

export const databasePath = (folder: string) => join(folder, 'database');
export const holdsDatabase = (folder: string) => existsSync(databasePath(folder));

export class FolderInUse extends CommandError {
  constructor(folder: string) {
    super(
      `The database in ${resolve(folder)} is in use by another process. Stop that one, or give ` +
        'another --data. Several processes need PostgreSQL: see DATABASE_URL.'
    );
  }
}

/** Takes the operating system's lock, which ends with the process however that ends. */
export async function lockFolder(folder: string): Promise<() => void> {
  const { tryLock } = await import('fs-native-extensions');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new FolderInUse(folder);
}

/** Puts a file, or a folder's list of names, on the disk. */
export async function syncToDisk(path: string): Promise<void> {
  // Windows syncs neither a folder nor a file that is open for reading.
  if (process.platform === 'win32') return;
  const file = await open(path);
  await file.sync().finally(() => file.close());
}
