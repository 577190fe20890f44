import { fork } from 'node:child_process';
import { READER_SCRIPT } from '../paths';
import { FileError, type FileContents, type Item } from './items';
import { LIMITS } from './limits';
import type { ReaderMessage, ReaderRequest } from './readerProcess';

/**
 * Reads a file in a process of its own. Parsing a large workbook takes seconds and gigabytes, and
 * shoppers must feel neither.
 */
export function readApart(request: ReaderRequest): Promise<FileContents> {
  return new Promise((resolve, reject) => {
    const items: Item[] = [];
    const reader = fork(READER_SCRIPT, {
      execArgv: [`--max-old-space-size=${LIMITS.readerHeapMb}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      timeout: LIMITS.readerMs,
    });
    reader.on('message', (message: ReaderMessage) => {
      if ('items' in message) items.push(...message.items);
      else if ('notes' in message) resolve({ ...message.notes, items });
      else reject(new FileError(message.fault.message, message.fault.row));
    });
    reader.on('error', reject);
    reader.on('close', (code, signal) =>
      reject(
        signal
          ? new FileError('The file takes too much time or memory to read. Split it')
          : new Error(`The file reader ended with code ${code}`)
      )
    );
    reader.send(request);
  });
}
