import jsQR from 'jsqr';
import sharp from 'sharp';
import { clientOf, ok } from '../apps/server/test/support/client';
import { cardCode, cutOff } from './support/account';
import { button, googleButton, openTab, signIn, text } from './support/app';
import { expect, test } from './support/test';

/** Reads the code from a picture of the whole screen, as a scanner that cannot invert would. */
async function scan(page) {
  await expect(cardCode(page)).toBeVisible();
  const picture = sharp(await page.screenshot()).ensureAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data);
  return jsQR(pixels, info.width, info.height, { inversionAttempts: 'dontInvert' })?.data;
}

async function openTill(shop) {
  const { id: storeId } = await shop.store({ name: 'Central store' });
  const { token } = await ok(shop.admin.post('/admin/tills', { storeId, name: 'Till 1' }));
  return clientOf(shop.url, token);
}

for (const colorScheme of ['light', 'dark']) {
  test(`the till accepts the code read from a ${colorScheme} screenshot of a small phone`, async ({
    page,
    shop,
    shopper,
  }) => {
    await shop.givePoints(shopper.user.id, 700);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 568 });
    await signIn(page, 'bonus');
    const till = await openTill(shop);
    const card = await ok(till.post('/till/verify', { qr: await scan(page) }));
    expect(card.balance).toBe(700);
    const shown = await text(page, /^\d \d{4} \d{4} \d{4}$/).textContent();
    expect(shown.replaceAll(' ', '')).toBe(card.cardNumber);
  });
}

test('a sale at the till changes the open card, and the code stays still until refreshed', async ({
  page,
  shop,
  shopper,
}) => {
  await shop.givePoints(shopper.user.id, 700);
  const { sku } = await shop.variant();
  const till = await openTill(shop);
  await signIn(page, 'bonus');
  await page.waitForResponse('**/bonus');
  await page.waitForResponse('**/bonus');
  const qr = await scan(page);

  shop.clock.advance(60_000);
  const sale = { receiptId: 'r1', qr, lines: [{ sku, price: 2000, qty: 1 }], bonusSpent: 60 };
  await ok(till.post('/till/sales', sale));
  await expect(text(page, '680 points')).toBeVisible();
  expect(await scan(page)).toBe(qr);

  await button(page, 'Refresh the code').click();
  await expect.poll(() => scan(page)).not.toBe(qr);

  await button(page, 'Bonus history').click();
  await expect(text(page, '−60')).toBeVisible();
  await expect(text(page, '+40')).toBeVisible();
  await expect(text(page, 'Central store')).toHaveCount(2);
});

test('check 9: in airplane mode the card shows its code and the balance as of a time', async ({
  page,
  context,
  shop,
  shopper,
}) => {
  await shop.givePoints(shopper.user.id, 700);
  await signIn(page, 'bonus');
  await expect(text(page, '700 points')).toBeVisible();
  await openTab(page, 'Home');
  await context.setOffline(true);
  await openTab(page, 'Bonus card');

  await expect(text(page, /balance as of \d+ \w+.* \d\d:\d\d/)).toBeVisible();
  await expect(text(page, '700 points')).toBeVisible();
  const till = await openTill(shop);
  await ok(till.post('/till/verify', { qr: await scan(page) }));

  await context.setOffline(false);
  await expect(text(page, /balance as of/)).toBeHidden();
});

test('from a cold start offline, a card never opened shows, and warns once it has expired', async ({
  page,
  shop,
  shopper,
}) => {
  await shop.givePoints(shopper.user.id, 700);
  await signIn(page, 'account');
  await expect(text(page, '700 points')).toBeVisible();
  await cutOff(page);
  await page.goto('bonus');
  await expect(text(page, /balance as of/)).toBeVisible();
  await expect(text(page, /Code valid until/)).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 25 * 3_600_000);
  await page.reload();
  await expect(text(page, /This code expired/)).toBeVisible();
  await expect(cardCode(page)).toBeVisible();
});

test('a guest sees what the card gives, signs in, and is back on the card', async ({ page }) => {
  await page.goto('bonus');
  await expect(text(page, /Pay up to 30% with points/)).toBeVisible();
  await button(page, 'Sign in').click();
  await googleButton(page).click();
  await expect(cardCode(page)).toBeVisible();
  await expect(page).toHaveURL(/\/app\/bonus$/);
});

test('the history goes on past its first page', async ({ page, shop, shopper }) => {
  for (let points = 1; points <= 45; points++) await shop.givePoints(shopper.user.id, points);
  await signIn(page, 'bonus/history');
  await text(page, '+45').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, /^\+1$/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('check 8: delivery brings a notification, and the points appear in Bonus history', async ({
  page,
  shop,
  shopper,
}) => {
  const variant = await shop.variant({ price: 2000 });
  const order = await ok(shopper.order([{ variantId: variant.id, qty: 1 }]));
  await shop.move(order.id, 'confirmed', 'assembling', 'shipped');
  await signIn(page);
  await expect(text(page, order.number)).toBeVisible();

  await shop.move(order.id, 'delivered');
  const notice = page.getByRole('alert').filter({ hasText: `Order ${order.number} is delivered` });
  await expect(notice).toContainText('You earned 100 points', { timeout: 30_000 });
  await button(notice, 'Open').click();
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}$`));

  await page.goto('bonus/history');
  const entry = page.getByRole('link', { name: `Earned Order ${order.number}` });
  await expect(entry).toContainText('+100');
  await entry.click();
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}$`));
});
