import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';

let shop;
beforeAll(async () => void (shop = await startShop()));
afterAll(() => shop.close());

test.each(['UTC', 'America/Los_Angeles', 'Asia/Kamchatka'])(
  'case 8: the last day is whole in Moscow, on a server in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const { id } = await shop.promotion({ startsAt: '2027-03-01', endsAt: '2027-03-08' });
    const runsAt = async (time) => {
      shop.clock.set(time);
      return (await ok(shop.guest.get('/promotions'))).items.some((one) => one.id === id);
    };
    expect([await runsAt('2027-03-08T20:59:59Z'), await runsAt('2027-03-08T21:00:00Z')]).toEqual([
      true,
      false,
    ]);
    vi.unstubAllEnvs();
  }
);

test('a promotion is previewed, edited all or nothing, and ended', async () => {
  const root = await shop.category();
  const leaf = await shop.category({ parentId: root.id });
  const [item] = (await shop.product({ categoryId: leaf.id, brand: 'Тёма' })).variants;
  const { id, variantIds } = await shop.promotion({
    categoryIds: [root.id],
    brands: ['тёма'],
    discountPercent: 20,
  });
  expect(variantIds).toEqual([item.id]);
  const draft = { skus: [item.sku], discountPercent: 10, endsAt: '2028-01-01' };
  expect((await ok(shop.admin.post('/admin/promotions/preview', draft))).items).toMatchObject([
    { priceAfter: 800, beatenBy: { id } },
  ]);
  const path = `/admin/promotions/${id}`;
  for (const bad of [
    { skus: ['NOPE'] },
    { endsAt: '2020-01-01' },
    { endsAt: '2028-02-30' },
    { discountPercent: 100 },
  ]) {
    expect(
      Object.keys((await shop.admin.patch(path, { title: 'Lost', ...bad })).body.fields)
    ).toEqual(Object.keys(bad));
  }
  expect(await ok(shop.admin.post(`${path}/end`))).toMatchObject({
    state: 'ended',
    variantIds,
    title: expect.stringMatching(/^Sale/),
  });
  expect((await ok(shop.admin.get('/admin/promotions?state=ended'))).items[0]).toMatchObject({
    id,
    variantCount: 1,
  });
});

test('a promotion over 50,000 variants is saved whole', async () => {
  const { productId } = await shop.variant();
  const { rows } = await sql`
    insert into variants (product_id, sku, price, bonus_rate)
    select ${productId}, 'bulk-' || n, 1000, 0 from generate_series(1, 50000) n returning id
  `.execute(shop.db);
  const saved = await shop.promotion({ variantIds: rows.map(({ id }) => id), discountPercent: 5 });
  expect(saved.variantIds).toHaveLength(50_000);
}, 60_000);
