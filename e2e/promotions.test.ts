import { ok } from '../apps/server/test/support/client';
import { button, signIn, text } from './support/app';
import { card, expectCards, openCard } from './support/cards';
import { confirmation, fillCourierForm, openCheckout, sum } from './support/ordering';
import { expect, test } from './support/test';

const HOUR = 3_600_000;
const banner = (page, title) => page.getByRole('link', { name: title });

/** A scooter of 1,000 at −20% for the next five and a half hours. */
async function scooterSale(shop, fields = {}) {
  const scooter = await shop.variant({ title: 'Scooter', price: 1000 });
  return shop.promotion({
    title: 'Spring sale',
    discountPercent: 20,
    variantIds: [scooter.id],
    endsAt: new Date(+shop.clock.now() + 5.5 * HOUR).toISOString(),
    ...fields,
  });
}

async function sixHoursPass(page, shop) {
  shop.clock.advance(6 * HOUR);
  await page.clock.fastForward(6 * HOUR);
}

/** Holds back the replies that match until the returned function is called. */
async function holdReplies(page, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}

test('a promotion shows its terms, its hours left and its prices, and the product links back to it', async ({
  page,
  shop,
}) => {
  await scooterSale(shop, { terms: 'While stocks last' });
  await shop.product({ title: 'Helmet' });
  await page.goto('');
  await button(page, /^Sale$/).click();
  await banner(page, 'Spring sale').click();
  await expect(text(page, 'While stocks last')).toBeVisible();
  await expect(text(page, '5 hours left')).toBeVisible();
  await expectCards(page, ['Scooter']);
  await expect(card(page, 'Scooter')).toContainText(/−20%800\s₽1,000\s₽/);
  await openCard(page, 'Scooter');
  await expect(button(page, /Add to cart ?800/)).toBeVisible();
  await banner(page, 'Spring sale').click();
  await expect(text(page, 'While stocks last')).toBeVisible();
});

test.describe('on a phone in Vladivostok', () => {
  test.use({ timezoneId: 'Asia/Vladivostok' });

  test('case 8: a promotion that ends with 8 March in Moscow reads "until 8 March"', async ({
    page,
    shop,
  }) => {
    shop.clock.set('2027-03-01T09:00:00Z');
    await page.clock.install({ time: shop.clock.now() });
    await scooterSale(shop, { endsAt: '2027-03-08' });
    await page.goto('');
    await expect(banner(page, 'Spring sale')).toContainText('until 8 March');
  });
});

test('when a promotion ends under an open list, its price goes before the new one arrives', async ({
  page,
  shop,
}) => {
  await page.clock.install();
  await scooterSale(shop);
  await page.goto('products');
  await expect(card(page, 'Scooter')).toContainText('800');
  const release = await holdReplies(page, /\/products/);
  await sixHoursPass(page, shop);
  await expect(card(page, 'Scooter')).not.toContainText(/800|%/);
  release();
  await expect(card(page, 'Scooter')).toContainText('1,000');
  await expect(card(page, 'Scooter')).not.toContainText(/800|%/);
});

test('a product reopened after the end never shows the ended price', async ({ page, shop }) => {
  await page.clock.install();
  await scooterSale(shop);
  await page.goto('products');
  await openCard(page, 'Scooter');
  await expect(button(page, /Add to cart ?800/)).toBeVisible();
  await button(page, 'Back').click();
  await sixHoursPass(page, shop);
  await expect(card(page, 'Scooter')).not.toContainText('800');
  await expect(card(page, 'Scooter')).toContainText('1,000');

  const release = await holdReplies(page, /\/products\//);
  await openCard(page, 'Scooter');
  await expect(page.getByRole('heading', { name: 'Scooter' })).toBeVisible();
  await expect(text(page, /800/)).toHaveCount(0);
  release();
  await expect(button(page, /Add to cart ?1,000/)).toBeVisible();
});

test('back from the background, where timers stood still, the price is the new one', async ({
  page,
  shop,
}) => {
  await page.clock.install();
  await scooterSale(shop);
  await page.goto('products');
  await expect(card(page, 'Scooter')).toContainText('800');
  shop.clock.advance(6 * HOUR);
  await page.clock.setSystemTime(shop.clock.now());
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(card(page, 'Scooter')).not.toContainText('800');
});

test('a promotion that the shop ends early is gone on coming back to Home', async ({
  page,
  shop,
}) => {
  const { id } = await scooterSale(shop);
  await page.goto('');
  await expect(banner(page, 'Spring sale')).toBeVisible();
  await button(page, 'Search').click();
  await ok(shop.admin.post(`/admin/promotions/${id}/end`, {}));
  await button(page, 'Back').click();
  await expect(card(page, 'Scooter')).toHaveText([/^1,000/]);
  await expect(banner(page, 'Spring sale')).toHaveCount(0);
});

test('an open promotion says when it has ended, and so does its link, offering the running ones', async ({
  page,
  shop,
}) => {
  await page.clock.install();
  const { id } = await scooterSale(shop);
  const kite = await shop.variant({ title: 'Kite' });
  await shop.promotion({ title: 'Pocket money', variantIds: [kite.id] });
  await page.goto(`promotions/${id}`);
  await expectCards(page, ['Scooter']);
  await sixHoursPass(page, shop);
  await expect(text(page, 'This promotion has ended')).toBeVisible();

  await page.reload();
  await expect(text(page, 'This promotion has ended')).toBeVisible();
  await banner(page, 'Pocket money').click();
  await expectCards(page, ['Kite']);
});

test('case 9: from the carousel to an order, with the promotion ending during checkout', async ({
  page,
  shop,
}) => {
  await scooterSale(shop);
  await signIn(page);
  await banner(page, 'Spring sale').click();
  await expect(button(page, /^Filters/)).toBeVisible();
  await openCard(page, 'Scooter');
  await button(page, /Add to cart ?800/).click();
  await button(page, 'Go to cart').click();
  await openCheckout(page);
  await page.getByRole('radio', { name: /Courier/ }).click();
  await fillCourierForm(page);
  await expect(text(page, '1,099').first()).toBeVisible();

  shop.clock.advance(6 * HOUR);
  const shopper = await shop.shopper('');
  await button(page, 'Place order').click();
  await expect(sum(page, 'Old total', '1,099 ₽')).toBeVisible();
  await expect(sum(page, 'New total', '1,299 ₽')).toBeVisible();
  expect((await ok(shopper.get('/orders'))).total).toBe(0);

  await button(page, 'Order for 1,299').click();
  await expect(confirmation(page)).toBeVisible();
  expect((await ok(shopper.get('/orders'))).items).toMatchObject([
    { total: 1299, discount: 0, lines: [{ priceSnapshot: 1000 }] },
  ]);
});
