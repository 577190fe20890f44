import { SORTS } from '@kids-store/core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, ok } from '../support/client';
import { startDemo } from './demoShop';

const FIRST_SCREEN = 10;

let shop, categories;
const get = (path) => ok(shop.guest.get(path));
const distinct = (items, field) => new Set(items.map((item) => item[field])).size;

beforeAll(async () => {
  shop = await startDemo(6000);
  categories = (await get('/categories')).items;
});
afterAll(() => shop.close());

test('the range is as wide as a real shop’s', async () => {
  const { total, facets } = await get('/products');
  const parents = new Set(categories.map((category) => category.parentId));
  const leaves = categories.filter((category) => !parents.has(category.id));
  expect(total).toBe(6000);
  expect(facets.brand.length).toBeGreaterThanOrEqual(60);
  expect(leaves.length).toBeGreaterThanOrEqual(80);
  expect(leaves.filter((leaf) => leaf.productCount < 40)).toEqual([]);
  expect(categories.filter((one) => one.section === 'pets' && !one.parentId)).toHaveLength(1);
  expect((await get('/products?gender=girl&age=36-71&priceMax=1500')).total).toBeGreaterThan(40);
});

test('no first screen repeats a title or a picture', async () => {
  const promotions = (await get('/promotions')).items;
  const lists = [
    '',
    'onSale=true',
    ...categories.map(({ id }) => `category=${id}`),
    ...promotions.map(({ id }) => `promotion=${id}`),
  ];
  for (const list of lists) {
    for (const sort of SORTS) {
      const cards = (await get(`/products?sort=${sort}&${list}`)).items.slice(0, FIRST_SCREEN);
      expect([distinct(cards, 'title'), distinct(cards, 'imageKey')], `${list} ${sort}`).toEqual([
        FIRST_SCREEN,
        FIRST_SCREEN,
      ]);
    }
  }
});

test('every product has two stored pictures', async () => {
  const stored = new Set(
    (await shop.db.selectFrom('media').select('key').execute()).map(({ key }) => key)
  );
  const products = await shop.db.selectFrom('products').select('imageKeys').execute();
  expect(
    products.filter(({ imageKeys }) => new Set(imageKeys.filter((key) => stored.has(key))).size < 2)
  ).toEqual([]);
});

test('every category has a cut-out with something in it', async () => {
  for (const { name, imageKey } of categories) {
    const alpha = (await sharp(await get(`/media/${imageKey}?w=96`)).stats()).channels[3];
    expect([alpha.min, alpha.max], name).toEqual([0, 255]);
  }
});

test('white text is readable on the left of every banner', async () => {
  for (const { title, bannerKey } of await shop.db.selectFrom('promotions').selectAll().execute()) {
    const banner = sharp(await get(`/media/${bannerKey}?w=1152`));
    expect(await banner.metadata()).toMatchObject({ width: 1152, height: 576 });
    const left = await banner.extract({ left: 0, top: 0, width: 620, height: 576 }).toBuffer();
    const [red, green, blue] = (await sharp(left).stats()).channels.map(
      ({ max }) => ((max / 255 + 0.055) / 1.055) ** 2.4
    );
    const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
    expect(1.05 / (luminance + 0.05), title).toBeGreaterThanOrEqual(4.5);
  }
});

test('the places cover several cities, and bestsellers meet every stock level', async () => {
  const places = (await get('/stores')).items;
  expect(places.filter(({ kind }) => kind === 'store')).toHaveLength(25);
  expect(places.filter(({ kind }) => kind === 'pickupPoint')).toHaveLength(300);
  expect(distinct(places, 'city')).toBe(7);

  const levels = [];
  for (const { id } of (await get('/products')).items.slice(0, FIRST_SCREEN)) {
    const [variant] = (await get(`/products/${id}`)).variants;
    expect(variant.maxQty).toBeGreaterThan(0);
    levels.push(...(await get(`/variants/${variant.id}/stock`)).items);
  }
  expect(distinct(levels, 'level')).toBe(3);
  const inStock = (await get('/products?inStock=true')).total;
  expect(inStock).toBeGreaterThan(5800);
  expect(inStock).toBeLessThan(6000);
});

test('the fixed shopper has 1,500 points that the history adds up to, and no orders', async () => {
  const { sessionToken, user } = await ok(shop.guest.post('/auth/google', { idToken: 'any' }));
  const shopper = clientOf(shop.url, sessionToken);
  const history = (await ok(shopper.get('/bonus/history'))).items;
  expect(user.name).toBe('Demo shopper');
  expect((await ok(shopper.get('/bonus'))).balance).toBe(1500);
  expect(history.reduce((sum, entry) => sum + entry.points, 0)).toBe(1500);
  expect((await ok(shopper.get('/orders'))).items).toEqual([]);
});
