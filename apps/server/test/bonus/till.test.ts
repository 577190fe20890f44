import { Command } from 'commander';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { addTillCommands } from '../../src/cli/tillCommands';
import { clientOf, ok } from '../support/client';
import { ADMIN_TOKEN, startShop } from '../support/testShop';

let shop;
beforeAll(async () => void (shop = await startShop()));
afterAll(() => shop.close());

async function atTill() {
  const { id, token } = await ok(
    shop.admin.post('/admin/tills', { storeId: (await shop.store()).id, name: 'One' })
  );
  const [shopper, item] = [await shop.shopper(), await shop.variant()];
  await shop.givePoints(shopper.user.id, 500);
  const card = () => ok(shopper.get('/bonus'));
  const sale = {
    receiptId: 'a1',
    qr: (await card()).qr,
    lines: [{ sku: item.sku, price: 1000, qty: 2 }],
    bonusSpent: 60,
  };
  const till = clientOf(shop.url, token);
  return {
    id,
    till,
    shopper,
    item,
    card,
    sale,
    sell: (changes) => till.post('/till/sales', { ...sale, ...changes }),
  };
}

test('case 16: the app and a till cannot both spend the balance', async () => {
  const { shopper, item, card, sell } = await atTill();
  const both = await Promise.all([
    shopper.order([{ variantId: item.id, qty: 2 }], { bonusSpent: 500, expectedTotal: 1799 }),
    sell({ bonusSpent: 500 }),
  ]);
  expect(both.map(({ body }) => body.code).sort()).toEqual(['bonus_limit', undefined]);
  expect((await card()).balance).toBe(0);
});

test('case 23: a retry after expiry gets the first result, and a void counts once', async () => {
  const { till, sell } = await atTill();
  const first = { bonusSpent: 60, bonusEarned: 40, balance: 480 };
  expect(await ok(sell())).toEqual(first);
  shop.clock.advance(86_400_000);
  expect(await ok(sell())).toEqual(first);
  expect((await sell({ bonusSpent: 1 })).body.code).toBe('key_reused');
  expect((await sell({ receiptId: 'b' })).body.code).toBe('qr_expired');
  await ok(till.post('/till/sales/a1/void'));
  expect(await ok(till.post('/till/sales/a1/void'))).toEqual({ balance: 500 });
  expect(await ok(till.get('/till/sales/a1'))).toMatchObject({
    ...first,
    voidedAt: expect.any(String),
  });
});

test('a code outlives its key, but not an altered digit, a closed card or a revoked till', async () => {
  const { id, till, shopper, sale, sell } = await atTill();
  await ok(shop.admin.post('/admin/qr-key/rotate'));
  expect((await ok(till.post('/till/quote', sale))).bonusMax).toBe(500);
  for (const [i, digit] of [...sale.qr].entries()) {
    const qr = [...sale.qr].with(i, String((+digit + 1) % 10)).join('');
    expect((await sell({ qr })).body.code).toBe('qr_invalid');
  }
  expect((await ok(shopper.get('/bonus/history'))).items).toMatchObject([{ points: 500 }]);
  await ok(shopper.post('/me/delete'));
  expect((await sell()).body.code).toBe('card_closed');
  await ok(shop.admin.post(`/admin/tills/${id}/revoke`));
  expect((await sell()).status).toBe(401);
  await expect(shop.db.deleteFrom('bonusTransactions').execute()).rejects.toThrow('append-only');
});

test('any run of sales, retries and voids leaves the balance that the rules give', async () => {
  const step = fc.record({
    receipt: fc.nat(4),
    voids: fc.boolean(),
    roubles: fc.integer({ min: 1, max: 20_000 }),
    spend: fc.nat(700),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      const { till, shopper, item, card, sell } = await atTill();
      const sales = new Map();
      let balance = 500;
      for (const { receipt, voids, roubles, spend } of steps) {
        const made = sales.get(receipt);
        if (voids) {
          expect((await till.post(`/till/sales/r${receipt}/void`)).status).toBe(made ? 200 : 404);
          if (made) [balance, made.gain] = [balance - made.gain, 0];
        } else if (made) {
          expect(await ok(sell(made.body))).toEqual(made.reply);
        } else {
          const lines = [{ sku: item.sku, price: roubles, qty: 1 }];
          const body = { receiptId: `r${receipt}`, lines, bonusSpent: spend };
          const { status, body: reply } = await sell(body);
          const allowed = spend <= Math.max(0, balance) && spend * 10 <= roubles * 3;
          expect(status).toBe(allowed ? 200 : 409);
          const gain = allowed ? Math.max(0, Math.floor(roubles / 20) - spend) - spend : 0;
          if (allowed) sales.set(receipt, { body, reply, gain });
          balance += gain;
        }
        expect((await card()).balance).toBe(balance);
      }
      const { items } = await ok(shopper.get('/bonus/history'));
      expect(items.reduce((sum, { points }) => sum + points, 0)).toBe(balance);
    }),
    { seed: 6, numRuns: 12, endOnFailure: true }
  );
});

test('card numbers carry an EAN-13 check digit, and the list of tills holds no token', async () => {
  const { id, card } = await atTill();
  const digits = [...(await card()).cardNumber].map(Number);
  expect(digits.reduce((sum, digit, i) => sum + digit * (i % 2 ? 3 : 1), 0) % 10).toBe(0);
  const listed = (await ok(shop.admin.get('/admin/tills'))).items.find((till) => till.id === id);
  expect(Object.keys(listed).filter((field) => /token|hash/i.test(field))).toEqual([]);
});

test('the command sells to the demo shopper, rotates the key and voids the sale', async () => {
  await atTill();
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  async function command(...args) {
    log.mockClear();
    const program = new Command();
    addTillCommands(program);
    const remote = ['--url', shop.url, '--token', ADMIN_TOKEN];
    await program.parseAsync(['till', ...args, ...remote], { from: 'user' });
    return log.mock.calls.join('\n');
  }
  const sold = await command('sell');
  expect(sold).toContain('earned 50, balance 50');
  expect(await command('rotate-key')).toContain('The key is new');
  expect(await command(.../void .*/.exec(sold)[0].split(' '))).toContain('balance 0');
  log.mockRestore();
});
