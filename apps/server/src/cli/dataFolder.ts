import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { codeOf } from '../errors';
import type { Mode } from '../settings';

export const DATA_FOLDERS: Record<Mode, string> = { serve: '.data/shop', demo: '.data/demo' };

/** One-line files in the data folder, by which local commands find the shop. */
type Note = 'admin-token' | 'address' | 'moved';

export const notePath = (folder: string, note: Note) => resolve(folder, note);

export async function readNote(folder: string, note: Note): Promise<string | undefined> {
  try {
    return (await readFile(notePath(folder, note), 'utf8')).trim() || undefined;
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return undefined;
    throw error;
  }
}

export async function writeNote(folder: string, note: Note, line: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const draft = join(folder, `${note}.${process.pid}`);
  await writeFile(draft, `${line}\n`, { mode: 0o600, flush: true });
  await rename(draft, notePath(folder, note));
}
