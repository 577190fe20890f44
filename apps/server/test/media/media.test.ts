import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';

let shop;
beforeAll(async () => void (shop = await startShop()));
afterAll(() => shop.close());

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const upload = (bytes) => shop.admin.post('/admin/media', bytes);
const served = async (path) => sharp(await ok(shop.guest.get(`/media/${path}`))).metadata();

test('a picture is stored once, and served as immutable WebP that is never enlarged', async () => {
  const bytes = await picture(800, 400).png().toBuffer();
  const { key } = await ok(upload(bytes));
  expect(await ok(upload(bytes))).toEqual({ key });
  expect(await served(`${key}?w=192`)).toMatchObject({ format: 'webp', width: 192, height: 96 });
  expect(await served(`${key}?w=1152`)).toMatchObject({ width: 800 });
  expect(await served(key)).toMatchObject({ format: 'webp', width: 800 });
  const { headers } = await shop.guest.get(`/media/${key}`);
  expect(headers.get('content-type')).toBe('image/webp');
  expect(headers.get('cache-control')).toContain('immutable');
});

test("a phone's sideways photo is turned upright, and loses its metadata", async () => {
  const photo = await picture(200, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height, exif } = await served((await ok(upload(photo))).key);
  expect({ width, height, exif }).toEqual({ width: 100, height: 200, exif: undefined });
});

test('what is not a whole raster picture within the limits is refused', async () => {
  const jpeg = await picture(900, 900).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [
    Buffer.of(),
    Buffer.from('text'),
    Buffer.from(svg),
    jpeg.subarray(0, 2000),
  ]) {
    expect((await upload(bytes)).body.fields.body).toContain('JPEG, PNG');
  }
  const huge = await picture(7100, 7100).jpeg().toBuffer();
  expect((await upload(huge)).body.fields.body).toContain('50 megapixels');
  expect((await shop.guest.post('/admin/media', jpeg)).status).toBe(401);
});

test('an unknown key is a 404 that is not cached, and an odd width is refused', async () => {
  const { status, headers } = await shop.guest.get('/media/nothing');
  expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  expect((await shop.guest.get('/media/nothing?w=100')).body.fields).toHaveProperty('w');
});
