import type { Db } from '../db/database';
import { badInput, notFound } from '../errors';
import type { Shop } from '../shop';
import { hashToken, newToken } from '../tokens';

export interface Till {
  id: string;
  storeId: string;
}

const COLUMNS = ['id', 'storeId', 'name', 'createdAt', 'revokedAt'] as const;

const shown = (till: Till & { name: string; createdAt: Date; revokedAt: Date | null }) => ({
  ...till,
  createdAt: till.createdAt.toISOString(),
  revokedAt: till.revokedAt?.toISOString() ?? null,
});

export async function tillOf({ db }: Shop, token: string): Promise<Till | null> {
  const till = await db
    .selectFrom('tills')
    .select(['id', 'storeId'])
    .where('tokenHash', '=', hashToken(token))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  return till ?? null;
}

export async function registerTill({ db, clock }: Shop, storeId: string, name: string) {
  await db
    .selectFrom('stores')
    .select('id')
    .where('id', '=', storeId)
    .where('kind', '<>', 'warehouse')
    .executeTakeFirstOrThrow(() => badInput({ storeId: 'No such store' }));
  const token = newToken();
  const till = await db
    .insertInto('tills')
    .values({ storeId, name, tokenHash: hashToken(token), createdAt: clock.now() })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  return { ...shown(till), token };
}

export async function allTills(db: Db) {
  const tills = await db
    .selectFrom('tills')
    .select(COLUMNS)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return tills.map(shown);
}

export async function retireTill({ db, clock }: Shop, id: string) {
  const till = await db
    .updateTable('tills')
    .set((row) => ({ revokedAt: row.fn.coalesce('revokedAt', row.val(clock.now())) }))
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(() => notFound('till'));
  return shown(till);
}
