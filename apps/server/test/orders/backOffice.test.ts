import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { reconcile } from '../../src/orders/reconcile';
import { ok } from '../support/client';
import { ADDRESS } from '../support/fixtures';
import { ADMIN_TOKEN } from '../support/testShop';
import { line, useShop } from './support';

const shop = useShop();

let shopper, point, toy;
const orders = [];

// 45 orders: the last moment of 1 March in Moscow, then the first of 2 March.
beforeAll(async () => {
  shop.clock.set('2027-03-01T20:59:59.999Z');
  shopper = await shop.shopperWith(1000);
  point = await shop.store({ kind: 'pickupPoint' });
  toy = await shop.variant({ stock: 100 });
  for (let i = 0; i < 45; i++) {
    if (i === 5) shop.clock.advance(1);
    const choices = i % 9 ? {} : { deliveryMethod: 'pickupPoint', storeId: point.id };
    orders.unshift(await ok(shopper.order([line(toy)], { ...choices, bonusSpent: 10 })));
  }
  await shop.move(orders[0].id, 'cancelled');
  await shop.move(orders[1].id, 'confirmed');
});

const found = (query) => ok(shop.admin.get(`/admin/orders?${query}`));

test('both lists come newest first, 40 a page', async () => {
  for (const read of [found, (query) => ok(shopper.get(`/orders?${query}`))]) {
    const pages = [await read(''), await read('page=2'), await read('page=3')];
    expect(pages.map(({ items, total }) => [items.length, total])).toEqual([
      [40, 45],
      [5, 45],
      [0, 45],
    ]);
    const numbers = pages.flatMap(({ items }) => items.map((order) => order.number));
    expect(numbers).toEqual(orders.map((order) => order.number));
  }
  expect((await ok(shopper.get('/orders?open=true'))).total).toBe(44);
  expect((await ok(shopper.get('/orders?open=false'))).items).toMatchObject([{ id: orders[0].id }]);
});

test("the back office filters by status, place, number and the shop's days", async () => {
  for (const [query, total] of [
    ['status=created', 43],
    ['status=cancelled&status=confirmed&status=confirmed', 2],
    ['status=delivered', 0],
    ['deliveryMethod=courier&status=created', 38],
    [`storeId=${point.id}`, 5],
    ['to=2027-03-01', 5],
    ['from=2027-03-02&to=2027-03-02', 40],
    [`from=2027-03-02&storeId=${point.id}&status=created`, 4],
    [`number=${orders[7].number}`, 1],
  ]) {
    const page = await found(query);
    expect([query, page.total, page.items.length]).toEqual([query, total, Math.min(total, 40)]);
  }
});

test.each([
  ['status=lost', 'status'],
  ['from=2027-02-30', 'from'],
  ['from=2027-03-02&to=2027-03-01', 'to'],
  ['number=99999999999999999999', 'number'],
])('%s is bad input', async (query, field) => {
  const { status, body } = await shop.admin.get(`/admin/orders?${query}`);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('the audit names each figure that has been tampered with', async () => {
  const tx = await shop.db.startTransaction().execute();
  await sql`
    update stock_levels set reserved = reserved + 1;
    update bonus_accounts set balance = balance + 7;
    update orders set bonus_spent = 9, total = total + 100 where number = 100001;
    update order_lines set price_snapshot = 1 where order_id = ${sql.lit(orders[0].id)};
    update order_tallies set orders = 0 where status = 'confirmed'`.execute(tx);
  const discrepancies = await reconcile(tx);
  await tx.rollback().execute();
  expect(discrepancies).toMatchObject([
    { kind: 'balance', expected: 560, actual: 567 },
    { kind: 'orderCount', expected: 1, actual: 0 },
    { kind: 'orderGoods', expected: 1, actual: 100_000 },
    { kind: 'orderPoints', subject: 'points spent for order 100001', expected: -9, actual: -10 },
    { subject: `units of ${toy.sku} reserved at Warehouse`, expected: 44, actual: 45 },
  ]);
});

function command(...args) {
  const main = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
  const flags = ['--url', shop.url, '--token', ADMIN_TOKEN];
  return new Promise((resolve) => {
    execFile(process.execPath, ['--import', 'tsx', main, 'order', ...args, ...flags], (...result) =>
      resolve({ failed: Boolean(result[0]), text: result[1] + result[2] })
    );
  });
}

test('the command lists orders and takes one to its end', { timeout: 120_000 }, async () => {
  const address = { ...ADDRESS, street: 'Lenina\u001b[2J' };
  const { number } = await ok(shopper.order([line(toy)], { address }));
  expect((await command('advance', number)).text).toBe(`Order ${number}: created → confirmed\n`);
  const { text } = await command('list', '--status', 'confirmed');
  expect(text).toContain(`${number}  confirmed  courier  2027-03-04  1299.00  Tver, Lenina [2J, 1`);
  expect(text).toContain('2 of 2 orders');
  expect((await command('advance', `№${number}`, '--to-end')).text).toMatch(/→ delivered\n$/);
  expect(await command('cancel', number)).toEqual({
    failed: true,
    text: `Order ${number} is delivered and cannot become cancelled\n`,
  });
  expect(await command('advance', '7')).toEqual({ failed: true, text: 'There is no order 7.\n' });
});
