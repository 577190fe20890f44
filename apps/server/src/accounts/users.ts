import { MAX_NAME_LENGTH, type User } from '@kids-store/core';
import { openCard } from '../bonus/cards';
import { lockCard } from '../bonus/ledger';
import type { Db, Tx } from '../db/database';
import { unauthorised } from '../errors';
import type { Shop } from '../shop';

/** Who a sign-in token says its holder is. */
export interface Identity {
  subject: string;
  name: string;
  email: string | null;
}

/** A name from a sign-in token, cut to what a profile may hold. */
export const profileName = (given: string): string =>
  given
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/\p{Cs}$/u, '');

/** Runs `work` under the shopper's card lock, unless the account was deleted first. */
export function withAccount<T>(db: Db, userId: string, work: (tx: Tx) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (tx) => {
    if ((await lockCard(tx, userId)).closedAt) throw unauthorised('The account has been deleted');
    return work(tx);
  });
}

/** The id of the user with this identity, made with a bonus card on first sign-in. */
export function userIdFor({ db, clock }: Pick<Shop, 'db' | 'clock'>, identity: Identity) {
  const { subject, name, email } = identity;
  return db.transaction().execute(async (tx) => {
    const now = clock.now();
    const known = tx.selectFrom('users').select('id').where('authSubject', '=', subject);
    // Another sign-in may make the user, or a deletion detach them, between the two statements.
    for (;;) {
      const user = await known.executeTakeFirst();
      if (user) return user.id;
      const created = await tx
        .insertInto('users')
        .values({ authSubject: subject, name, email, createdAt: now })
        .onConflict((conflict) => conflict.column('authSubject').doNothing())
        .returning('id')
        .executeTakeFirst();
      if (created) {
        await openCard(tx, created.id, now);
        return created.id;
      }
    }
  });
}

export async function readUser(db: Db, id: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'email', 'birthDate', 'childBirthYears', 'favouriteStoreIds'])
    .select(['authSubject', 'pushOptIn', 'deletionRequestedAt', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}
