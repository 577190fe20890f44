import { SORTS } from '@kids-store/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';
import { countsOf, listOf, titlesOf } from './support';

let shop;
beforeAll(async () => void (shop = await startShop()));
afterAll(() => shop.close());

/** A category of its own, so that tests do not see each other's products. */
async function aisle() {
  const { id } = await shop.category();
  return {
    id,
    add: (fields) => shop.product({ categoryId: id, ...fields }),
    list: (query = {}) => listOf(shop, { category: id, ...query }),
    titles: (query = {}) => titlesOf(shop, { category: id, ...query }),
  };
}

test('case 11: the card shows the price of the size that was asked for', async () => {
  const { add, list } = await aisle();
  await add({
    variants: [
      { size: '98', price: 1200 },
      { size: '116', price: 1900 },
    ],
  });
  expect((await list()).items).toMatchObject([{ price: 1200, priceFrom: true, variantId: null }]);
  expect((await list({ size: '116' })).items).toMatchObject([{ price: 1900, priceFrom: false }]);
  const capped = await list({ size: '116', priceMax: 1500 });
  expect(capped).toMatchObject({ total: 0, facets: { price: { min: 1900, max: 1900 } } });
  expect(countsOf(capped.facets.size)).toEqual({ 98: 1 });
});

test('case 12: price filters and sorts use the price after promotions', async () => {
  const { add, titles } = await aisle();
  const a = await add({ title: 'A', variants: [{ price: 2000 }] });
  await add({ title: 'B', variants: [{ price: 1450 }] });
  await shop.promotion({ discountPercent: 30, variantIds: [a.variants[0].id] });
  expect(await titles({ priceMax: 1500, sort: 'priceAsc' })).toEqual(['A', 'B']);
});

test('case 13: a hundred equal products page as 40, 40 and 20 under every sort', async () => {
  const { add, list } = await aisle();
  for (let i = 0; i < 100; i++) await add({ title: 'Same ball', variants: [{ stock: 0 }] });
  for (const query of [...SORTS.map((sort) => ({ sort })), { q: 'ball' }]) {
    const pages = await Promise.all([1, 2, 3, 4].map((page) => list({ ...query, page })));
    expect(pages.map((page) => page.items.length)).toEqual([40, 40, 20, 0]);
    expect(new Set(pages.flatMap((page) => page.items.map((item) => item.id))).size).toBe(100);
  }
});

test('a promotion starts and ends on the second, also when the clock goes back', async () => {
  const { add, list } = await aisle();
  const { id, variants } = await add({ variants: [{ price: 999.9, bonusRate: 0.05 }] });
  const start = +shop.clock.now() + 60_000;
  const promotion = await shop.promotion({
    discountPercent: 15,
    variantIds: [variants[0].id],
    startsAt: new Date(start).toISOString(),
    endsAt: new Date(start + 60_000).toISOString(),
  });
  for (const [ms, price] of [
    [-1, 999.9],
    [0, 849.92],
    [59_999, 849.92],
    [60_000, 999.9],
    [1, 849.92],
    [-60_000, 999.9],
  ]) {
    shop.clock.set(start + ms);
    const running = price < 999.9;
    const prices = { price, oldPrice: running ? 999.9 : null };
    expect((await list()).items).toMatchObject([prices]);
    expect((await list({ promotion: promotion.id })).total).toBe(running ? 1 : 0);
    expect((await ok(shop.guest.get(`/products/${id}`))).variants).toMatchObject([
      {
        ...prices,
        bonusPoints: running ? 42 : 49,
        promotion: running ? { id: promotion.id } : null,
      },
    ]);
  }
  expect(+shop.catalogue.nextPriceChange(shop.clock.now())).toBe(start);
});

test.each([
  [['56', '92', '98', '104', '110']],
  [['XXS', 'XS', 'S', 'M', 'L', 'XL (12-20 кг)', 'XXL', '3XL']],
  [['85 g', '400 g', '1.5 kg', '2 kg', '10 kg']],
  [['85 г', '400г', '1 200 г', '1,5 кг', '2 кг', '10 кг']],
  [['250 мл', '1 л']],
  [['NB (2–5 kg)', '1 (3–6 kg)', '2 (4–8 kg)', '4+ (10–15 kg)', '5 (11–16 kg)']],
  [['0-3 мес', '6-9 мес', '1 год', '18 мес', '2-3 года']],
])('sizes come in natural order: %j', async (sizes) => {
  const { add, list } = await aisle();
  const { id } = await add({ variants: sizes.toReversed().map((size) => ({ size, stock: 0 })) });
  expect((await list()).facets.size.map((size) => size.value)).toEqual(sizes);
  const { variants } = await ok(shop.guest.get(`/products/${id}`));
  expect(variants.map((variant) => variant.size)).toEqual(sizes);
});

test('maxQty is the most that the warehouse or one open store has', async () => {
  const { id, variants } = await shop.product({ variants: [{ stock: 2 }] });
  const maxQty = async () => (await ok(shop.guest.get(`/products/${id}`))).variants[0].maxQty;
  const store = await shop.store();
  await shop.stock(variants[0].id, 5, store.id);
  expect(await maxQty()).toBe(5);
  await shop.stock(variants[0].id, 500, store.id);
  expect(await maxQty()).toBe(99);
  await ok(shop.admin.patch(`/admin/stores/${store.id}`, { active: false }));
  expect(await maxQty()).toBe(2);
});

test('a sold-out product is listed and marked, and one with no active variant is not', async () => {
  const { id: categoryId, add, list } = await aisle();
  const soldOut = await add({ variants: [{ stock: 0 }] });
  const withdrawn = await add({ variants: [{ active: false }] });
  const card = { id: soldOut.id, inStock: false, variantId: soldOut.variants[0].id };
  expect((await list()).items).toMatchObject([card]);
  expect(shop.catalogue.cardsOf([withdrawn.id, soldOut.id])).toMatchObject([card]);
  expect((await shop.guest.get(`/products/${withdrawn.id}`)).status).toBe(404);
  const { items } = await ok(shop.guest.get('/categories'));
  expect(items.find((category) => category.id === categoryId).productCount).toBe(1);
});

test.each([
  'page=0',
  'page=1.5',
  'page=two',
  'sort=cheap',
  'section=adults',
  'category=toys',
  'gender=girl&gender=cat',
  'age=3-5',
  'priceMin=-1',
  'priceMax=lots',
  'priceMax=1.234',
  'promotion=1',
  'onSale=yes',
  'store=warehouse',
  'brand=%00',
  `q=${'a'.repeat(201)}`,
])('a bad value is refused by name: %s', async (query) => {
  const { status, body } = await shop.guest.get(`/products?${query}`);
  expect(status).toBe(400);
  expect(Object.keys(body.fields)).toEqual([query.split('=')[0]]);
});
