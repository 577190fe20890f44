import { ok } from '../apps/server/test/support/client';
import {
  banner,
  cardCode,
  continueAs,
  cutOff,
  reconnect,
  signOut,
  storedText,
} from './support/account';
import { button, googleButton, openTab, signIn, text } from './support/app';
import { fillCart, group } from './support/ordering';
import { expect, test } from './support/test';

const DAY_MS = 24 * 3_600_000;

test('a 5xx shows the retry toast, and Retry loads the page', async ({ page, shop }) => {
  const { productId } = await shop.variant({ title: 'Teddy bear' });
  const failure = { status: 503, json: { code: 'unavailable', message: 'Try again' } };
  await page.route(`${shop.url}/products/${productId}`, (route) => route.fulfill(failure));
  await page.goto(`product/${productId}`);
  const retry = button(
    page.getByRole('alert').filter({ hasText: 'Something went wrong' }),
    'Retry'
  );
  await expect(retry).toBeVisible();
  await reconnect(page);
  await retry.click();
  await expect(page.getByRole('heading', { name: 'Teddy bear' })).toBeVisible();
});

test('an expired session goes to Sign-in and keeps the cart', async ({ page, shop }) => {
  await signIn(page);
  await fillCart(page, await shop.variant({ title: 'Teddy bear' }));
  await expect(group(page, 'Teddy bear')).toBeVisible();
  shop.clock.advance(100 * DAY_MS);
  await page.reload();
  await expect(text(page, 'Please sign in again')).toBeVisible();

  await button(page, 'Back').click();
  await expect(group(page, 'Teddy bear')).toBeVisible();
  await button(page, /^Checkout$/).click();
  await googleButton(page).click();
  await expect(button(page, 'Place order')).toBeVisible();
  await expect(text(page, 'Teddy bear')).toBeVisible();
});

test('two tabs renew one session without ending it, and sign out together', async ({
  page,
  context,
  shop,
  shopper,
}) => {
  await signIn(page, 'bonus');
  const other = await context.newPage();
  await other.goto('bonus');
  for (const total of [100, 200]) {
    shop.clock.advance(DAY_MS / 24);
    await shop.givePoints(shopper.user.id, 100);
    for (const tab of [page, other]) await expect(text(tab, `${total} points`)).toBeVisible();
  }
  await signOut(page);
  await expect(button(other, 'Sign in')).toBeVisible();
  await expect(cardCode(other)).toBeHidden();
});

test('a shared phone shows nothing of the last person, even offline', async ({ page, shop }) => {
  const anna = await shop.shopper('Anna');
  await shop.givePoints(anna.user.id, 777);
  const bear = await shop.variant({ title: 'Teddy bear' });
  const order = await ok(anna.order([{ variantId: bear.id, qty: 1 }]));
  const { cardNumber } = await ok(anna.get('/bonus'));

  await page.goto('sign-in');
  await continueAs(page, 'Anna');
  await fillCart(page, bear);
  await openTab(page, 'Account');
  await expect(text(page, '777 points')).toBeVisible();
  await button(page, 'Orders').click();
  await expect(text(page, order.number)).toBeVisible();
  await button(page, 'Back').click();

  await cutOff(page);
  await signOut(page);
  const traces = new RegExp(['Anna', 'Lenina', anna.user.id, order.id, cardNumber].join('|'));
  await expect.poll(() => storedText(page)).not.toMatch(traces);

  await reconnect(page);
  await button(page, 'Sign in').click();
  await continueAs(page, 'Boris');
  await expect(text(page, /^0 points$/)).toBeVisible();
  await cutOff(page);
  await button(page, 'Orders').click();
  await expect(text(page, 'Check the internet and try again.')).toBeVisible();
  await expect(page.getByText(order.number)).toHaveCount(0);
  await button(page, 'Back').click();
  await openTab(page, 'Cart');
  await expect(text(page, 'Your cart is empty')).toBeVisible();
});

test('offline, saved pages show with the banner from a cold start, and reload on return', async ({
  page,
  shop,
}) => {
  const bear = await shop.variant({ title: 'Teddy bear', price: 1200 });
  const unseen = await shop.variant({ title: 'Kite' });
  await page.goto('products');
  await expect(text(page, '1,200')).toBeVisible();
  await expect(banner(page)).toBeHidden();

  await cutOff(page);
  await ok(shop.admin.patch(`/admin/variants/${bear.id}`, { price: 900 }));
  await page.goto(`product/${unseen.productId}`);
  await expect(text(page, 'Check the internet and try again.')).toBeVisible();
  await page.goto('products');
  await expect(banner(page)).toBeVisible();
  await expect(text(page, '1,200')).toBeVisible();

  await reconnect(page);
  await expect(text(page, '900')).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test('leaving Sign-in drops what the guest had begun', async ({ page, shop }) => {
  await fillCart(page, await shop.variant());
  await button(page, /^Checkout$/).click();
  await expect(text(page, /This is the demo/)).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Account');
  await button(page, 'Sign in').click();
  await googleButton(page).click();
  await expect(button(page, 'Sign out')).toBeVisible();
});
