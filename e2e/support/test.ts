import { test as base, expect } from '@playwright/test';
import { WEB_FOLDER } from '../../apps/server/src/paths';
import { startShop } from '../../apps/server/test/support/testShop';

export { expect };

export const test = base.extend({
  /** The real server with the web build, over an empty database, on a clock that runs. */
  shop: async ({}, use) => {
    const shop = await startShop({ now: null, webFolder: WEB_FOLDER });
    await use(shop);
    await shop.close();
  },

  baseURL: ({ shop }, use) => use(`${shop.url}/app/`),

  /** An API client of the shopper whom the app's stand-in sign-in signs in. */
  shopper: async ({ shop }, use) => use(await shop.shopper('')),

  page: async ({ page }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(page);
    await page.close();
    expect(crashes).toEqual([]);
  },
});
