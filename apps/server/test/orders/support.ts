import { ORDER_PATHS } from '@kids-store/core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { reconcile } from '../../src/orders/reconcile';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';

export const HOUR = 3_600_000;

export const line = (variant, qty = 1) => ({ variantId: variant.id, qty });

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, i) => make(i)));

/** How many replies had each status, or each error code. */
export function outcomes(replies) {
  const counts = {};
  for (const { status, body } of replies) {
    const outcome = status < 300 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

function withOrderHelpers(shop) {
  const helpers = {
    ...shop,
    async shopperWith(points) {
      const shopper = await shop.shopper();
      await shop.givePoints(shopper.user.id, points);
      return shopper;
    },
    async shelf(variant, storeId = 'warehouse') {
      const { items } = await ok(shop.admin.get(`/admin/stock?variantId=${variant.id}`));
      const { qty, reserved } = items.find((item) => item.storeId === storeId);
      return { qty, reserved };
    },
    /** Takes an order along its path as far as `status`. */
    advance(order, status) {
      const { states } = ORDER_PATHS[order.deliveryMethod];
      const steps = states.slice(states.indexOf(order.status) + 1, states.indexOf(status) + 1);
      return shop.move(order.id, ...steps);
    },
    setStatus: (order, status) => shop.admin.post(`/admin/orders/${order.id}/status`, { status }),
    /** Signs in again, as the app does once the clock has outrun the session. */
    again: (shopper) => shop.shopper(shopper.name),
    /** An order of 3 units out of 10 that spent 100 points out of 500 and will earn 50. */
    async placed(deliveryMethod, status = 'created') {
      const toy = await shop.variant();
      const place =
        deliveryMethod === 'courier' ? null : await shop.store({ kind: deliveryMethod });
      const source = deliveryMethod === 'store' ? place.id : 'warehouse';
      await shop.stock(toy.id, 10, source);
      const shopper = await helpers.shopperWith(500);
      const choices = { deliveryMethod, storeId: place?.id, bonusSpent: 100 };
      const order = await ok(shopper.order([line(toy, 3)], choices));
      await helpers.advance(order, status);
      return { toy, shopper, order, shelf: () => helpers.shelf(toy, source) };
    },
  };
  return helpers;
}

/** One shop for the file, whose books must balance after every test. */
export function useShop(options = {}) {
  const shop = {};
  beforeAll(async () => void Object.assign(shop, withOrderHelpers(await startShop(options))));
  afterEach(async () => expect(await reconcile(shop.db)).toEqual([]));
  afterAll(() => shop.close());
  return shop;
}

export const balanceOf = async (shopper) => (await ok(shopper.get('/bonus'))).balance;

/** An order's ledger entries as `[kind, points]`, oldest first. */
export async function entriesOf(shopper, order) {
  const { items } = await ok(shopper.get('/bonus/history'));
  const entries = items.filter((entry) => entry.orderId === order.id);
  return entries.map(({ kind, points }) => [kind, points]).reverse();
}
