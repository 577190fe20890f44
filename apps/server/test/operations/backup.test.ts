import { sql } from 'kysely';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { openEmbedded } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';
import { clientOf, ok } from '../support/client';
import { fixturesOf } from '../support/fixtures';
import { ADMIN_TOKEN } from '../support/testShop';
import { emptyPostgres, POSTGRES, workplace } from './support';

// Each test makes a database or two and starts a dozen processes.
vi.setConfig({ testTimeout: 300_000 });

const DEMO = ['demo', '--products', '30'];
const AWKWARD = 'Кукла "Маша", (1\\2)\u2028{NULL} 🧸';

/** A seeded demo, running, with an order whose text is hard to quote. */
async function tradingShop(place) {
  const shop = await place.start(DEMO);
  const api = fixturesOf(shop.url, ADMIN_TOKEN);
  const lines = [{ variantId: (await api.variant({ title: AWKWARD })).id, qty: 2 }];
  const anna = await api.shopper();
  return { shop, lines, anna, order: await ok(anna.order(lines)) };
}

/** A digest of every table, and every rule of the schema, read with no help from the backup code. */
async function contentsOf(opening) {
  const { db, close } = await opening;
  const read = async (query) => (await query.execute(db)).rows;
  await read(sql`set time zone 'UTC'`);
  const contents = {};
  const tables = await read(
    sql`select tablename from pg_tables where schemaname = 'public' and tablename !~ '^(kysely_|catalogue_(changes|pruning))'`
  );
  for (const { tablename } of tables) {
    const rows = await read(sql`select md5(to_jsonb(t.*)::text) from ${sql.id(tablename)} t`);
    contents[tablename] = rows.map(({ md5 }) => md5).sort();
  }
  contents.triggers = await read(
    sql`select tgname, tgrelid::regclass::text, tgenabled from pg_trigger where not tgisinternal order by 1, tgrelid::regclass::text collate "C"`
  );
  contents.keys = await read(sql`select conname from pg_constraint where contype = 'f' order by 1`);
  contents.sequences = await read(
    sql`select sequencename, last_value from pg_sequences order by 1`
  );
  await close();
  return contents;
}

/** The old session still works, the order is there, and numbers and triggers carry on. */
async function expectToTradeOn(shop, { anna, order, lines }) {
  expect(await ok(clientOf(shop.url, anna.sessionToken).get(`/orders/${order.id}`))).toEqual(order);
  const api = fixturesOf(shop.url, ADMIN_TOKEN);
  const next = await ok((await api.shopper()).order(lines));
  expect(Number(next.number)).toBeGreaterThan(Number(order.number));
  await api.move(next.id, 'confirmed', 'assembling', 'shipped', 'delivered');
  const added = await api.variant({ title: 'Zeppelin' });
  expect((await ok(api.guest.get('/products?q=zeppelin'))).items).toContainEqual(
    expect.objectContaining({ id: added.productId })
  );
}

test('a backup of a running shop restores to the same shop, and a bad one to nothing', async () => {
  const place = workplace({ ADMIN_TOKEN });
  const before = await tradingShop(place);
  expect(await place.run(['backup', 'shop.gz'])).toMatchObject({ code: 0 });
  await before.shop.stop();
  expect((await place.run(['backup', 'shop.gz'])).output).toContain('already exists');
  expect((await place.run(['restore', 'shop.gz', '--data', '.data/demo'])).output).toContain(
    'already holds a shop'
  );

  const bytes = readFileSync(place.path('shop.gz'));
  const text = gunzipSync(bytes).toString();
  for (const bad of [
    bytes.subarray(0, -9),
    gzipSync(text.replace('{"kind":"end"}\n', '')),
    'hello',
    '',
  ]) {
    writeFileSync(place.path('bad.gz'), bad);
    expect(await place.run(['restore', 'bad.gz', '--data', 'copy'])).toEqual({
      code: 1,
      output: expect.stringContaining('damaged or cut short'),
    });
    expect(existsSync(place.path('copy'))).toBe(false);
  }
  writeFileSync(place.path('bad.gz'), gzipSync(text.replace('"version":"', '"version":"9')));
  expect((await place.run(['restore', 'bad.gz', '--data', 'copy'])).output).toContain(
    'newer kids-store'
  );

  expect(await place.run(['restore', 'shop.gz', '--data', 'copy'])).toMatchObject({ code: 0 });
  expect(await contentsOf(openEmbedded(place.path('copy')))).toEqual(
    await contentsOf(openEmbedded(place.path('.data/demo')))
  );
  await expectToTradeOn(await place.start([...DEMO, '--data', 'copy']), before);
  expect(await place.run(['check', '--data', 'copy'])).toMatchObject({ code: 0 });
});

test.skipIf(!POSTGRES)('a shop moves to PostgreSQL with nothing lost', async () => {
  const place = workplace({ ADMIN_TOKEN });
  const DATABASE_URL = await emptyPostgres();
  const move = () => place.run(['move', '--data', '.data/demo'], { DATABASE_URL });
  const before = await tradingShop(place);
  expect((await move()).output).toContain('in use by another process');
  await before.shop.stop();

  expect(await move()).toMatchObject({ code: 0 });
  expect(await contentsOf(openPostgres(DATABASE_URL))).toEqual(
    await contentsOf(openEmbedded(place.path('.data/demo')))
  );
  expect((await place.run([...DEMO, '--port', '0'])).output).toContain('has moved to PostgreSQL');
  await expectToTradeOn(await place.start(DEMO, { DATABASE_URL }), before);
  expect(await place.run(['check'], { DATABASE_URL })).toMatchObject({ code: 0 });

  expect(await place.run(['backup', 'shop.gz'], { DATABASE_URL })).toMatchObject({ code: 0 });
  const second = { DATABASE_URL: await emptyPostgres() };
  expect(await place.run(['restore', 'shop.gz'], second)).toMatchObject({ code: 0 });
  await expectToTradeOn(await place.start(DEMO, second), before);
});

test('check names a figure that does not add up, and makes no shop where there is none', async () => {
  const place = workplace({ ADMIN_TOKEN });
  expect(await place.run(['check'])).toEqual({
    code: 1,
    output: expect.stringContaining('There is no shop'),
  });
  expect(existsSync(place.path('.data'))).toBe(false);

  const { shop, lines } = await tradingShop(place);
  await shop.stop();
  const { db, close } = await openEmbedded(place.path('.data/demo'));
  await db
    .updateTable('stockLevels')
    .set({ reserved: 5 })
    .where('variantId', '=', lines[0].variantId)
    .execute();
  await close();
  expect(await place.run(['check'])).toEqual({
    code: 1,
    output: expect.stringContaining('reserved at Warehouse: 5, but the records add up to 2'),
  });
});
