import { endSession, refreshSession, signInWithGoogle } from '@kids-store/core';
import type { Routes } from '../http/serve';
import { googleVerifier } from './google';
import { renewSession, revokeSession, startSession } from './sessions';
import { standInIdentity } from './standIn';
import { readUser, userIdFor } from './users';

export const signInRoutes: Routes = (serve, shop) => {
  const identityOf = shop.settings.mode === 'demo' ? standInIdentity : googleVerifier(shop);

  serve(signInWithGoogle, async ({ body }) => {
    const userId = await userIdFor(shop, await identityOf(body.idToken));
    return { ...(await startSession(shop, userId)), user: await readUser(shop.db, userId) };
  });

  serve(refreshSession, async ({ body }) => {
    const { userId, tokens } = await renewSession(shop, body.refreshToken);
    return { ...tokens, user: await readUser(shop.db, userId) };
  });

  serve(endSession, ({ body }) => revokeSession(shop, body.refreshToken));
};
