import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import { unauthorised } from '../errors';
import type { Shop } from '../shop';
import { hashToken, newToken } from '../tokens';

/*
 * A session is a chain of token pairs. Refreshing adds a pair and leaves the old one in place, since
 * the reply may be lost. The first use of a pair proves that it arrived, and removes the others.
 */

const SESSION_TOKEN_MS = 15 * 60_000;
const REFRESH_TOKEN_MS = 90 * 24 * 3_600_000;

async function issuePair(db: Db, now: Date, userId: string, sessionId: string) {
  const pair = { sessionToken: newToken(), refreshToken: newToken() };
  await db
    .insertInto('tokenPairs')
    .values({
      sessionHash: hashToken(pair.sessionToken),
      refreshHash: hashToken(pair.refreshToken),
      sessionId,
      userId,
      issuedAt: now,
    })
    .execute();
  return pair;
}

async function usePair(
  { db, clock }: Shop,
  column: 'sessionHash' | 'refreshHash',
  token: string,
  lifetime: number
) {
  const pair = await db
    .selectFrom('tokenPairs')
    .select(['sessionHash', 'sessionId', 'userId', 'used'])
    .where(column, '=', hashToken(token))
    .where('issuedAt', '>', new Date(clock.now().getTime() - lifetime))
    .executeTakeFirst();
  if (pair && !pair.used) {
    await db
      .with('first', (query) =>
        query
          .updateTable('tokenPairs')
          .set({ used: true })
          .where('sessionHash', '=', pair.sessionHash)
          .where('used', '=', false)
          .returning('sessionId')
      )
      .deleteFrom('tokenPairs')
      .where('sessionId', 'in', (query) => query.selectFrom('first').select('sessionId'))
      .where('sessionHash', '<>', pair.sessionHash)
      .execute();
  }
  return pair;
}

export function startSession({ db, clock }: Shop, userId: string) {
  return issuePair(db, clock.now(), userId, randomUUID());
}

export async function shopperOf(shop: Shop, sessionToken: string): Promise<string | undefined> {
  return (await usePair(shop, 'sessionHash', sessionToken, SESSION_TOKEN_MS))?.userId;
}

export async function renewSession(shop: Shop, refreshToken: string) {
  const pair = await usePair(shop, 'refreshHash', refreshToken, REFRESH_TOKEN_MS);
  if (!pair) throw unauthorised('The session has ended. Sign in again');
  const { userId, sessionId } = pair;
  return { userId, tokens: await issuePair(shop.db, shop.clock.now(), userId, sessionId) };
}

export async function revokeSession({ db }: Shop, refreshToken: string): Promise<void> {
  await db
    .deleteFrom('tokenPairs')
    .where('sessionId', 'in', (query) =>
      query
        .selectFrom('tokenPairs')
        .select('sessionId')
        .where('refreshHash', '=', hashToken(refreshToken))
    )
    .execute();
}
