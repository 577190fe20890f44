import { Command } from 'commander';
import { addTillCommands } from '../../src/cli/tillCommands';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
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

test('the command sells to the demo shopper with no arguments', async () => {
  await atTill();
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command();
  addTillCommands(program);
  await program.parseAsync(['till', 'sell', '--url', shop.url, '--token', ADMIN_TOKEN], {
    from: 'user',
  });
  expect(log.mock.calls[0][0]).toContain('earned 50, balance 50');
  log.mockRestore();
});
