import { afterEach, beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '../../src/time';
import { demoJobs } from '../../src/demo/jobs';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';
import { countRows, seed } from './demoShop';

const TABLES = ['categories', 'products', 'media', 'promotions', 'bonusTransactions'];

let shop;
beforeEach(async () => void (shop = await startShop()));
afterEach(() => shop.close());

const counts = () => Promise.all(TABLES.map((table) => countRows(shop, table)));
const promotionRows = () => shop.db.selectFrom('promotions').selectAll().orderBy('id').execute();

async function runningAfter(days) {
  shop.clock.advance(days * DAY_MS);
  await shop.runJobs();
  await shop.catalogue.catchUp();
  return (await ok(shop.guest.get('/promotions'))).items;
}

test('no products means no seed, and the job adds nothing', async () => {
  await seed(shop, 0);
  await runningAfter(100);
  expect(await counts()).toEqual([0, 0, 0, 0, 0]);
  expect(await countRows(shop, 'users')).toBe(0);
});

test('a database is seeded once, also by two starts at once', async () => {
  await Promise.all([seed(shop, 30, 'ru'), seed(shop, 30, 'ru')]);
  const before = await counts();
  await seed(shop, 50, 'en');
  expect(await counts()).toEqual(before);
  expect((await ok(shop.guest.get('/products'))).total).toBe(30);
  expect((await ok(shop.guest.get('/categories'))).items[0].name).toBe('Игрушки');
});

test('a database with a catalogue of its own is left alone', async () => {
  await shop.category();
  await seed(shop, 30);
  expect(await counts()).toEqual([1, 0, 0, 0, 0]);
});

test('a seed that is cut short leaves nothing, and the next one is whole', async () => {
  const cutShort = (step, done) => {
    if (done > 10) throw new Error('Cut short');
  };
  await expect(seed(shop, 30, 'en', cutShort)).rejects.toThrow('Cut short');
  expect(await counts()).toEqual([0, 0, 0, 0, 0]);
  await seed(shop, 30);
  expect(await countRows(shop, 'products')).toBe(30);
});

test('there are upcoming and ended promotions, and running ones at any later time', async () => {
  await seed(shop, 200);
  const rows = await promotionRows();
  expect(rows.filter(({ startsAt }) => startsAt > shop.clock.now())).toHaveLength(1);
  expect(rows.filter(({ endsAt }) => endsAt < shop.clock.now())).toHaveLength(1);
  for (const days of [0, 8.5, 14, 97, 800]) {
    const running = await runningAfter(days);
    expect(running.length).toBeGreaterThanOrEqual(5);
    expect(running.filter(({ discountPercent }) => discountPercent === null)).toHaveLength(1);
    for (const { id } of running) {
      expect((await ok(shop.guest.get(`/products?promotion=${id}`))).total).toBeGreaterThan(0);
    }
  }
});

test('promotions that the back office made or ended stay ended', async () => {
  await seed(shop, 30);
  const [seeded] = await runningAfter(0);
  await ok(shop.admin.post(`/admin/promotions/${seeded.id}/end`));
  const own = await shop.promotion();
  const ids = (await runningAfter(4000)).map(({ id }) => id);
  expect(ids.length).toBeGreaterThan(0);
  expect(ids).not.toContain(seeded.id);
  expect(ids).not.toContain(own.id);
});

test('the real shop renews nothing', async () => {
  await seed(shop, 30);
  const before = await promotionRows();
  shop.clock.advance(100 * DAY_MS);
  for (const job of demoJobs) await job({ ...shop, settings: { ...shop.settings, mode: 'serve' } });
  expect(await promotionRows()).toEqual(before);
});
