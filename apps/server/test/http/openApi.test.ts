import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, ok } from '../support/client';
import { PHONE } from '../support/fixtures';
import { ADMIN_TOKEN, startShop } from '../support/testShop';
import { operationsOf, requestsFor, send, wellFormed } from './requests';

let shop, operations, tokens, ids, words, anna, order;

beforeAll(async () => {
  shop = await startShop();
  operations = operationsOf(await ok(shop.guest.get('/docs/json')));
  const [category, store] = [await shop.category(), await shop.store()];
  const variant = await shop.variant({ stock: 1000 });
  const promotion = await shop.promotion({ discountPercent: 5, variantIds: [variant.id] });
  const newTill = () => ok(shop.admin.post('/admin/tills', { storeId: store.id, name: 'Till' }));
  const [till, spareTill] = [await newTill(), await newTill()];

  anna = await shop.shopper('Annushka');
  const lines = [{ variantId: variant.id, qty: 1 }];
  await shop.givePoints(anna.user.id, 777);
  order = await ok(anna.order(lines, { bonusSpent: 10 }));
  await ok(anna.put('/cart', { lines }));
  await ok(anna.put(`/favourites/${variant.productId}`));

  tokens = { admin: ADMIN_TOKEN, till: till.token, shopper: anna.sessionToken };
  ids = [
    variant.id,
    variant.productId,
    category.id,
    store.id,
    promotion.id,
    spareTill.id,
    order.id,
    anna.user.id,
  ];
  words = [variant.sku, PHONE, (await ok(anna.get('/bonus'))).qr];
});

afterAll(() => shop.close());

test('only the catalogue and signing in need no token', () => {
  const open = operations
    .filter(({ access }) => !access)
    .map(({ method, path }) => `${method} ${path}`);
  expect(operations.length).toBeGreaterThan(40);
  expect(
    open.filter((route) => / \/(admin|till|me|cart|favourites|bonus|orders)\b/.test(route))
  ).toEqual([]);
  for (const { path, access } of operations) {
    expect([path, access === 'admin', access === 'till']).toEqual([
      path,
      path.startsWith('/admin/'),
      path.startsWith('/till/'),
    ]);
  }
});

test('every route refuses every other kind of token', async () => {
  for (const operation of operations.filter(({ access }) => access)) {
    const others = Object.entries(tokens).flatMap(([kind, token]) =>
      kind === operation.access ? [] : token
    );
    const wrong = [
      ...others,
      anna.refreshToken,
      'made-up',
      ...(operation.optional ? [] : [undefined]),
    ];
    const [request] = fc.sample(wellFormed(operation, { ids, words }), { seed: 1, numRuns: 1 });
    for (const token of wrong) {
      const { status, body } = await send(clientOf(shop.url, token), operation, request);
      expect([operation.name, status, body.code]).toEqual([operation.name, 401, 'unauthorised']);
    }
  }
});

test("no shopper's route shows or changes another shopper's data", async () => {
  const paths = ['/me', '/cart', '/favourites', '/orders', '/bonus/history'];
  const annasData = () => Promise.all(paths.map((path) => ok(anna.get(path))));
  const before = await annasData();
  const secrets = [anna.user.id, 'Annushka', order.id, (await ok(anna.get('/bonus'))).cardNumber];

  for (const operation of operations.filter(({ access }) => access === 'shopper')) {
    const stranger = await shop.shopper();
    for (const id of ids) {
      const [request] = fc.sample(wellFormed(operation, { ids: [id], words: [PHONE] }), {
        seed: 1,
        numRuns: 1,
      });
      const reply = await send(stranger, operation, request);
      // An id that the stranger sent may come back in a refusal.
      const unsent = reply.status < 300 ? secrets : secrets.filter((secret) => secret !== id);
      for (const secret of unsent)
        expect(JSON.stringify(reply.body), operation.name).not.toContain(secret);
      if (operation.path.startsWith('/orders/{')) expect(reply.status).toBe(404);
    }
  }
  expect(await annasData()).toEqual(before);
});

test('generated bad input never gets a 5xx', async () => {
  const numRuns = Number(process.env.WALK_RUNS ?? 60);
  const faults = new Map();
  for (const operation of operations.filter(({ takesInput }) => takesInput)) {
    const token =
      operation.access === 'shopper'
        ? (await shop.shopper()).sessionToken
        : tokens[operation.access];
    const client = clientOf(shop.url, token);
    for (const request of fc.sample(requestsFor(operation, { ids, words }), { seed: 9, numRuns })) {
      const { status, body } = await send(client, operation, request);
      if (status >= 500 || (status >= 400 && !(body.code && body.message))) {
        faults.set(operation.name, JSON.stringify(request).slice(0, 500));
      }
    }
  }
  expect(Object.fromEntries(faults)).toEqual({});
  expect(await ok(shop.admin.get('/admin/check'))).toEqual({ items: [] });
}, 600_000);
