import { randomUUID } from 'node:crypto';
import { lockCard } from '../bonus/ledger';
import type { Db, Tx } from '../db/database';
import { unauthorised } from '../errors';
import type { Shop } from '../shop';
import { DAY_MS } from '../time';
import { hashToken, newToken } from '../tokens';
import { withAccount } from './users';

/*
 * A session is a chain of token pairs. Refreshing adds a pair and leaves the old one in place, since
 * the reply may be lost. The first use of a pair proves that it arrived, and removes the others.
 * Pairs change only under the shopper's card lock, so no refresh outlives a sign-out or a deletion.
 */

const LIFETIME_MS = { sessionHash: 15 * 60_000, refreshHash: 90 * DAY_MS };
const MAX_UNUSED_PAIRS = 10;

type TokenKind = keyof typeof LIFETIME_MS;

const oldestLive = (kind: TokenKind, now: Date) => new Date(now.getTime() - LIFETIME_MS[kind]);

const findPair = (db: Db, kind: TokenKind, token: string, now: Date) =>
  db
    .selectFrom('tokenPairs')
    .select(['sessionHash', 'sessionId', 'userId', 'used'])
    .where(kind, '=', hashToken(token))
    .where('issuedAt', '>', oldestLive(kind, now))
    .executeTakeFirst();

async function issuePair(tx: Tx, now: Date, userId: string, sessionId: string) {
  const pair = { sessionToken: newToken(), refreshToken: newToken() };
  await tx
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

const sessionEnded = () => unauthorised('The session has ended. Sign in again');

async function usePair(tx: Tx, kind: TokenKind, token: string, now: Date): Promise<void> {
  const pair = await findPair(tx, kind, token, now);
  if (!pair) throw sessionEnded();
  if (pair.used) return;
  await tx
    .with('first', (query) =>
      query
        .updateTable('tokenPairs')
        .set({ used: true })
        .where('sessionHash', '=', pair.sessionHash)
    )
    .deleteFrom('tokenPairs')
    .where('sessionId', '=', pair.sessionId)
    .where('sessionHash', '<>', pair.sessionHash)
    .execute();
}

export const startSession = ({ db, clock }: Shop, userId: string) =>
  withAccount(db, userId, (tx) => issuePair(tx, clock.now(), userId, randomUUID()));

export async function shopperOf({ db, clock }: Shop, token: string): Promise<string | undefined> {
  const now = clock.now();
  const pair = await findPair(db, 'sessionHash', token, now);
  if (pair && !pair.used) {
    await withAccount(db, pair.userId, (tx) => usePair(tx, 'sessionHash', token, now));
  }
  return pair?.userId;
}

export async function renewSession({ db, clock }: Shop, refreshToken: string) {
  const now = clock.now();
  const pair = await findPair(db, 'refreshHash', refreshToken, now);
  if (!pair) throw sessionEnded();
  const { userId, sessionId } = pair;
  return withAccount(db, userId, async (tx) => {
    await usePair(tx, 'refreshHash', refreshToken, now);
    const surplus = tx
      .selectFrom('tokenPairs')
      .select('sessionHash')
      .where('sessionId', '=', sessionId)
      .where('used', '=', false)
      .orderBy('seq', 'desc')
      .offset(MAX_UNUSED_PAIRS - 1);
    await tx.deleteFrom('tokenPairs').where('sessionHash', 'in', surplus).execute();
    return { userId, tokens: await issuePair(tx, now, userId, sessionId) };
  });
}

export async function revokeSession({ db, clock }: Shop, refreshToken: string): Promise<void> {
  const pair = await findPair(db, 'refreshHash', refreshToken, clock.now());
  if (!pair) return;
  await db.transaction().execute(async (tx) => {
    await lockCard(tx, pair.userId);
    await tx.deleteFrom('tokenPairs').where('sessionId', '=', pair.sessionId).execute();
  });
}

export async function pruneSessions({ db, clock }: Shop): Promise<void> {
  const expired = db
    .selectFrom('tokenPairs')
    .select('sessionHash')
    .where('issuedAt', '<=', oldestLive('refreshHash', clock.now()))
    .forUpdate()
    .skipLocked();
  await db.deleteFrom('tokenPairs').where('sessionHash', 'in', expired).execute();
}
