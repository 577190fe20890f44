import { mergeCarts } from '@kids-store/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  afterOrder,
  claimed,
  exchangeCart,
  GUEST_CART,
  without,
} from '../../../mobile/src/store/cartSync';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';

let shop;
beforeAll(async () => void (shop = await startShop()));
afterAll(() => shop.close());

const quantities = (lines) => Object.fromEntries(lines.map((line) => [line.variantId, line.qty]));
const serverCart = async (shopper) => quantities((await ok(shopper.get('/cart'))).lines);

/** The app's own sync against the real server, over a network that loses what it is told to. */
function phoneOf(shopper, lines) {
  let cart = claimed({ ...GUEST_CART, lines }, shopper.user.id);
  // Through JSON, as across a restart.
  const restart = () => (cart = JSON.parse(JSON.stringify(cart)));
  const write = (change) => (cart = { ...cart, ...change });
  return {
    lines: () => cart.lines,
    set: (variantId, qty) =>
      write({ lines: [...without(cart.lines, [variantId]), ...(qty ? [{ variantId, qty }] : [])] }),
    ordered: (ordered) => write(afterOrder(cart, ordered)),
    async sync(lose = 'nothing', meanwhile = () => {}) {
      restart();
      const lost = new Error('lost');
      let first = true;
      const send = async (request) => {
        if (first) meanwhile();
        first = false;
        if (lose === 'request') throw lost;
        const reply = await ok(shopper.put('/cart', request));
        if (lose === 'reply') throw lost;
        return reply;
      };
      await exchangeCart({ read: () => cart, write, send, newId: randomUUID }).catch((error) => {
        if (error !== lost) throw error;
      });
    },
  };
}

const side = fc.constantFrom(0, 1);
const loss = fc.constantFrom('nothing', 'request', 'reply');
const edit = fc.record({ item: side, qty: fc.nat(3) });
const step = fc.record({
  phone: side,
  edit,
  lose: loss,
  when: fc.constantFrom('offline', 'before', 'during'),
});

test('two phones that lose requests and replies end with the last edit of every line', async () => {
  const ids = (await Promise.all([1, 2, 3, 4].map(() => shop.variant()))).map(({ id }) => id);
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 14, size: 'max' }),
    async (steps) => {
      const shopper = await shop.shopper();
      const phones = [phoneOf(shopper, []), phoneOf(shopper, [])];
      let expected = [];
      for (const { phone: i, edit, lose, when } of steps) {
        // Each phone edits its own two lines, so the last edit of a line is known.
        const [phone, variantId] = [phones[i], ids[2 * i + edit.item]];
        const change = () => phone.set(variantId, edit.qty);
        expected = [
          ...without(expected, [variantId]),
          ...(edit.qty ? [{ variantId, qty: edit.qty }] : []),
        ];
        if (when !== 'during') change();
        if (when !== 'offline') await phone.sync(lose, when === 'during' ? change : undefined);
      }
      for (const phone of [...phones, phones[0]]) await phone.sync();
      expect(await serverCart(shopper)).toEqual(quantities(expected));
      for (const phone of phones) expect(quantities(phone.lines())).toEqual(quantities(expected));
    }
  );
  await fc.assert(property, { seed: 21, numRuns: 40 });
});

test("a repeated merge or edit never undoes the other phone's later change, or an order", async () => {
  const ids = (await Promise.all([1, 2].map(() => shop.variant({ stock: 999 })))).map(
    ({ id }) => id
  );
  const cart = fc
    .tuple(fc.nat(3), fc.nat(3))
    .map((qtys) => qtys.flatMap((qty, i) => (qty ? [{ variantId: ids[i], qty }] : [])));
  const property = fc.asyncProperty(cart, cart, edit, loss, async (mine, theirs, change, lose) => {
    const shopper = await shop.shopper();
    const [first, second] = [phoneOf(shopper, mine), phoneOf(shopper, theirs)];
    await first.sync('reply');
    await second.sync();
    const merged = mergeCarts(mine, theirs);
    expect(quantities(second.lines())).toEqual(quantities(merged));
    second.set(ids[change.item], change.qty);
    await second.sync();
    await first.sync();
    expect(quantities(first.lines())).toEqual(quantities(second.lines()));

    first.set(ids[0], 5);
    await first.sync(lose);
    const lines = first.lines();
    await ok(shopper.order(lines));
    first.ordered(lines);
    for (const phone of [first, second]) await phone.sync();
    expect([first.lines(), second.lines(), await serverCart(shopper)]).toEqual([[], [], {}]);
  });
  await fc.assert(property, { seed: 15, numRuns: 25 });
});
