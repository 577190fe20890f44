import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { openCatalogue } from '../../src/catalogue/catalogue';
import { ReadModel } from '../../src/catalogue/model/readModel';
import { Follower } from '../../src/catalogue/sync/follower';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';

let shop, item, second, outage;

beforeAll(async () => void (shop = await startShop()));
afterAll(() => shop.close());

/** A second read model, as another process has, whose queries fail while `outage` says so. */
beforeEach(async () => {
  item = await shop.variant({ price: 1000, stock: 2 });
  outage = () => false;
  const unreliable = shop.db.withPlugin({
    transformQuery({ node }) {
      if (outage()) throw new Error('No connection');
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  second = await openCatalogue(unreliable, shop.clock);
});
afterEach(async () => {
  await second.close();
  vi.restoreAllMocks();
});

const card = () => second.cardsOf([item.productId])[0];
const comesToShow = (fields) => expect.poll(card, { timeout: 15_000 }).toMatchObject(fields);
const setPrice = (price) => ok(shop.admin.patch(`/admin/variants/${item.id}`, { price }));
const logged = async () => (await sql`select from catalogue_changes`.execute(shop.db)).rows.length;

test('another process follows edits and promotions unasked', async () => {
  await setPrice(900);
  await comesToShow({ price: 900 });
  await shop.promotion({ discountPercent: 10, variantIds: [item.id] });
  await comesToShow({ price: 810, oldPrice: 900 });
});

test('an order is logged only when it takes the last unit, and reloads no product', async () => {
  const shopper = await shop.shopper();
  const buy = () => ok(shopper.order([{ variantId: item.id, qty: 1 }]));
  const reloads = vi.spyOn(ReadModel.prototype, 'setProduct');
  const before = await logged();
  await buy();
  expect(await logged()).toBe(before);
  const { id } = await buy();
  await comesToShow({ inStock: false });
  await ok(shopper.post(`/orders/${id}/cancel`));
  await comesToShow({ inStock: true });
  expect(reloads).not.toHaveBeenCalled();
});

test('an edit reloads its own product alone', async () => {
  const reloads = vi.spyOn(ReadModel.prototype, 'setProduct');
  await setPrice(800);
  await second.catchUp();
  expect(reloads.mock.calls.map(([id]) => id)).toEqual([item.productId, item.productId]);
});

test('it serves through an outage that begins in mid-round, and then catches up', async () => {
  const warning = vi.spyOn(console, 'warn').mockImplementation(() => {});
  outage = () => true;
  await setPrice(700);
  let queries = 0;
  outage = () => ++queries > 1;
  await second.catchUp();
  await second.catchUp();
  expect(card().price).toBe(1000);
  expect(warning).toHaveBeenCalledOnce();
  outage = () => false;
  await comesToShow({ price: 700 });
});

test('a reader that has missed what was pruned loads everything, deletions too', async () => {
  const doomed = await shop.variant({ stock: 0 });
  const model = new ReadModel();
  const follower = new Follower(shop.db, shop.clock, model);
  await follower.round();
  await setPrice(600);
  await shop.db.deleteFrom('variants').where('id', '=', doomed.id).execute();
  await shop.db.deleteFrom('products').where('id', '=', doomed.productId).execute();
  // A transaction in any database of the server holds pruning back while it is open.
  const prune = async () => {
    shop.clock.advance(3_600_000);
    await shop.runJobs();
    return logged();
  };
  await expect.poll(prune, { timeout: 25_000 }).toBe(0);
  await follower.round();
  expect(model.variants.byId.get(item.id).basePrice).toBe(60_000);
  expect(model.byId.has(doomed.productId)).toBe(false);
}, 30_000);

test.runIf(process.env.TEST_DATABASE_URL)('a slow transaction is not skipped', async () => {
  await shop.db.transaction().execute(async (tx) => {
    await tx.updateTable('variants').set({ price: 50_000 }).where('id', '=', item.id).execute();
    const later = await shop.variant();
    await second.catchUp();
    expect(second.cardsOf([item.productId, later.productId])).toMatchObject([{ price: 1000 }, {}]);
  });
  await second.catchUp();
  expect(card().price).toBe(500);
});

test('a promotion that ended long ago runs again when the clock is put back', async () => {
  const start = shop.clock.now();
  await shop.promotion({ discountPercent: 50, variantIds: [item.id] });
  shop.clock.advance(400 * 86_400_000);
  await second.catchUp();
  expect(card().price).toBe(1000);
  shop.clock.set(start);
  await second.catchUp();
  expect(card().price).toBe(500);
});
