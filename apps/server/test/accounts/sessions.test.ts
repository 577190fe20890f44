import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, ok } from '../support/client';
import { startShop } from '../support/testShop';

let shop;
beforeAll(async () => void (shop = await startShop()));
afterAll(() => shop.close());

const refresh = ({ refreshToken }) => shop.guest.post('/auth/refresh', { refreshToken });

test('a refresh whose reply was lost can be repeated, until a new pair is used', async () => {
  const first = await shop.shopper();
  const lost = await ok(refresh(first));
  const received = await ok(refresh(first));
  await ok(refresh(received));
  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(lost)).status).toBe(401);
});

test('signing out revokes the refresh token', async () => {
  const shopper = await shop.shopper();
  await ok(shop.guest.post('/auth/sign-out', { refreshToken: shopper.refreshToken }));
  expect((await refresh(shopper)).status).toBe(401);
});

test('tokens are stored only as hashes', async () => {
  const { sessionToken, refreshToken } = await shop.shopper();
  const stored = JSON.stringify(await shop.db.selectFrom('tokenPairs').selectAll().execute());
  expect(stored).not.toContain(sessionToken);
  expect(stored).not.toContain(refreshToken);
});

test('bad input names the field, and the route is documented', async () => {
  const { status, body } = await shop.guest.post('/auth/google', { idToken: 5 });
  expect([status, Object.keys(body.fields)]).toEqual([400, ['idToken']]);
  expect((await ok(shop.guest.get('/docs/json'))).paths).toHaveProperty(['/auth/google']);
});

test('a sign-out that races a refresh leaves no live token', async () => {
  const shopper = await shop.shopper();
  const { refreshToken } = shopper;
  const [renewed] = await Promise.all([
    refresh(shopper),
    ok(shop.guest.post('/auth/sign-out', { refreshToken })),
  ]);
  expect((await clientOf(shop.url, renewed.body.sessionToken).get('/me')).status).toBe(401);
});

test('a session keeps a bounded number of pairs, and the job removes expired ones', async () => {
  const shopper = await shop.shopper();
  const pairs = () =>
    shop.db.selectFrom('tokenPairs').selectAll().where('userId', '=', shopper.user.id).execute();
  for (let i = 0; i < 15; i++) await ok(refresh(shopper));
  expect(await pairs()).toHaveLength(11);
  shop.clock.advance(15 * 60_000);
  expect((await shopper.get('/me')).status).toBe(401);
  shop.clock.advance(90 * 24 * 3_600_000);
  await shop.runJobs();
  expect(await pairs()).toEqual([]);
});
