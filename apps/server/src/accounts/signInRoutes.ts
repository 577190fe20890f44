import { endSession, refreshSession, signInWithGoogle } from '@kids-store/core';
import { unauthorised } from '../errors';
import type { Routes } from '../http/serve';
import { renewSession, revokeSession, startSession } from './sessions';
import { standInIdentity } from './standIn';
import { readUser, userIdFor } from './users';

export const signInRoutes: Routes = (serve, shop) => {
  serve(signInWithGoogle, async ({ body }) => {
    if (shop.settings.mode !== 'demo') throw unauthorised();
    const userId = await userIdFor(shop, standInIdentity(body.idToken));
    return { ...(await startSession(shop, userId)), user: await readUser(shop.db, userId) };
  });

  serve(refreshSession, async ({ body }) => {
    const { userId, tokens } = await renewSession(shop, body.refreshToken);
    return { ...tokens, user: await readUser(shop.db, userId) };
  });

  serve(endSession, ({ body }) => revokeSession(shop, body.refreshToken));
};
