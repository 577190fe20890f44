import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { startShop } from '../support/testShop';

test('Google tokens are checked against a key set that fails and rotates', async () => {
  let keys;
  const server = createServer((request, reply) =>
    keys ? reply.end(JSON.stringify({ keys })) : request.destroy()
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const env = {
    GOOGLE_CLIENT_IDS: 'app',
    GOOGLE_WEB_CLIENT_ID: 'web',
    GOOGLE_KEYS_URL: `http://127.0.0.1:${server.address().port}`,
  };
  const shop = await startShop({ mode: 'serve', env });
  onTestFinished(() => shop.close().then(() => void server.close()));
  const pairs = { a: await generateKeyPair('RS256'), b: await generateKeyPair('RS256') };
  const publish = async (kid) => (keys = [{ ...(await exportJWK(pairs[kid].publicKey)), kid }]);
  const usual = {
    iss: 'accounts.google.com',
    aud: 'app',
    sub: '1',
    exp: 4e9,
    email: 'a@example.com',
  };
  const post = (idToken) => shop.guest.post('/auth/google', { idToken });
  const signIn = async (kid, claims = {}) =>
    post(
      await new SignJWT({ ...usual, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid })
        .sign(pairs[kid].privateKey)
    );

  expect((await signIn('a')).status).toBe(503);
  await publish('a');
  expect((await signIn('a')).body.user.email).toBeNull();
  expect((await signIn('a', { sub: '2', email_verified: true })).body.user.email).toBe(usual.email);
  expect((await shop.guest.get('/shop')).body.googleWebClientId).toBe('web');
  expect((await signIn('a', { aud: 'web' })).status).toBe(200);
  for (const bad of [{ iss: 'other' }, { aud: 'other' }, { exp: 1 }])
    expect((await signIn('a', bad)).status).toBe(401);
  expect([(await post('user:x')).status, (await signIn('b')).status]).toEqual([401, 401]);
  await publish('b');
  await expect.poll(async () => (await signIn('b')).status, { timeout: 10_000 }).toBe(200);
});
