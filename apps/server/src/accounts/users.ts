import type { User } from '@kids-store/core';
import { openCard } from '../bonus/cards';
import type { Db } from '../db/database';
import type { Shop } from '../shop';

/** Who a sign-in token says its holder is. */
export interface Identity {
  subject: string;
  name: string;
  email: string | null;
}

/** The id of the user with this identity, made with a bonus card on first sign-in. */
export function userIdFor({ db, clock }: Pick<Shop, 'db' | 'clock'>, identity: Identity) {
  const { subject, name, email } = identity;
  return db.transaction().execute(async (tx) => {
    const now = clock.now();
    const created = await tx
      .insertInto('users')
      .values({ authSubject: subject, name, email, createdAt: now })
      .onConflict((conflict) => conflict.column('authSubject').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) await openCard(tx, created.id, now);
    const known = tx.selectFrom('users').select('id').where('authSubject', '=', subject);
    return (created ?? (await known.executeTakeFirstOrThrow())).id;
  });
}

export async function readUser(db: Db, id: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'email', 'birthDate', 'childBirthYears', 'favouriteStoreIds'])
    .select(['pushOptIn', 'deletionRequestedAt', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}
