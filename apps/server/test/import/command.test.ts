import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../support/client';
import { ADMIN_TOKEN, startShop } from '../support/testShop';
import { csv, storedSku } from './files';

let shop, folder;
beforeAll(async () => {
  shop = await startShop();
  folder = await mkdtemp(join(tmpdir(), 'import-'));
});
afterAll(async () => {
  await shop.close();
  await rm(folder, { recursive: true });
});

const command = (...args) =>
  promisify(execFile)('node', [resolve('bin/kids-store.js'), ...args, '--url', shop.url], {
    cwd: folder,
    env: { ...process.env, ADMIN_TOKEN },
  });

const picture = (name, width) =>
  sharp({ create: { width, height: 8, channels: 3, background: 'red' } }).toFile(
    join(folder, name)
  );

test('the command names bad rows, loads the rest with pictures by SKU, and exports', async () => {
  await writeFile(
    join(folder, 'range.csv'),
    csv('sku;title;Розница;url', 'A-1;Юла;5;x', 'B;Мяч;0;x', 'C;Кубик;0;x')
  );
  const args = ['import', 'range.csv', '--column', 'price:Розница'];
  await expect(command(...args)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('rows 3-4: price'),
  });

  await Promise.all([
    picture('A-1.png', 10),
    picture('A-1_10.JPG', 30),
    picture('A-1_2.png', 20),
    picture('Z.png', 5),
  ]);
  await writeFile(join(folder, 'A-1_3.jpg'), 'not a picture');
  const { stdout } = await command(...args, '--skip-bad', '--pictures', '.');
  for (const words of [
    '1 created',
    'Ignored columns: url',
    'Skipped rows (2)',
    'Z.png',
    'A-1_3.jpg',
  ]) {
    expect(stdout).toContain(words);
  }
  const widthOf = async (key) =>
    (await sharp(await ok(shop.guest.get(`/media/${key}`))).metadata()).width;
  expect(await Promise.all((await storedSku(shop, 'A-1')).imageKeys.map(widthOf))).toEqual([
    10, 20, 30,
  ]);

  await command('export', 'out.csv');
  expect(await readFile(join(folder, 'out.csv'), 'utf8')).toContain('A-1;Юла;5;');
});
