import { setImmediate } from 'node:timers/promises';

const BATCH = 500;

/** `all` in batches, with a pause between them in which other requests are served. */
export async function* batchesOf<T>(all: readonly T[]): AsyncGenerator<T[]> {
  for (let from = 0; from < all.length; from += BATCH) {
    yield all.slice(from, from + BATCH);
    await setImmediate();
  }
}
