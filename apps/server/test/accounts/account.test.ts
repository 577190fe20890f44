import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';

let shop;
let log = '';
const logger = { level: 'info', stream: { write: (line) => (log += line) } };
beforeAll(async () => void (shop = await startShop({ logger })));
afterAll(() => shop.close());

test('case 21: a merge happens once and a removal sticks', async () => {
  const shopper = await shop.shopper();
  const [a, b, c] = (await shop.product({ variants: [{}, {}, {}] })).variants.map(
    ({ id }) =>
      (qty) => ({ variantId: id, qty })
  );
  const put = async (body) => (await ok(shopper.put('/cart', body))).lines;
  await put({ lines: [a(3), c(1)] });
  const merge = {
    lines: [a(2), b(1), { variantId: randomUUID(), qty: 1 }],
    merge: true,
    syncId: randomUUID(),
  };
  const base = await put(merge);
  expect(base).toMatchObject([a(3), c(1), b(1)]);
  await put({ base, lines: [b(1), c(1)] });
  expect(await put(merge)).toMatchObject([c(1), b(1)]);
});

async function everything() {
  const tables =
    await sql`select query_to_xml(format('table %I', tablename), true, false, '')::text from pg_tables where schemaname = 'public'`.execute(
      shop.db
    );
  return JSON.stringify(tables.rows) + log;
}

test.each([
  ['finished', []],
  ['under way', ['confirmed', 'assembling']],
])('case 26: deletion leaves nothing personal, with an order %s', async (_, moves) => {
  const [shopper, item] = [await shop.shopper('Zinaida'), await shop.variant()];
  const profile = { phone: '+79167654321', email: 'zina@example.com', birthDate: '1991-02-03' };
  const address = { city: 'Torzhok', street: 'Sadovaya', house: '7-bis', comment: 'Ring twice' };
  await ok(shopper.patch('/me', profile));
  await shop.givePoints(shopper.user.id, 300);
  await ok(shopper.put(`/favourites/${item.productId}`));
  expect((await ok(shopper.get('/favourites'))).items).toMatchObject([{ id: item.productId }]);
  const order = await ok(
    shopper.order([{ variantId: item.id, qty: 1 }], {
      address,
      phone: profile.phone,
      bonusSpent: 100,
    })
  );
  await shop.move(order.id, ...moves);
  expect((await ok(shopper.get('/me/deletion'))).pointsLost).toBe(moves.length ? 200 : 300);
  const refresh = () => shop.guest.post('/auth/refresh', { refreshToken: shopper.refreshToken });
  await Promise.all([refresh(), ok(shopper.post('/me/delete')), refresh()]);
  expect(
    await shop.db
      .selectFrom('tokenPairs')
      .selectAll()
      .where('userId', '=', shopper.user.id)
      .execute()
  ).toEqual([]);
  if (moves.length) {
    expect(await everything()).toContain('Sadovaya');
    shop.clock.advance(30 * 86_400_000);
    await shop.runJobs();
  }
  const kept = await everything();
  expect(
    ['Zinaida', ...Object.values({ ...profile, ...address })].filter((fact) => kept.includes(fact))
  ).toEqual([]);
  const again = await shop.shopper('Zinaida');
  expect([again.user.phone, (await ok(again.get('/bonus'))).balance]).toEqual([null, 0]);
  await ok(again.post('/me/delete'));
});
