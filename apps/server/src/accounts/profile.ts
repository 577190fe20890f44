import { profileChangesOn, type ProfileChanges, type User } from '@kids-store/core';
import { DateTime } from 'luxon';
import { anyOf } from '../db/anyOf';
import type { Db } from '../db/database';
import { badInput } from '../errors';
import type { Shop } from '../shop';
import { WAREHOUSE_ID } from '../stock/tables';
import { readUser, withAccount } from './users';

async function checkStores(db: Db, ids: string[]): Promise<void> {
  const stores = await db.selectFrom('stores').select('id').where('id', '=', anyOf(ids)).execute();
  const unknown = ids.find((id) => id === WAREHOUSE_ID || !stores.some((store) => store.id === id));
  if (unknown) throw badInput({ favouriteStoreIds: `No such store: ${unknown}` });
}

export async function changeProfile(
  shop: Shop,
  userId: string,
  changes: ProfileChanges
): Promise<User> {
  const today = DateTime.fromJSDate(shop.clock.now(), { zone: shop.settings.timeZone }).toISODate();
  const issues = profileChangesOn(today ?? '').safeParse(changes).error?.issues;
  if (issues) {
    throw badInput(
      Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]))
    );
  }
  const favouriteStoreIds = changes.favouriteStoreIds && [...new Set(changes.favouriteStoreIds)];
  if (favouriteStoreIds) await checkStores(shop.db, favouriteStoreIds);
  return withAccount(shop.db, userId, async (tx) => {
    if (Object.keys(changes).length > 0) {
      await tx
        .updateTable('users')
        .set({ ...changes, favouriteStoreIds })
        .where('id', '=', userId)
        .execute();
    }
    return readUser(tx, userId);
  });
}
