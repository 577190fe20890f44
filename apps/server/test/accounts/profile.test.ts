import { MAX_CART_LINES } from '@kids-store/core';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';

let shop;
beforeAll(async () => void (shop = await startShop({ now: '2027-03-01T22:00:00Z' })));
afterAll(() => shop.close());

test.each([
  ['name', ' '],
  ['name', 'я'.repeat(61)],
  ['phone', '+7 495 123-45-67'],
  ['email', 'at example.org'],
  ['birthDate', '2027-02-30'],
  ['birthDate', '2027-03-03'],
  ['childBirthYears', [2029]],
  ['favouriteStoreIds', [randomUUID()]],
])('a bad %s is named, and nothing is saved', async (field, value) => {
  const shopper = await shop.shopper();
  const { status, body } = await shopper.patch('/me', { pushOptIn: false, [field]: value });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect(await ok(shopper.get('/me'))).toEqual(shopper.user);
});

test('case 24: a phone is stored as E.164, and null empties it', async () => {
  const shopper = await shop.shopper();
  expect((await ok(shopper.patch('/me', { phone: '8 (916) 123-45-67' }))).phone).toBe(
    '+79161234567'
  );
  expect((await ok(shopper.patch('/me', { phone: null }))).phone).toBeNull();
});

test('null empties a list', async () => {
  const shopper = await shop.shopper();
  await ok(shopper.patch('/me', { childBirthYears: [2023] }));
  const cleared = await ok(
    shopper.patch('/me', { childBirthYears: null, favouriteStoreIds: null })
  );
  expect(cleared).toEqual(shopper.user);
});

test('saving and forgetting a favourite are both safe to repeat', async () => {
  const [shopper, { id }] = [await shop.shopper(), await shop.product()];
  for (const [method, items] of [
    ['put', [{ id }]],
    ['delete', []],
  ]) {
    await ok(shopper[method](`/favourites/${id}`));
    await ok(shopper[method](`/favourites/${id}`));
    expect(await ok(shopper.get('/favourites'))).toMatchObject({ items, total: items.length });
  }
  expect((await shopper.put(`/favourites/${randomUUID()}`)).status).toBe(404);
});

test('a merge past the line limit keeps the cart that the account had', async () => {
  const { variants } = await shop.product({
    variants: Array(MAX_CART_LINES + 1).fill({ stock: 0 }),
  });
  const [extra, ...lines] = variants.map(({ id }) => ({ variantId: id, qty: 1 }));
  const shopper = await shop.shopper();
  await ok(shopper.put('/cart', { lines }));
  expect((await ok(shopper.put('/cart', { lines: [extra], merge: true }))).lines).toMatchObject(
    lines
  );
});
