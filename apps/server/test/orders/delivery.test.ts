import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { line, useShop } from './support';

const shop = useShop({ env: { LEAD_DAYS_STORE: '0' } });

const quote = (lines, choices = {}) => ok(shop.guest.post('/quote', { lines, ...choices }));

async function optionsFor(...lines) {
  const { methods, stores } = await ok(shop.guest.post('/delivery-options', { lines }));
  return {
    ...Object.fromEntries(methods.map((option) => [option.method, option])),
    shortAt: (store) => stores.find(({ storeId }) => storeId === store.id)?.short,
  };
}

test('a shop with no places offers only the courier', async () => {
  expect(await optionsFor(line(await shop.variant()))).toMatchObject({
    courier: { fee: 299, unavailable: null },
    store: { fee: 0, unavailable: 'noPlaces' },
    pickupPoint: { fee: 0, unavailable: 'noPlaces' },
  });
});

test('case 20: goods in one store only are offered for collection there, up to what it has', async () => {
  const toy = await shop.variant({ stock: 0 });
  const [store, empty] = [await shop.store(), await shop.store()];
  const point = await shop.store({ kind: 'pickupPoint' });
  await shop.stock(toy.id, 2, store.id);

  const options = await optionsFor(line(toy, 2));
  const fromWarehouse = { unavailable: 'warehouseShort', shortLineIds: [toy.id] };
  expect(options).toMatchObject({
    courier: fromWarehouse,
    pickupPoint: fromWarehouse,
    store: { unavailable: null },
  });
  expect(options.shortAt(store)).toEqual([]);
  expect(options.shortAt(empty)).toEqual([{ variantId: toy.id, available: 0 }]);
  expect(options.shortAt(point)).toBeUndefined();
  expect(await quote([line(toy, 3)])).toMatchObject({
    lines: [{ maxQty: 2 }],
    shortLineIds: [toy.id],
  });

  const shopper = await shop.shopper();
  const collect = (deliveryMethod, place, qty) =>
    shopper.order([line(toy, qty)], { deliveryMethod, storeId: place?.id });
  expect((await collect('courier', null, 1)).body.code).toBe('stock_short');
  expect((await collect('pickupPoint', point, 1)).body.code).toBe('stock_short');
  expect((await collect('store', empty, 1)).body.code).toBe('stock_short');
  expect((await collect('store', store, 3)).body.code).toBe('stock_short');
  await ok(collect('store', store, 2));
  expect(await shop.shelf(toy, store.id)).toEqual({ qty: 2, reserved: 2 });
});

test('a line is capped by the best single source, which is never a point or a closed store', async () => {
  const toy = await shop.variant({ stock: 4 });
  await shop.stock(toy.id, 3, (await shop.store()).id);
  await shop.stock(toy.id, 50, (await shop.store({ kind: 'pickupPoint' })).id);
  const closed = await shop.store({ active: false });
  await shop.stock(toy.id, 500, closed.id);
  const cap = async (choices = {}) => (await quote([line(toy)], choices)).lines[0].maxQty;
  expect(await cap()).toBe(4);
  expect(await cap({ deliveryMethod: 'store' })).toBe(3);
  expect(await cap({ deliveryMethod: 'pickupPoint' })).toBe(4);
  await ok(shop.admin.patch(`/admin/stores/${closed.id}`, { active: true }));
  expect(await cap()).toBe(99);
});

test('collection needs one store with every line', async () => {
  const [toy, food] = [await shop.variant(), await shop.variant({ section: 'pets' })];
  const [first, second] = [await shop.store(), await shop.store()];
  await shop.stock(toy.id, 5, first.id);
  await shop.stock(food.id, 1, first.id);
  await shop.stock(food.id, 5, second.id);
  const options = await optionsFor(line(toy), line(food, 2));
  expect(options).toMatchObject({ courier: { fee: 0 }, store: { unavailable: 'noStoreHasAll' } });
  expect(options.shortAt(first)).toEqual([{ variantId: food.id, available: 1 }]);

  await ok(shop.admin.patch(`/admin/variants/${food.id}`, { active: false }));
  expect((await optionsFor(line(food))).store.unavailable).toBe('noStoreHasAll');
});

test("expected dates turn at midnight in the shop's time zone", async () => {
  const toy = await shop.variant();
  const dates = async (now) => {
    shop.clock.set(now);
    const { store, courier, pickupPoint } = await optionsFor(line(toy));
    return [store, courier, pickupPoint].map((option) => option.expectedOn);
  };
  expect(await dates('2027-12-30T20:59:59Z')).toEqual(['2027-12-30', '2028-01-01', '2028-01-02']);
  expect(await dates('2027-12-30T21:00:00Z')).toEqual(['2027-12-31', '2028-01-02', '2028-01-03']);
});
