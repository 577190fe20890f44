import type { Db } from '../db/database';
import { hashToken, newToken } from '../tokens';
import { notePath, readNote, writeNote } from './dataFolder';

const FACT = 'admin_token_hash';

/**
 * The back-office token of a shop with no `ADMIN_TOKEN`. The first process writes it to its data
 * folder and its hash to the database, from which every process checks it. A process that is
 * `alone` on its database replaces a token whose file is gone.
 */
export function generatedAdminToken(db: Db, folder: string, alone: boolean) {
  return db.transaction().execute(async (tx) => {
    const saved = await readNote(folder, 'admin-token');
    const token = saved ?? newToken();
    const offered = hashToken(token);
    const { value: hash } = await tx
      .insertInto('shopFacts')
      .values({ key: FACT, value: offered })
      .onConflict((old) =>
        old.column('key').doUpdateSet(alone ? { value: offered } : { key: FACT })
      )
      .returning('value')
      .executeTakeFirstOrThrow();
    if (hash === offered && !saved) await writeNote(folder, 'admin-token', token);

    const here = hashToken((await readNote(folder, 'admin-token')) ?? '') === hash;
    const place = here
      ? `in ${notePath(folder, 'admin-token')}`
      : 'in the data folder of the first process on this database (ADMIN_TOKEN sets another)';
    return { hash, place };
  });
}
