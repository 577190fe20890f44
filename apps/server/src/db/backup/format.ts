import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import * as z from 'zod';
import { CommandError } from '../../errors';

/*
 * A backup is gzipped lines of JSON: a head, batches of rows in PostgreSQL's own text form, the
 * sequences and an end. It holds no schema: the migrations up to the head's version make that.
 */
const entry = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('kids-store backup'), version: z.string() }),
  z.object({ kind: z.literal('rows'), table: z.string(), rows: z.array(z.string()) }),
  z.object({ kind: z.literal('sequence'), name: z.string(), value: z.string() }),
  z.object({ kind: z.literal('end') }),
]);
export type Entry = z.infer<typeof entry>;

/** Newer versions of Node also end a line at these two characters. */
export const lineOf = (value: Entry) =>
  `${JSON.stringify(value).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;

const damaged = (file: string) =>
  new CommandError(`${file} is not a kids-store backup, or it is damaged or cut short.`);

export async function* entriesOf(file: string): AsyncGenerator<Entry> {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input })) yield entry.parse(JSON.parse(line));
  } catch (error) {
    throw error instanceof Error && 'syscall' in error ? error : damaged(file);
  } finally {
    input.destroy();
  }
}

export interface Backup {
  file: string;
  version: string;
  rows: number;
}

/** Reads a backup through to its end, which also checks its checksum. */
export async function inspectBackup(file: string): Promise<Backup> {
  let version, last;
  let rows = 0;
  for await (last of entriesOf(file)) {
    if (last.kind === 'kids-store backup') version = last.version;
    if (last.kind === 'rows') rows += last.rows.length;
  }
  if (!version || last?.kind !== 'end') throw damaged(file);
  return { file, version, rows };
}
