import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { WAREHOUSE_ID } from '../../src/stock/tables';
import { ok } from '../support/client';
import { ADDRESS, PHONE } from '../support/fixtures';
import { startShop } from '../support/testShop';
import { balanceOf, entriesOf, line, useShop } from './support';

const shop = useShop();

test("check 4: a children's and a pet item make one order, and leave the cart", async () => {
  const toy = await shop.variant({ price: 500 });
  const food = await shop.variant({ price: 250.5, section: 'pets' });
  const later = await shop.variant();
  const shopper = await shop.shopper();
  await ok(shopper.put('/cart', { lines: [line(toy), line(later), line(food, 2)] }));

  const address = { ...ADDRESS, flat: ' 12 ', comment: `"Ring" twice'); --\\` };
  const choices = { address, phone: '8 (916) 123-45-67' };
  const order = await ok(shopper.order([line(food, 2), line(toy)], choices));
  expect(order).toMatchObject({
    status: 'created',
    phone: PHONE,
    address: { ...address, flat: '12' },
    total: 1300,
    expectedOn: '2027-03-03',
    statusHistory: [{ status: 'created', at: order.createdAt }],
    lines: [
      { variantId: food.id, section: 'pets', qty: 2 },
      { variantId: toy.id, section: 'children', qty: 1 },
    ],
  });
  expect(await ok(shopper.get(`/orders/${order.id}`))).toEqual(order);
  expect((await ok(shopper.get('/cart'))).lines).toMatchObject([line(later)]);
  expect(await shop.shelf(food)).toEqual({ qty: 10, reserved: 2 });
});

test('check 11: every short, withdrawn or unknown line is named, and the cart is kept', async () => {
  const [fine, short, withdrawn] = [
    await shop.variant(),
    await shop.variant(),
    await shop.variant(),
  ];
  const unknown = { id: randomUUID() };
  const shopper = await shop.shopperWith(100);
  await ok(shopper.put('/cart', { lines: [line(fine), line(short)] }));
  await shop.stock(short.id, 0);
  await ok(shop.admin.patch(`/admin/variants/${withdrawn.id}`, { active: false }));

  const lines = [short, fine, unknown, withdrawn].map((variant) => line(variant));
  expect(await shopper.order(lines, { bonusSpent: 100 })).toMatchObject({
    status: 409,
    body: { code: 'stock_short', shortLineIds: [short.id, unknown.id, withdrawn.id] },
  });
  expect((await ok(shopper.get('/cart'))).lines).toHaveLength(2);
  expect(await shop.shelf(fine)).toEqual({ qty: 10, reserved: 0 });
  expect(await balanceOf(shopper)).toBe(100);
});

test('refusals come as stock, then points, then price, and leave the key unused', async () => {
  const toy = await shop.variant({ stock: 1 });
  const shopper = await shop.shopperWith(50);
  const attempt = async (qty, bonusSpent, expectedTotal) =>
    (await shopper.order([line(toy, qty)], { key: 'same', bonusSpent, expectedTotal })).body;
  expect((await attempt(2, 51, 1)).code).toBe('stock_short');
  expect(await attempt(1, 51, 1)).toMatchObject({ code: 'bonus_limit', bonusMax: 50 });
  expect(await attempt(1, 50, 1249.01)).toMatchObject({ code: 'price_changed' });
  expect(await attempt(1, 50, 1249)).toMatchObject({ status: 'created' });
});

test('case 15: a retry returns the first order, also from another process', async () => {
  const toy = await shop.variant({ stock: 1 });
  const shopper = await shop.shopperWith(300);
  const choices = { key: randomUUID(), bonusSpent: 300, expectedTotal: 999 };
  const order = await ok(shopper.order([line(toy)], choices));
  await ok(shop.admin.patch(`/admin/variants/${toy.id}`, { price: 2000 }));
  await ok(shopper.put('/cart', { lines: [line(toy)] }));

  const other = await startShop({ database: shop });
  const respelt = { ...choices, storeId: null, address: { flat: null, ...ADDRESS } };
  const retried = await (await other.shopper(shopper.name)).order([line(toy)], respelt);
  await other.close();
  expect(retried.body).toEqual(order);
  expect(await shop.shelf(toy)).toEqual({ qty: 1, reserved: 1 });
  expect(await entriesOf(shopper, order)).toEqual([['spend', -300]]);
  expect((await ok(shopper.get('/cart'))).lines).toHaveLength(1);
});

test('a key belongs to one shopper and one request', async () => {
  const lines = [line(await shop.variant())];
  const [first, second] = [await shop.shopper(), await shop.shopper()];
  const order = await ok(first.order(lines, { key: 'k' }));
  for (const change of [{ paymentOnReceipt: 'card' }, { address: { ...ADDRESS, flat: '2' } }]) {
    expect((await first.order(lines, { key: 'k', ...change })).body.code).toBe('key_reused');
  }
  expect((await ok(second.order(lines, { key: 'k' }))).id).not.toBe(order.id);
});

test('a retry returns the first order after its place has closed', async () => {
  const lines = [line(await shop.variant())];
  const point = await shop.store({ kind: 'pickupPoint' });
  const shopper = await shop.shopper();
  const choices = {
    deliveryMethod: 'pickupPoint',
    storeId: point.id,
    key: 'k',
    expectedTotal: 1000,
  };
  const order = await ok(shopper.order(lines, choices));
  await ok(shop.admin.patch(`/admin/stores/${point.id}`, { active: false }));
  expect(await ok(shopper.order(lines, choices))).toEqual(order);
});

test('an invalid address, phone, place or line names its field and reserves nothing', async () => {
  const toy = await shop.variant();
  const [store, point] = [await shop.store(), await shop.store({ kind: 'pickupPoint' })];
  const closed = await shop.store({ active: false });
  for (const place of [store, point, closed]) await shop.stock(toy.id, 5, place.id);
  const shopper = await shop.shopper();
  const at = (deliveryMethod, storeId) => ['storeId', { deliveryMethod, storeId }];

  for (const [field, choices] of [
    ['address', { address: null }],
    ['address.house', { address: { ...ADDRESS, house: ' ' } }],
    ['address.comment', { address: { ...ADDRESS, comment: 'a\0b' } }],
    ['phone', { phone: '+7 495 123-45-67' }],
    ['bonusSpent', { bonusSpent: -1 }],
    ['lines', { lines: [] }],
    ['lines', { lines: [line(toy), line(toy)] }],
    ['lines.0.qty', { lines: [line(toy, 100)] }],
    ['idempotency-key', { key: '' }],
    ...[undefined, randomUUID(), point.id, closed.id, WAREHOUSE_ID, 'warehouse'].map((id) =>
      at('store', id)
    ),
    ...[undefined, store.id, WAREHOUSE_ID].map((id) => at('pickupPoint', id)),
  ]) {
    const { status, body } = await shopper.order([line(toy)], { expectedTotal: 1000, ...choices });
    expect([status, Object.keys(body.fields ?? {})]).toEqual([400, [field]]);
  }
  const { items } = await ok(shop.admin.get(`/admin/stock?variantId=${toy.id}`));
  expect(items.map((shelf) => shelf.reserved)).toEqual([0, 0, 0, 0]);
});

test('an order keeps only the place or the address that its method uses', async () => {
  const lines = [line(await shop.variant())];
  const point = await shop.store({ kind: 'pickupPoint' });
  const shopper = await shop.shopper();
  const both = { storeId: point.id, address: ADDRESS };
  expect(await ok(shopper.order(lines, both))).toMatchObject({ store: null, address: ADDRESS });
  expect(await ok(shopper.order(lines, { ...both, deliveryMethod: 'pickupPoint' }))).toMatchObject({
    store: { id: point.id, openHours: point.openHours },
    address: null,
  });
});

test("nobody reads or cancels another's order", async () => {
  const owner = await shop.shopper();
  const { id } = await ok(owner.order([line(await shop.variant())]));
  const stranger = await shop.shopper();
  expect((await stranger.get(`/orders/${id}`)).status).toBe(404);
  expect((await stranger.post(`/orders/${id}/cancel`)).status).toBe(404);
  expect((await ok(stranger.get('/orders'))).items).toEqual([]);
  expect((await shop.guest.get(`/orders/${id}`)).status).toBe(401);
  expect((await owner.post(`/admin/orders/${id}/status`, { status: 'confirmed' })).status).toBe(
    401
  );
});
