import { openTab } from './support/app';
import { expect, test } from './support/test';

test('the root leads to the app, and a tab has an address that opens it again', async ({
  page,
  shop,
}) => {
  await page.goto(shop.url);
  await openTab(page, 'Cart');
  await expect(page).toHaveURL(`${shop.url}/app/cart`);
  await page.reload();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Cart');
});

test('in a desktop window the app is a column of phone width', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('');
  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 425, width: 430 });
});
