import { ok } from '../apps/server/test/support/client';
import { button, googleButton, signIn, text } from './support/app';
import { card, expectCards, heart, openCard } from './support/cards';
import { expect, test } from './support/test';

const EMPTY = 'Tap the heart on any product';

const expectSaved = (shopper, titles) =>
  expect
    .poll(async () => (await ok(shopper.get('/favourites'))).items.map(({ title }) => title))
    .toEqual(titles);

test.beforeEach(async ({ shop }) => {
  await shop.product({ title: 'Bear' });
});

test('check 10: a heart survives a restart, and taking it off brings the empty state back', async ({
  page,
  shopper,
}) => {
  await signIn(page, 'favourites');
  await expect(text(page, EMPTY)).toBeVisible();
  await page.goto('products');
  await heart(card(page, 'Bear')).click();
  await expectSaved(shopper, ['Bear']);

  await page.goto('');
  await button(page, 'Favourites').click();
  await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible();
  await expectCards(page, ['Bear']);
  await expect(heart(page)).toBeChecked();
  await heart(page).click();
  await expect(text(page, EMPTY)).toBeVisible();
  await expectSaved(shopper, []);
});

test('a guest who taps a heart signs in, comes back and finds it applied', async ({
  page,
  shopper,
}) => {
  await page.goto('products');
  await openCard(page, 'Bear');
  await expect(button(page, 'Add to cart')).toBeVisible();
  await heart(page).click();
  await googleButton(page).click();
  await expect(page.getByRole('heading', { name: 'Bear' })).toBeVisible();
  await expect(heart(page)).toBeChecked();
  await expectSaved(shopper, ['Bear']);
});

test('a heart fills before the server answers, goes back when it fails, and can be retried', async ({
  page,
  shopper,
}) => {
  await signIn(page, 'products');
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route(/favourites\/[\da-f-]{36}/, hold, { times: 1 });
  await heart(page).click();
  await expect(heart(page)).toBeChecked();
  await (await held).fulfill({ status: 503 });
  await expect(heart(page)).not.toBeChecked();
  await button(page, 'Retry').click();
  await expectSaved(shopper, ['Bear']);
  await expect(heart(page)).toBeChecked();
});

test('offline, a heart says "No connection" and stays as it was', async ({ page, context }) => {
  await signIn(page, 'products');
  await expect(heart(page)).toBeVisible();
  await context.setOffline(true);
  await heart(page).click();
  await expect(text(page, /^No connection$/)).toBeVisible();
  await expect(heart(page)).not.toBeChecked();
});
