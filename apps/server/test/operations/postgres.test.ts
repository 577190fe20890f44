import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../src/db/postgres';
import { clientOf, ok } from '../support/client';
import { fixturesOf } from '../support/fixtures';
import { onServer } from '../support/postgres';
import { ADMIN_TOKEN } from '../support/testShop';
import { EMPTY_DEMO, emptyPostgres, POSTGRES, relayTo, workplace } from './support';

const eventually = (read) => expect.poll(read, { timeout: 30_000 });
const pricesAt = async (api, title) =>
  (await ok(api.guest.get(`/products?q=${title}`))).items.map(({ price }) => price);

describe.skipIf(!POSTGRES)('on PostgreSQL', () => {
  test('two processes that start together migrate and seed once, and then agree', async () => {
    const place = workplace({ DATABASE_URL: await emptyPostgres() });
    const start = (data) => place.start(['demo', '--products', '30', '--data', data]);
    const shops = await Promise.all([start('a'), start('b')]);
    const tokenFiles = shops.flatMap(
      (shop) => /token is in (\S+admin-token)/.exec(shop.output())?.[1] ?? []
    );
    expect(tokenFiles).toHaveLength(1);
    const token = readFileSync(tokenFiles[0], 'utf8').trim();
    const [a, b] = shops.map(({ url }) => fixturesOf(url, token));

    const list = await ok(a.guest.get('/products'));
    expect(list.total).toBe(30);
    expect(await ok(b.guest.get('/products'))).toEqual(list);
    const picture = (api) => ok(api.guest.get(`/media/${list.items[0].imageKey}?w=96`));
    expect(await picture(b)).toEqual(await picture(a));

    const variant = await a.variant({ title: 'Zeppelin' });
    await eventually(() => pricesAt(b, 'zeppelin')).toEqual([1000]);
    await b.promotion({ discountPercent: 10, variantIds: [variant.id] });
    await eventually(() => pricesAt(a, 'zeppelin')).toEqual([900]);

    const anna = await a.shopper();
    const annaAtB = clientOf(shops[1].url, anna.sessionToken);
    const { qr, cardNumber } = await ok(annaAtB.get('/bonus'));
    const till = await ok(
      b.admin.post('/admin/tills', { storeId: (await b.store()).id, name: 'Till' })
    );
    expect(await ok(clientOf(shops[0].url, till.token).post('/till/verify', { qr }))).toMatchObject(
      { cardNumber }
    );

    const renewed = await ok(b.guest.post('/auth/refresh', { refreshToken: anna.refreshToken }));
    await ok(clientOf(shops[0].url, renewed.sessionToken).get('/me'));
    expect((await annaAtB.get('/me')).status).toBe(401);
  });

  test('two processes that both find an overdue order cancel it once', async () => {
    const DATABASE_URL = await emptyPostgres();
    const place = workplace({ DATABASE_URL, ADMIN_TOKEN });
    const first = await place.start(EMPTY_DEMO);
    const api = fixturesOf(first.url, ADMIN_TOKEN);
    const [variant, store] = [await api.variant(), await api.store()];
    await api.stock(variant.id, 50, store.id);
    const anna = await api.shopper();
    for (let i = 0; i < 20; i++) {
      const order = await ok(
        anna.order([{ variantId: variant.id, qty: 1 }], {
          deliveryMethod: 'store',
          storeId: store.id,
        })
      );
      await api.move(order.id, 'confirmed', 'assembling', 'readyForPickup');
    }
    await first.stop();
    await onServer(DATABASE_URL, `update orders set collect_by = now() - interval '1 day'`);

    const [shop] = await Promise.all([place.start(EMPTY_DEMO), place.start(EMPTY_DEMO)]);
    const { items } = await ok(clientOf(shop.url, anna.sessionToken).get('/orders'));
    const cancellations = items.map(
      (order) => order.statusHistory.filter(({ status }) => status === 'cancelled').length
    );
    expect(cancellations).toEqual(Array(20).fill(1));
    expect(await place.run(['check'])).toMatchObject({ code: 0 });
  });

  test('an outage answers 503, and the shop then catches up with no restart', async () => {
    const DATABASE_URL = await emptyPostgres();
    const relay = await relayTo(DATABASE_URL);
    const place = workplace({ ADMIN_TOKEN });
    const [near, far] = [
      fixturesOf((await place.start(EMPTY_DEMO, { DATABASE_URL })).url, ADMIN_TOKEN),
      fixturesOf((await place.start(EMPTY_DEMO, { DATABASE_URL: relay.url })).url, ADMIN_TOKEN),
    ];
    const variant = await far.variant({ title: 'Zeppelin' });
    const anna = await far.shopper();
    const order = (expectedTotal) =>
      anna.order([{ variantId: variant.id, qty: 1 }], { key: 'one', expectedTotal });

    relay.cut();
    for (const reply of [await order(1299), await far.guest.get('/health')]) {
      expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      expect(reply.headers.get('retry-after')).toBe('2');
    }
    await ok(near.admin.patch(`/admin/variants/${variant.id}`, { price: 500 }));
    expect(await pricesAt(far, 'zeppelin')).toEqual([1000]);

    await relay.mend();
    await eventually(() => pricesAt(far, 'zeppelin')).toEqual([500]);
    expect(await order(799)).toMatchObject({ status: 200 });
    expect((await far.guest.get('/health')).status).toBe(200);
  });

  test('a connection that is lost, or a statement gone stale, is a 503 and is then replaced', async () => {
    const url = await emptyPostgres();
    const { db, close } = openPostgres(url, { poolSize: 1 });
    onTestFinished(close);
    await sql`create table notes (id int)`.execute(db);

    const interrupted = db.transaction().execute(async (tx) => {
      const { rows } =
        await sql`insert into notes values (1) returning pg_backend_pid() as pid`.execute(tx);
      await onServer(url, `select pg_terminate_backend(${rows[0].pid}, 10000)`);
    });
    await expect(interrupted).rejects.toMatchObject({ status: 503 });

    const read = () => db.selectFrom('notes').selectAll().where('id', '=', 1).execute();
    for (let i = 0; i < 3; i++) expect(await read()).toEqual([]);
    await onServer(url, 'alter table notes add text text');
    await expect(read()).rejects.toMatchObject({ status: 503 });
    expect(await read()).toEqual([]);
  });
});
