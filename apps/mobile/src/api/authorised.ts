import { refreshSession, type Route } from '@kids-store/core';
import { tokenStorage } from '~/services/tokenStorage';
import type { Tokens } from '~/services/types';
import { expireSession, sessionTokens, sessionTurn } from '~/store/session';
import { ApiError, hasStatus } from './errors';
import { send, type Parts } from './http';

let renewal: { of: string; done: Promise<void> } | undefined;

async function renew({ refreshToken, userId }: Tokens) {
  // Another call, another tab or a sign-out may replace the tokens at any `await`.
  const stillHeld = () => sessionTokens()?.refreshToken === refreshToken;
  if (!stillHeld()) return;
  try {
    const { user: _, ...pair } = await send(refreshSession, { body: { refreshToken } });
    if (stillHeld()) await tokenStorage.write({ ...pair, userId });
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
    if (stillHeld()) await expireSession();
  }
}

function renewOnce(tokens: Tokens): Promise<void> {
  const of = tokens.refreshToken;
  if (renewal?.of !== of) {
    const done = tokenStorage
      .alone(() => renew(tokens))
      .finally(() => {
        if (renewal?.of === of) renewal = undefined;
      });
    renewal = { of, done };
  }
  return renewal.done;
}

/** Sends a request as the shopper. On a 401 the session is renewed once for all calls in flight. */
export async function sendAuthorised<R extends Route>(route: R, parts: Parts) {
  const turn = sessionTurn();
  const tokens = sessionTokens();
  const dropIfLate = () => {
    if (turn !== sessionTurn()) throw new ApiError(0);
  };
  try {
    return await send(route, parts, tokens?.sessionToken);
  } catch (error) {
    if (!tokens || !hasStatus(error, 401)) throw error;
    await renewOnce(tokens);
    dropIfLate();
    const renewed = sessionTokens();
    if (!renewed && route.access !== 'optional') throw error;
    return await send(route, parts, renewed?.sessionToken);
  } finally {
    dropIfLate();
  }
}
