import { ok } from '../apps/server/test/support/client';
import { button, googleButton, openTab, signIn, text } from './support/app';
import { fillCart, group, keepCart, serverCart, sum } from './support/ordering';
import { expect, test } from './support/test';

const more = (page, title) => button(group(page, title), 'One more').click();

test('the Cart groups lines, and shows promotions, the saving, points and the way to a free courier', async ({
  page,
  shop,
}) => {
  const kite = await shop.variant({ title: 'Kite', price: 999.9 });
  const food = await shop.variant({
    title: 'Cat food',
    section: 'pets',
    price: 200,
    oldPrice: 250,
  });
  await shop.promotion({ title: 'Spring', discountPercent: 15, variantIds: [kite.id] });
  await fillCart(page, kite, food);
  await more(page, 'Kite');
  await more(page, 'Kite');

  await expect(group(page, "Children's goods")).toContainText('2,549.76 ₽');
  await expect(group(page, 'Kite')).toContainText('Spring');
  await expect(group(page, 'Pet goods')).toContainText('Cat food');
  await expect(sum(page, 'Subtotal', '3,199.70 ₽')).toBeVisible();
  await expect(sum(page, 'Spring', '−449.94 ₽')).toBeVisible();
  await expect(sum(page, 'Total', '2,749.76 ₽')).toBeVisible();
  await expect(text(page, 'You save 499.94 ₽')).toBeVisible();
  await expect(text(page, 'You will earn 137 points')).toBeVisible();
  await expect(text(page, '250.24 ₽ more for free courier delivery')).toBeVisible();

  await button(page, 'Remove Kite').click();
  await expect(sum(page, 'Total', '200 ₽')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(sum(page, 'Total', '2,749.76 ₽')).toBeVisible();
});

test('opening the Cart flags short lines and moved prices, and each is settled in a tap', async ({
  page,
  shop,
}) => {
  const [kite, ball, drum] = await Promise.all(
    ['Kite', 'Ball', 'Drum'].map((title) => shop.variant({ title }))
  );
  await fillCart(page, kite, ball, drum);
  await more(page, 'Kite');
  await more(page, 'Kite');
  await openTab(page, 'Account');
  await shop.stock(kite.id, 2);
  await ok(shop.admin.patch(`/admin/variants/${ball.id}`, { active: false }));
  await ok(shop.admin.patch(`/admin/variants/${drum.id}`, { price: 1200 }));
  await openTab(page, 'Cart');

  await expect(group(page, 'Ball')).toContainText('No longer available');
  await expect(group(page, 'Drum')).toContainText('The price was 1,000 ₽, now 1,200 ₽');
  await expect(button(page, 'Checkout')).toBeDisabled();
  await button(page, 'Keep 2').click();
  await button(page, 'Keep what is left').click();
  await button(page, 'Accept').click();
  await expect(sum(page, 'Total', '3,200 ₽')).toBeVisible();
  await expect(text(page, /The price was/)).toBeHidden();
  await expect(button(page, 'Checkout')).toBeEnabled();
});

test('case 21: carts merge once at sign-in, and a removal made offline sticks', async ({
  page,
  context,
  shop,
  shopper,
}) => {
  const [a, b, c] = await Promise.all(['A', 'B', 'C'].map((title) => shop.variant({ title })));
  await keepCart(shopper, [a, 3], [c, 1]);
  await fillCart(page, a, b);
  await more(page, 'A');
  await signIn(page, 'cart');
  await expect(sum(page, 'Total', '5,000 ₽')).toBeVisible();
  expect(await serverCart(shopper)).toEqual({ [a.id]: 3, [b.id]: 1, [c.id]: 1 });

  await context.setOffline(true);
  await expect(button(page, 'No connection')).toBeDisabled();
  await button(page, 'Remove A').click();
  await expect(sum(page, 'Total', '2,000 ₽')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => serverCart(shopper)).toEqual({ [b.id]: 1, [c.id]: 1 });
  await page.reload();
  await expect(sum(page, 'Total', '2,000 ₽')).toBeVisible();
});

test('a cart kept after an expired session goes back only to its owner', async ({
  page,
  shop,
  shopper,
}) => {
  const [mine, theirs] = await Promise.all(
    ['Kite', 'Ball'].map((title) => shop.variant({ title }))
  );
  await keepCart(shopper, [mine, 1]);
  await signIn(page, 'cart');
  await expect(group(page, 'Kite')).toBeVisible();
  shop.clock.advance(400 * 86_400_000);
  await page.reload();
  await expect(googleButton(page)).toBeVisible();
  await fillCart(page, theirs);
  await expect(sum(page, 'Total', '2,000 ₽')).toBeVisible();

  await page.route('**/auth/google', (route) =>
    route.continue({ postData: { idToken: 'user:next' } })
  );
  await signIn(page, 'cart');
  const next = await shop.shopper('next');
  await expect.poll(() => serverCart(next)).toEqual({ [theirs.id]: 1 });
  await expect(sum(page, 'Total', '1,000 ₽')).toBeVisible();
  expect(await page.evaluate(() => localStorage.cart)).not.toContain('Kite');
});
