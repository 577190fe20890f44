import { ORDER_STATUSES } from '@kids-store/core';
import { describe, expect, test } from 'vitest';
import { ok } from '../support/client';
import { balanceOf, entriesOf, HOUR, line, useShop } from './support';

const shop = useShop();

/** Each state of each method, with the shelf that 3 ordered out of 10 leave in it. */
const HELD = { qty: 10, reserved: 3 };
const GONE = { qty: 7, reserved: 0 };
const BEFORE = { created: HELD, confirmed: HELD, assembling: HELD };
const LIVES = {
  courier: { ...BEFORE, shipped: GONE, delivered: GONE },
  pickupPoint: { ...BEFORE, readyForPickup: GONE, delivered: GONE },
  store: { ...BEFORE, readyForPickup: HELD, delivered: GONE },
};

describe.each(Object.entries(LIVES))('%s', (method, life) => {
  const states = Object.keys(life);

  test('goes one step at a time, takes the goods once and earns once', async () => {
    const { order, shopper, shelf } = await shop.placed(method);
    for (const [i, state] of states.entries()) {
      if (i > 0) await shop.move(order.id, state);
      const allowed = state === 'delivered' ? [] : [states[i + 1], 'cancelled'];
      for (const status of ORDER_STATUSES.filter((one) => !allowed.includes(one))) {
        expect(await shop.setStatus(order, status)).toMatchObject({
          status: 409,
          body: { code: 'wrong_status' },
        });
      }
      expect(await shelf()).toEqual(life[state]);
      expect(await balanceOf(shopper)).toBe(state === 'delivered' ? 450 : 400);
    }
    const { statusHistory } = await ok(shopper.get(`/orders/${order.id}`));
    expect(statusHistory.map(({ status }) => status)).toEqual(states);
  });

  test.each(states.slice(0, -1))('check 7: a cancellation in %s returns all', async (state) => {
    const { order, shopper, shelf } = await shop.placed(method, state);
    const own = await shopper.post(`/orders/${order.id}/cancel`);
    const early = ['created', 'confirmed'].includes(state);
    expect(own.status).toBe(early ? 200 : 409);
    expect((await shop.setStatus(order, 'cancelled')).status).toBe(early ? 409 : 200);
    expect(await shelf()).toEqual({ qty: 10, reserved: 0 });
    expect(await entriesOf(shopper, order)).toEqual([
      ['spend', -100],
      ['refund', 100],
    ]);
  });
});

test('goods that leave a shelf counted too low take it to 0', async () => {
  const { order, toy, shelf } = await shop.placed('courier');
  await shop.stock(toy.id, 2);
  await shop.advance(order, 'shipped');
  expect(await shelf()).toEqual({ qty: 0, reserved: 0 });
});

test('an order is cancelled after exactly 168 hours of waiting for collection', async () => {
  const waiting = [await shop.placed('store'), await shop.placed('pickupPoint')];
  const shipped = await shop.placed('courier', 'shipped');
  const read = ({ order }) => ok(shop.admin.get(`/admin/orders/${order.id}`));
  shop.clock.advance(50 * HOUR);
  for (const { order } of waiting) await shop.advance(order, 'readyForPickup');
  const collectBy = new Date(+shop.clock.now() + 168 * HOUR).toISOString();

  shop.clock.advance(168 * HOUR - 1);
  await shop.runJobs();
  for (const one of waiting) {
    expect(await read(one)).toMatchObject({ status: 'readyForPickup', collectBy });
  }
  shop.clock.advance(1);
  await shop.runJobs();
  for (const one of waiting) {
    expect(await read(one)).toMatchObject({ status: 'cancelled', collectBy: null });
    expect(await one.shelf()).toEqual({ qty: 10, reserved: 0 });
    expect(await balanceOf(await shop.again(one.shopper))).toBe(500);
  }
  expect((await read(shipped)).status).toBe('shipped');
});

test("a deleted shopper's order loses its contacts as it ends, and earns nothing", async () => {
  const { order, toy, shopper } = await shop.placed('courier', 'shipped');
  const early = await ok(shopper.order([line(toy)]));
  const stored = ({ id }) =>
    shop.db
      .selectFrom('orders')
      .select(['status', 'phone', 'address', 'idempotencyKey', 'requestHash'])
      .where('id', '=', id)
      .executeTakeFirst();
  const erased = { phone: null, address: null, idempotencyKey: null, requestHash: null };

  await ok(shopper.post('/me/delete'));
  expect(await stored(early)).toEqual({ status: 'cancelled', ...erased });
  expect(await stored(order)).toMatchObject({ phone: order.phone, address: order.address });
  expect(await shop.move(order.id, 'delivered')).toMatchObject({ phone: null, total: order.total });
  expect(await stored(order)).toEqual({ status: 'delivered', ...erased });
  const card = shop.db.selectFrom('bonusAccounts').where('userId', '=', shopper.user.id);
  expect(await card.select('balance').execute()).toEqual([{ balance: 0 }]);
});
