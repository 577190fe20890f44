import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openEmbedded } from '../apps/server/src/db/embedded';
import { migrate } from '../apps/server/src/db/migrate';
import { reconcile } from '../apps/server/src/orders/reconcile';
import { WEB_FOLDER } from '../apps/server/src/paths';
import { clientOf, ok } from '../apps/server/test/support/client';
import { runCommand } from '../apps/server/test/support/commands';
import { startShop } from '../apps/server/test/support/testShop';
import { ROOT } from '../scripts/lib/run.js';
import { banner, cardCode, cutOff, reconnect } from './support/account';
import { text } from './support/app';
import { field, group } from './support/ordering';

const RELEASES = join(ROOT, 'e2e/releases');

const UNPACK = {
  'data folder': (release, folder) =>
    execFileSync('tar', ['-xzf', join(release, 'data.tar.gz'), '-C', folder]),
  async backup(release, folder) {
    const restore = ['restore', join(release, 'backup.gz'), '--data', folder];
    expect(await runCommand(restore, { cwd: folder })).toMatchObject({ code: 0 });
  },
};

for (const version of readdirSync(RELEASES)) {
  const release = join(RELEASES, version);
  const read = (name) => JSON.parse(readFileSync(join(release, name), 'utf8'));

  for (const [kind, unpack] of Object.entries(UNPACK)) {
    test(`the ${kind} and the phone storage of ${version} open whole`, async ({ page }) => {
      const { now, replies, tillToken, qr, cart, street } = read('expected.json');
      const folder = test.info().outputPath('data');
      mkdirSync(folder, { recursive: true });
      await unpack(release, folder);
      const database = await openEmbedded(folder);
      await migrate(database.db);
      const shop = await startShop({ database, now, webFolder: WEB_FOLDER });
      try {
        expect(await reconcile(database.db)).toEqual([]);
        const shopper = await shop.shopper('');
        for (const [path, reply] of Object.entries(replies)) {
          expect(await ok(shopper.get(path))).toMatchObject(reply);
        }
        const { balance } = await ok(clientOf(shop.url, tillToken).post('/till/verify', { qr }));

        await page.goto(`${shop.url}/health`);
        await page.evaluate(
          (stored) => void Object.assign(localStorage, stored),
          read('phone.json')
        );
        await cutOff(page);
        await page.goto(`${shop.url}/app/bonus`);
        await expect(cardCode(page)).toBeVisible();
        await expect(text(page, `${balance} points`)).toBeVisible();
        await page.goto(`${shop.url}/app/cart`);
        await expect(banner(page)).toBeVisible();
        for (const title of cart) await expect(group(page, title)).toBeVisible();

        await reconnect(page);
        await page.goto(`${shop.url}/app/checkout`);
        await expect(text(page, street)).toBeVisible();
        await expect(field(page, 'Contact phone')).toHaveValue(/765-43-21/);
      } finally {
        await page.close();
        await shop.close();
        await database.close();
      }
    });
  }
}
