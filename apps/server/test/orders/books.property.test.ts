import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reconcile } from '../../src/orders/reconcile';
import { ok } from '../support/client';
import { balanceOf, HOUR, line, times, useShop } from './support';

const shop = useShop();

// The model below uses none of the shop's rules.
const PRICES = [130, 870, 2400];
const COLLECTED = ['created', 'confirmed', 'assembling', 'readyForPickup', 'delivered'];
const PATHS = {
  courier: ['created', 'confirmed', 'assembling', 'shipped', 'delivered'],
  pickupPoint: COLLECTED,
  store: COLLECTED,
};
const LEAVES = { courier: 'shipped', pickupPoint: 'readyForPickup', store: 'delivered' };

const action = (kind, fields, weight) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const which = fc.nat(3);
const actions = fc.oneof(
  action(
    'order',
    {
      buyer: fc.nat(1),
      method: fc.constantFrom('courier', 'store', 'pickupPoint'),
      quantities: fc.tuple(fc.nat(3), fc.nat(3), fc.nat(3)).filter((all) => all.some(Boolean)),
      points: fc.constantFrom(0, 20, 150, 400),
    },
    4
  ),
  action('advance', { which, steps: fc.integer({ min: 1, max: 4 }) }, 5),
  action('cancel', { which, own: fc.boolean() }, 2),
  action('upload', { toy: fc.nat(2), atStore: fc.boolean(), qty: fc.nat(12) }, 3),
  action('wait', { hours: fc.constantFrom(100, 168) }, 1)
);

async function play(steps, places) {
  const toys = await times(3, (i) => shop.variant({ price: PRICES[i], stock: 8 }));
  for (const toy of toys) await shop.stock(toy.id, 8, places.store.id);
  let buyers = await times(2, () => shop.shopperWith(500));
  const balances = [500, 500];
  const shelves = { warehouse: [8, 8, 8], [places.store.id]: [8, 8, 8] };
  const orders = [];

  const isOpen = (order) => !['delivered', 'cancelled'].includes(order.status);
  const reserved = (source, toy) =>
    orders
      .filter((order) => isOpen(order) && !order.left && order.source === source)
      .reduce((sum, order) => sum + order.quantities[toy], 0);
  const restock = ({ source, quantities }, sign) => {
    shelves[source] = shelves[source].map((qty, i) => Math.max(0, qty + sign * quantities[i]));
  };
  const cancelled = (order) => {
    order.status = 'cancelled';
    balances[order.buyer] += order.points;
    if (order.left) restock(order, 1);
  };

  const perform = {
    async order({ buyer, method, quantities, points }) {
      const source = method === 'store' ? places.store.id : 'warehouse';
      const goods = quantities.reduce((sum, qty, i) => sum + qty * PRICES[i], 0);
      const short = quantities.some(
        (qty, i) => qty && qty > shelves[source][i] - reserved(source, i)
      );
      const tooMany = points > balances[buyer] || points * 10 > goods * 3;
      const lines = toys.map((toy, i) => line(toy, quantities[i])).filter(({ qty }) => qty > 0);
      const { body } = await buyers[buyer].order(lines, {
        deliveryMethod: method,
        storeId: places[method]?.id,
        bonusSpent: points,
        expectedTotal:
          Math.max(0, goods - points) + (method === 'courier' && goods < 3000 ? 299 : 0),
      });
      expect(body.code).toBe(short ? 'stock_short' : tooMany ? 'bonus_limit' : undefined);
      if (body.code) return;
      balances[buyer] -= points;
      const earns = Math.max(0, Math.floor(goods / 20) - points);
      const { id } = body;
      orders.unshift({ id, status: 'created', buyer, method, source, quantities, points, earns });
    },
    async advance({ which, steps }) {
      const order = orders[which % orders.length];
      for (let step = 0; order && step < steps; step++) {
        const path = PATHS[order.method];
        const next = path[path.indexOf(order.status) + 1] ?? 'delivered';
        expect((await shop.setStatus(order, next)).status).toBe(isOpen(order) ? 200 : 409);
        if (!isOpen(order)) return;
        Object.assign(order, { status: next, since: +shop.clock.now() });
        if (next === 'delivered') balances[order.buyer] += order.earns;
        if (next === LEAVES[order.method]) restock(Object.assign(order, { left: true }), -1);
      }
    },
    async cancel({ which, own }) {
      const order = orders[which % orders.length];
      if (!order) return;
      const may = own ? ['created', 'confirmed'].includes(order.status) : isOpen(order);
      const { status } = await (own
        ? buyers[order.buyer].post(`/orders/${order.id}/cancel`)
        : shop.setStatus(order, 'cancelled'));
      expect(status).toBe(may ? 200 : 409);
      if (may) cancelled(order);
    },
    async upload({ toy, atStore, qty }) {
      const source = atStore ? places.store.id : 'warehouse';
      const { shortfalls } = await shop.stock(toys[toy].id, qty, source);
      shelves[source][toy] = qty;
      expect(shortfalls).toHaveLength(qty < reserved(source, toy) ? 1 : 0);
    },
    async wait({ hours }) {
      shop.clock.advance(hours * HOUR);
      await shop.runJobs();
      buyers = await Promise.all(buyers.map(shop.again));
      for (const order of orders.filter(({ status }) => status === 'readyForPickup')) {
        if (+shop.clock.now() - order.since >= 168 * HOUR) cancelled(order);
      }
    },
  };
  for (const step of steps) await perform[step.kind](step);

  expect(await Promise.all(buyers.map(balanceOf))).toEqual(balances);
  for (const [source, quantities] of Object.entries(shelves)) {
    const expected = quantities.map((qty, i) => ({ qty, reserved: reserved(source, i) }));
    expect(await times(3, (i) => shop.shelf(toys[i], source))).toEqual(expected);
  }
  for (const { id, status } of orders) {
    expect((await ok(shop.admin.get(`/admin/orders/${id}`))).status).toBe(status);
  }
  expect(await reconcile(shop.db)).toEqual([]);
}

test('any run of orders, moves, cancellations and uploads keeps the books', async () => {
  const places = {
    store: await shop.store(),
    pickupPoint: await shop.store({ kind: 'pickupPoint' }),
  };
  const runs = fc.array(actions, { minLength: 15, maxLength: 35 });
  await fc.assert(
    fc.asyncProperty(runs, (steps) => play(steps, places)),
    { seed: 5, numRuns: 20, endOnFailure: true }
  );
}, 180_000);
