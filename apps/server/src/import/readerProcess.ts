import { FileError, type FileNotes, type Item } from './items';
import { readFile } from './reading/readFile';
import { batchesOf } from './turns';

export interface ReaderRequest {
  bytes: Buffer;
  choices: string[];
}

export type ReaderMessage =
  { items: Item[] } | { notes: FileNotes } | { fault: { message: string; row: number } };

const send = (message: ReaderMessage) => new Promise((sent) => process.send?.(message, sent));

process.once('message', async ({ bytes, choices }: ReaderRequest) => {
  try {
    const { items, ...notes } = await readFile(bytes, choices);
    for await (const batch of batchesOf(items)) await send({ items: batch });
    await send({ notes });
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    await send({ fault: { message: error.message, row: error.row } });
  }
});
