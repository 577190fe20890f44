import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';

let shop;
beforeAll(async () => void (shop = await startShop()));
afterAll(() => shop.close());

const priceOf = async ({ productId }) =>
  (await ok(shop.guest.get(`/products/${productId}`))).variants[0].price;

test('shoppers see running promotions, deepest first, an ended one by its link and no upcoming one', async () => {
  const variantIds = [(await shop.variant()).id];
  const collection = await shop.promotion({ variantIds });
  const deep = await shop.promotion({ variantIds, discountPercent: 30 });
  const upcoming = await shop.promotion({
    variantIds,
    startsAt: '2027-04-01',
    endsAt: '2027-04-02',
  });
  expect((await ok(shop.guest.get('/promotions'))).items.map(({ id }) => id)).toEqual([
    deep.id,
    collection.id,
  ]);
  expect((await shop.guest.get(`/promotions/${upcoming.id}`)).status).toBe(404);
  await ok(shop.admin.post(`/admin/promotions/${deep.id}/end`));
  expect((await ok(shop.guest.get(`/promotions/${deep.id}`))).state).toBe('ended');
});

test('an edit changes only what is sent, and prices follow at once', async () => {
  const [first, second] = [await shop.variant(), await shop.variant()];
  const { id, title, endsAt } = await shop.promotion({
    variantIds: [first.id],
    discountPercent: 10,
  });
  const edit = (changes) => ok(shop.admin.patch(`/admin/promotions/${id}`, changes));

  expect(await edit({ discountPercent: 25 })).toMatchObject({ title, endsAt });
  expect([await priceOf(first), await priceOf(second)]).toEqual([750, 1000]);
  await edit({ skus: [second.sku] });
  expect([await priceOf(first), await priceOf(second)]).toEqual([1000, 750]);
  await edit({ discountPercent: null });
  expect(await priceOf(second)).toBe(1000);
});
