import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { balanceOf, entriesOf, HOUR, line, outcomes, times, useShop } from './support';

const shop = useShop();

const ROUNDS = 8;

test('case 14: of two shoppers who want 2 of 3 at once, one is refused and pays nothing', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const [toy, extra] = [await shop.variant({ stock: 3 }), await shop.variant()];
    const shoppers = await times(2, () => shop.shopperWith(100));
    const choices = { bonusSpent: 100, expectedTotal: 2900 };
    const replies = await times(2, (i) => shoppers[i].order([line(extra), line(toy, 2)], choices));
    const loser = replies.findIndex((reply) => reply.status === 409);
    expect(outcomes(replies)).toEqual({ ok: 1, stock_short: 1 });
    expect(replies[loser].body.shortLineIds).toEqual([toy.id]);
    expect(await balanceOf(shoppers[loser])).toBe(100);
    expect(await shop.shelf(toy)).toEqual({ qty: 3, reserved: 2 });
    expect(await shop.shelf(extra)).toEqual({ qty: 10, reserved: 1 });
  }
});

test('200 buyers for 5 units make 5 orders', async () => {
  const toy = await shop.variant({ stock: 5 });
  const buyers = await times(200, () => shop.shopper());
  const replies = await times(200, (i) => buyers[i].order([line(toy)], { expectedTotal: 1299 }));
  expect(outcomes(replies)).toEqual({ ok: 5, stock_short: 195 });
  expect(await shop.shelf(toy)).toEqual({ qty: 5, reserved: 5 });
});

test('case 15: duplicates that arrive together all get the one order', async () => {
  const toy = await shop.variant({ stock: 1 });
  const shopper = await shop.shopperWith(300);
  const choices = { key: 'tap', bonusSpent: 300, expectedTotal: 999 };
  const orders = await times(20, () => ok(shopper.order([line(toy)], choices)));
  expect(new Set(orders.map((order) => order.id)).size).toBe(1);
  expect(await entriesOf(shopper, orders[0])).toEqual([['spend', -300]]);
});

test('one balance pays for one of many orders', async () => {
  const toys = await times(10, () => shop.variant());
  const shopper = await shop.shopperWith(300);
  const choices = { bonusSpent: 300, expectedTotal: 999 };
  const replies = await times(10, (i) => shopper.order([line(toys[i])], choices));
  expect(outcomes(replies)).toEqual({ ok: 1, bonus_limit: 9 });
  expect(await balanceOf(shopper)).toBe(0);
});

test('case 17: the shopper and the back office cancel at once', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { order, shopper, shelf } = await shop.placed('courier', 'confirmed');
    const replies = await Promise.all([
      shopper.post(`/orders/${order.id}/cancel`),
      shop.setStatus(order, 'cancelled'),
      shop.setStatus(order, 'cancelled'),
    ]);
    expect(outcomes(replies)).toEqual({ ok: 1, wrong_status: 2 });
    expect(await balanceOf(shopper)).toBe(500);
    expect(await shelf()).toEqual({ qty: 10, reserved: 0 });
  }
});

test('case 18: handovers race the 7-day job of two processes', async () => {
  const waiting = await times(12, (i) =>
    shop.placed(i % 2 ? 'store' : 'pickupPoint', 'readyForPickup')
  );
  shop.clock.advance(1000 * HOUR);
  const handOver = async ({ order }, i) => {
    await new Promise((resolve) => setTimeout(resolve, i * 10));
    return shop.setStatus(order, 'delivered');
  };
  const [handovers] = await Promise.all([
    Promise.all(waiting.map(handOver)),
    shop.runJobs(),
    shop.runJobs(),
  ]);
  for (const [i, { order, shopper, shelf }] of waiting.entries()) {
    const handed = handovers[i].status === 200;
    if (!handed) expect(handovers[i].body.code).toBe('wrong_status');
    const { statusHistory } = await ok(shop.admin.get(`/admin/orders/${order.id}`));
    expect(statusHistory.slice(4)).toMatchObject([{ status: handed ? 'delivered' : 'cancelled' }]);
    const entries = await entriesOf(await shop.again(shopper), order);
    expect(entries).toEqual([['spend', -100], handed ? ['earn', 50] : ['refund', 100]]);
    expect(await shelf()).toEqual({ qty: handed ? 7 : 10, reserved: 0 });
  }
});

test('orders, cancellations and uploads over the same shelves never deadlock', async () => {
  const toys = await times(12, () => shop.variant({ stock: 1000 }));
  const shuffled = (i) => {
    const turned = [...toys.slice(i % 12), ...toys.slice(0, i % 12)];
    return i % 2 ? turned.reverse() : turned;
  };
  const shoppers = await times(8, () => shop.shopper());
  const buy = async (i) => {
    for (let round = 0; round < 5; round++) {
      const lines = shuffled(i + round).map((toy) => line(toy));
      const { id } = await ok(shoppers[i].order(lines, { expectedTotal: 12_000 }));
      if (round % 2) await ok(shoppers[i].post(`/orders/${id}/cancel`));
    }
  };
  const upload = async (i) => {
    for (let round = 0; round < 10; round++) {
      const items = shuffled(i + round).map((toy) => ({ ...line(toy, 900), storeId: 'warehouse' }));
      await ok(shop.admin.put('/admin/stock', { items }));
    }
  };
  await Promise.all([times(8, buy), times(2, upload)]);
  for (const toy of toys) expect(await shop.shelf(toy)).toEqual({ qty: 900, reserved: 24 });
});

test('orders that race the deletion of their account leave nothing behind', async () => {
  const toy = await shop.variant({ stock: 1000 });
  for (let round = 0; round < ROUNDS; round++) {
    const shopper = await shop.shopperWith(100);
    const buy = () => shopper.order([line(toy)], { bonusSpent: 10, expectedTotal: 1289 });
    const [early, , late] = await Promise.all([
      times(round % 3, buy),
      ok(shopper.post('/me/delete')),
      times(3, buy),
    ]);
    for (const { status } of [...early, ...late]) expect([200, 401]).toContain(status);
  }
  expect(await shop.shelf(toy)).toEqual({ qty: 1000, reserved: 0 });
  const { items } = await ok(shop.admin.get('/admin/orders'));
  for (const order of items.filter(({ lines }) => lines[0].variantId === toy.id)) {
    expect(order).toMatchObject({ status: 'cancelled', phone: null, address: null });
  }
});
