import { sql } from 'kysely';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { clientOf, ok } from '../support/client';
import { freshDatabase } from '../support/databases';
import { PHONE } from '../support/fixtures';
import { ADMIN_TOKEN, startShop } from '../support/testShop';

const SCRIPT = '/_expo/index-0123456789abcdef0123456789abcdef.js';
const webFolder = mkdtempSync(join(tmpdir(), 'kids-store-test-'));
const shops = [];
const log = [];
let database, shop;

async function start(options) {
  shops.push(await startShop({ database, ...options }));
  return shops.at(-1);
}

beforeAll(async () => {
  mkdirSync(join(webFolder, '_expo'));
  writeFileSync(join(webFolder, 'index.html'), '<p>The app</p>');
  writeFileSync(join(webFolder, SCRIPT), 'start()');
  writeFileSync(join(webFolder, `${SCRIPT}.br`), brotliCompressSync('start()'));
  writeFileSync(join(webFolder, `${SCRIPT}.gz`), gzipSync('start()'));
  database = await freshDatabase();
  shop = await start({
    webFolder,
    logger: { level: 'info', stream: { write: (line) => log.push(line) } },
  });
});

afterAll(async () => {
  for (const one of shops) await one.close();
  await database.close();
  rmSync(webFolder, { recursive: true });
});

const post = (body, type = 'application/json') => ({
  method: 'POST',
  headers: { 'content-type': type },
  body,
});

test.each([
  ['malformed JSON', '/quote', post('{"lines":'), 400, 'bad_input'],
  ['a poisoned prototype', '/quote', post('{"lines":[],"__proto__":{}}'), 400, 'bad_input'],
  [
    'deep nesting',
    '/quote',
    post(`{"lines":[],"x":${'['.repeat(1e5)}${']'.repeat(1e5)}}`),
    400,
    'bad_input',
  ],
  ['a missing body', '/quote', post(''), 400, 'bad_input'],
  ['a huge body', '/quote', post(`"${'x'.repeat(2 ** 20)}"`), 413, 'too_large'],
  [
    'a form',
    '/quote',
    post('lines=1', 'application/x-www-form-urlencoded'),
    415,
    'unsupported_type',
  ],
  ['a malformed address', '/orders/%E0%A4%A', {}, 400, 'bad_input'],
  ['a long part of a path', `/orders/${'x'.repeat(3000)}`, {}, 414, 'too_large'],
  ['a huge address', `/stores?x=${'x'.repeat(40_000)}`, {}, 431, 'too_large'],
  ['an unknown route', '/nothing', {}, 404, 'not_found'],
  ['an unknown page of the docs', '/docs/nothing', {}, 404, 'not_found'],
  ['a missing file of the app', '/app/_expo/gone.js', {}, 404, 'not_found'],
])('%s gets a code and a message', async (_, path, request, status, code) => {
  const response = await fetch(shop.url + path, request);
  expect([response.status, await response.json()]).toMatchObject([
    status,
    { code, message: expect.any(String) },
  ]);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a POST with no body may be typed %s',
  async (type) => {
    const anna = await shop.shopper();
    const order = await ok(anna.order([{ variantId: (await shop.variant()).id, qty: 1 }]));
    const reply = await anna.post(`/orders/${order.id}/cancel`, undefined, {
      'content-type': type,
    });
    expect(reply.body.status).toBe('cancelled');
  }
);

describe('the web build', () => {
  test.each(['/', '/app', '/app/', '/app/index.html', '/app/orders/7?from=1.5'])(
    '%s is the page, never cached',
    async (path) => {
      const { status, headers, body } = await shop.guest.get(path);
      expect([status, `${body}`, headers.get('cache-control')]).toEqual([
        200,
        '<p>The app</p>',
        'no-cache',
      ]);
      expect(headers.get('content-security-policy')).toMatch(/^default-src 'self'/);
    }
  );

  test.each(['br', 'gzip', null])('a hashed file is immutable, encoded as %s', async (encoding) => {
    const { headers, body } = await shop.guest.get(`/app${SCRIPT}`, undefined, {
      'accept-encoding': encoding ?? 'identity',
    });
    expect([`${body}`, headers.get('content-encoding')]).toEqual(['start()', encoding]);
    expect(headers.get('content-type')).toContain('javascript');
    expect(headers.get('cache-control')).toContain('immutable');
  });
});

test('/docs loads only its own assets', async () => {
  const page = `${await ok(shop.guest.get('/docs'))}`;
  const assets = [...page.matchAll(/(?:src|href)="(.*?)"/g)].map(([, path]) => path);
  expect(assets.length).toBeGreaterThan(2);
  for (const path of assets)
    expect([path, (await shop.guest.get(path)).status]).toEqual([
      expect.stringMatching(/^\/docs\//),
      200,
    ]);
});

test('the log has a line for each request id, and no token, query or personal data', async () => {
  const anna = await shop.shopper('Аннушка');
  const { headers } = await anna.get('/products?q=secret-wish');
  await anna.get('/nothing/secret-wish');
  await shop.admin.get('/admin/orders');
  await sql`alter table users add constraint fails check (phone is null) not valid`.execute(
    shop.db
  );
  expect((await anna.patch('/me', { phone: PHONE })).body).toEqual({
    code: 'internal',
    message: expect.any(String),
  });
  await sql`alter table users drop constraint fails`.execute(shop.db);

  const lines = log.map((line) => JSON.parse(line));
  expect(lines.filter(({ reqId }) => reqId === headers.get('x-request-id'))).toMatchObject([
    { req: { method: 'GET', route: '/products' }, status: 200 },
  ]);
  expect(lines.find(({ err }) => err?.code === '23514').err).toMatchObject({ constraint: 'fails' });
  for (const secret of [anna.sessionToken, ADMIN_TOKEN, 'secret-wish', 'Аннушка', PHONE.slice(2)]) {
    expect(log.join()).not.toContain(secret);
  }
});

describe('rates and proxies', () => {
  const env = { RATE_LIMIT: '3' };
  async function statuses({ url }, count, from, path = '/shop') {
    const replies = [];
    for (let i = 0; i < count; i++)
      replies.push(await clientOf(url).get(path, undefined, { 'x-forwarded-for': from(i) }));
    for (const { status, headers } of replies)
      expect(headers.has('retry-after')).toBe(status === 429);
    return replies.map(({ status }) => status);
  }

  test('a forwarded address counts only from a trusted proxy', async () => {
    const each = (i) => `203.0.113.${i}`;
    const direct = await start({ mode: 'serve', env });
    expect(await statuses(direct, 4, each)).toEqual([200, 200, 200, 429]);
    expect(await statuses(direct, 1, each, '/health')).toEqual([200]);

    const proxied = await start({ mode: 'serve', env: { ...env, TRUSTED_PROXIES: 'loopback' } });
    expect(await statuses(proxied, 4, each)).toEqual([200, 200, 200, 200]);
    expect(await statuses(proxied, 4, (i) => `${each(i)}, 198.51.100.1`)).toEqual([
      200, 200, 200, 429,
    ]);
    const { headers } = await proxied.guest.get('/health', undefined, {
      'x-forwarded-proto': 'https',
    });
    expect(headers.get('strict-transport-security')).toContain('max-age');
  });

  test('sign-in has a narrower limit', async () => {
    const { guest } = await start({ mode: 'serve', env: { RATE_LIMIT: '100' } });
    const signIn = async () => (await guest.post('/auth/google', {})).status;
    expect([await signIn(), await signIn(), (await guest.get('/shop')).status]).toEqual([
      400, 429, 200,
    ]);
  });

  test('the demo limits everyone but loopback', async () => {
    const demo = await start({ env: { ...env, TRUSTED_PROXIES: 'loopback' } });
    expect(await statuses(demo, 4, () => '127.0.0.1')).toEqual([200, 200, 200, 200]);
    expect(await statuses(demo, 4, () => '192.168.1.5')).toEqual([200, 200, 200, 429]);
  });
});

test('CORS admits the named origins, and in the demo this computer too', async () => {
  const admits = async ({ guest }, origin) =>
    (await guest.get('/shop', undefined, { origin })).headers.has('access-control-allow-origin');
  const real = await start({ mode: 'serve', env: { CORS_ORIGINS: 'https://shop.example' } });
  expect(await admits(real, 'https://shop.example')).toBe(true);
  expect(await admits(real, 'http://localhost:8081')).toBe(false);
  expect(await admits(shop, 'http://localhost:8081')).toBe(true);
  expect(await admits(shop, 'http://localhost.example')).toBe(false);
});
