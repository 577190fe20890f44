import { FileError, type FileNotes, type Item } from './items';
import { readFile } from './reading/readFile';

export interface ReaderRequest {
  bytes: Buffer;
  choices: string[];
}

export type ReaderMessage =
  { items: Item[] } | { notes: FileNotes } | { fault: { message: string; row: number } };

const ITEMS_A_MESSAGE = 1000;

const send = (message: ReaderMessage) => new Promise((sent) => process.send?.(message, sent));

process.once('message', async ({ bytes, choices }: ReaderRequest) => {
  try {
    const { items, ...notes } = await readFile(bytes, choices);
    for (let from = 0; from < items.length; from += ITEMS_A_MESSAGE) {
      await send({ items: items.slice(from, from + ITEMS_A_MESSAGE) });
    }
    await send({ notes });
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    await send({ fault: { message: error.message, row: error.row } });
  }
});
