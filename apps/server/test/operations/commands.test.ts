import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { expect, test } from 'vitest';
import manifest from '../../../../package.json';
import { bannerOf } from '../../src/cli/banner';
import { openEmbedded } from '../../src/db/embedded';
import { readSettings } from '../../src/settings';
import { hashToken } from '../../src/tokens';
import { clientOf, ok } from '../support/client';
import { spawnCommand } from '../support/commands';
import { fixturesOf } from '../support/fixtures';
import { EMPTY_DEMO, workplace } from './support';

const refused = (message) => ({ code: 1, output: expect.stringMatching(message) });

test('--version is the package version', async () => {
  expect(await workplace().run(['--version'])).toEqual({
    code: 0,
    output: `${manifest.version}\n`,
  });
});

test.each([
  ['DATABASE_URL', 'mysql://shop:hunter2@127.0.0.1/shop'],
  ['DATABASE_POOL_SIZE', 'many'],
  ['ADMIN_TOKEN', 'hunter2 and more'],
  ['GOOGLE_CLIENT_IDS', '["hunter2"]'],
  ['SHOP_TIME_ZONE', 'Moscow'],
  ['DEFAULT_BONUS_RATE', '3'],
  ['TRUSTED_PROXIES', 'true'],
  ['CORS_ORIGINS', '*'],
  ['RATE_LIMIT', '0'],
])('a wrong %s stops serve with one line that names it', async (name, value) => {
  const place = workplace({ [name]: value });
  const result = await place.run(['serve', '--port', '0']);
  expect(result).toEqual(refused(new RegExp(`^${name}: Must .*\n$`)));
  expect(result.output).not.toContain('hunter2');
  expect(existsSync(place.path('.data'))).toBe(false);
});

test('a busy port, and a PostgreSQL that does not answer, get a plain message', async () => {
  const other = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(other, 'listening');
  const { port } = other.address();
  const place = workplace();
  expect(await place.run(['demo', '--port', `${port}`])).toEqual(
    refused(`^Port ${port} is already in use.*\n$`)
  );
  expect(existsSync(place.path('.data'))).toBe(false);

  const DATABASE_URL = `postgres://shop:hunter2@127.0.0.1:${port}/shop`;
  const result = await place.run(['serve', '--port', '0'], { DATABASE_URL });
  expect(result).toEqual(refused(/^DATABASE_URL: Cannot connect.*\n$/));
  expect(result.output).not.toContain('hunter2');
  other.close();
});

test('a demo beyond loopback says that its sign-in is open', () => {
  const banner = (mode, host) =>
    bannerOf(readSettings(mode, {}), { host, port: 3000, hasApp: true, tokenPlace: 'here' });
  expect(banner('demo', '0.0.0.0')).toContain('stand-in sign-in is open');
  expect(banner('demo', '192.168.1.5')).toContain('http://192.168.1.5:3000/app/');
  expect(banner('demo', '127.0.0.1')).not.toContain('stand-in');
  expect(banner('serve', '0.0.0.0')).not.toContain('stand-in');
});

test('serve has no stand-in, data or known secret, and keeps its database from demo', async () => {
  const place = workplace();
  const shop = await place.start(['serve']);
  const tokenFile = place.path('.data/shop/admin-token');
  const token = readFileSync(tokenFile, 'utf8').trim();
  const guest = clientOf(shop.url);
  expect(shop.output()).toContain('GOOGLE_CLIENT_IDS is not set');
  expect((await guest.post('/auth/google', { idToken: 'user:anna' })).status).toBeGreaterThan(399);
  expect(await ok(guest.get('/stores'))).toEqual({ items: [] });
  expect((await clientOf(shop.url, token).get('/admin/orders')).status).toBe(200);
  expect(statSync(tokenFile).mode & 0o077).toBe(0);
  const { code, output } = await shop.stop();
  expect(code).toBe(0);
  expect(output).toContain('.data/shop/admin-token');
  expect(output).not.toContain(token);

  expect(await place.run(['demo', '--port', '0', '--data', '.data/shop'])).toEqual(
    refused(/holds a real shop/)
  );

  const { db, close } = await openEmbedded(place.path('.data/shop'));
  const facts = JSON.stringify(await db.selectFrom('shopFacts').selectAll().execute());
  await db.insertInto('kyselyMigration').values({ name: '999-later', timestamp: '2099' }).execute();
  await close();
  expect(facts).toContain(hashToken(token));
  expect(facts).not.toContain(token);
  expect(await place.run(['serve', '--port', '0'])).toEqual(
    refused(/^This database comes from a newer kids-store.*\n$/)
  );
});

test('the embedded database has one process, and outlives kill -9 at any time', async () => {
  const place = workplace();
  const first = spawnCommand([...EMPTY_DEMO, '--port', '0'], place);
  const creating = () => existsSync(place.path('.data/demo/database.unfinished/PG_VERSION'));
  await expect.poll(creating, { interval: 5, timeout: 100_000 }).toBe(true);
  await first.stop('SIGKILL');

  const shop = await place.start(EMPTY_DEMO);
  const token = readFileSync(place.path('.data/demo/admin-token'), 'utf8').trim();
  const store = await fixturesOf(shop.url, token).store();
  expect(await place.run([...EMPTY_DEMO, '--port', '0'])).toEqual(
    refused(/in use by another process/)
  );
  await shop.stop('SIGKILL');

  const again = await place.start(EMPTY_DEMO);
  expect((await ok(clientOf(again.url).get('/stores'))).items).toMatchObject([{ id: store.id }]);
  expect((await clientOf(again.url, token).get('/admin/orders')).status).toBe(200);
  await again.stop();
  expect(await place.run(['serve', '--port', '0', '--data', '.data/demo'])).toEqual(
    refused(/holds the demo shop/)
  );

  rmSync(place.path('.data/demo/admin-token'));
  const renewed = await place.start(EMPTY_DEMO);
  expect((await clientOf(renewed.url, token).get('/admin/orders')).status).toBe(401);
  expect((await place.run(['check'])).code).toBe(0);
});

test('a stop signal lets a request in flight finish', async () => {
  const shop = await workplace().start(EMPTY_DEMO);
  const spare = connect(new URL(shop.url).port, '127.0.0.1').resume();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${shop.url}/auth/google`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = shop.stop('SIGTERM');
  await once(spare, 'close');
  const [response] = await once(slow.end('{"idToken":"user:anna"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);
});
