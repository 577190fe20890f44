import { ok } from '../apps/server/test/support/client';
import { button, googleButton, signIn, text } from './support/app';
import {
  checkOut,
  confirmation,
  field,
  fillCart,
  fillCourierForm,
  group,
  keepCart,
  openCheckout,
  ordersOf,
  placeOrder,
  radio,
  serverCart,
  sum,
} from './support/ordering';
import { expect, test } from './support/test';

const kiteAndFood = (shop) =>
  Promise.all([
    shop.variant({ title: 'Kite', price: 2800 }),
    shop.variant({ title: 'Cat food', section: 'pets', price: 300 }),
  ]);

test('check 3: a guest signs in at Checkout and returns to it with both lines', async ({
  page,
  shop,
}) => {
  await fillCart(page, ...(await kiteAndFood(shop)));
  await openCheckout(page);
  await googleButton(page).click();
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await expect(group(page, "Children's goods")).toContainText('Kite');
  await expect(group(page, 'Pet goods')).toContainText('Cat food');
  await expect(sum(page, 'Total', '3,100 ₽')).toBeVisible();
});

test("check 4: a children's and a pet item go out as one order, grouped by section", async ({
  page,
  shop,
  shopper,
}) => {
  const [kite, food] = await kiteAndFood(shop);
  await checkOut(page, shopper, [kite, 1], [food, 1]);
  await fillCourierForm(page);
  const number = await placeOrder(page);
  await button(page, 'View order').click();
  await expect(group(page, "Children's goods")).toContainText('Kite');
  await expect(group(page, 'Pet goods')).toContainText('Cat food');
  expect(await ordersOf(shopper)).toMatchObject([
    {
      number,
      phone: '+79161234567',
      bonusSpent: 0,
      lines: [{ section: 'children' }, { section: 'pets' }],
    },
  ]);
  await button(page, 'Back').click();
  await expect(text(page, 'Your cart is empty')).toBeVisible();
  expect(await serverCart(shopper)).toEqual({});
});

test('check 5: the points field caps at 600 of 2,000, and starts unspent', async ({
  page,
  shop,
  shopper,
}) => {
  await shop.givePoints(shopper.user.id, 10_000);
  await checkOut(page, shopper, [await shop.variant(), 2]);
  const points = field(page, 'Points to spend');
  await expect(points).toHaveValue('');
  await expect(text(page, 'You will earn 100 points')).toBeVisible();
  await points.pressSequentially('1000');
  await expect(points).toHaveValue('600');
  await expect(sum(page, 'Total', '1,699 ₽')).toBeVisible();
  await page.getByRole('switch', { name: /Use the most/, checked: true }).click();
  await expect(sum(page, 'Total', '2,299 ₽')).toBeVisible();
});

test('check 6: the courier is free at 3,100 and costs 299 at 2,800', async ({
  page,
  shop,
  shopper,
}) => {
  const [kite, food] = await kiteAndFood(shop);
  await checkOut(page, shopper, [kite, 1], [food, 1]);
  await expect(sum(page, 'Delivery', 'Free')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Remove Cat food').click();
  await openCheckout(page);
  await expect(sum(page, 'Delivery', '299 ₽')).toBeVisible();
  await expect(sum(page, 'Total', '3,099 ₽')).toBeVisible();
});

test('check 11: a line whose stock ran out is refused and flagged, and the cart is kept', async ({
  page,
  shop,
  shopper,
}) => {
  const [kite, food] = await kiteAndFood(shop);
  await checkOut(page, shopper, [kite, 1], [food, 1]);
  await fillCourierForm(page);
  await shop.stock(food.id, 0);
  await button(page, 'Place order').click();
  await expect(text(page, /The order was not placed/)).toBeVisible();
  await expect(group(page, 'Pet goods').getByText('No longer available')).toBeInViewport();
  await button(page, 'Back').click();
  await expect(group(page, 'Cat food')).toContainText('No longer available');
  await expect(group(page, 'Kite')).toBeVisible();
  expect(await ordersOf(shopper)).toEqual([]);
});

test('case 9: a promotion that ends on the summary makes no order until 1,000 is confirmed', async ({
  page,
  shop,
  shopper,
}) => {
  const kite = await shop.variant({ title: 'Kite' });
  const { endsAt } = await shop.promotion({
    discountPercent: 20,
    variantIds: [kite.id],
    endsAt: new Date(Date.now() + 600_000).toISOString(),
  });
  await checkOut(page, shopper, [kite, 1]);
  await fillCourierForm(page);
  await expect(sum(page, 'Total', '1,099 ₽')).toBeVisible();
  shop.clock.set(endsAt);
  await button(page, 'Place order').click();
  await expect(sum(page, 'Kite', '800 ₽ → 1,000 ₽')).toBeVisible();
  await expect(sum(page, 'Old total', '1,099 ₽')).toBeVisible();
  expect(await ordersOf(shopper)).toEqual([]);
  await button(page, 'Order for 1,299 ₽').click();
  await expect(confirmation(page)).toBeVisible();
  expect(await ordersOf(shopper)).toMatchObject([{ total: 1299 }]);
});

test('a price that moved in the cart is confirmed before the order is sent', async ({
  page,
  shop,
  shopper,
}) => {
  const kite = await shop.variant({ title: 'Kite' });
  await fillCart(page, kite);
  await ok(shop.admin.patch(`/admin/variants/${kite.id}`, { price: 1100 }));
  await signIn(page, 'checkout');
  await fillCourierForm(page);
  await button(page, 'Place order').click();
  await expect(sum(page, 'New total', '1,399 ₽')).toBeVisible();
  await button(page, 'Not now').click();
  expect(await ordersOf(shopper)).toEqual([]);
});

test('points spent elsewhere meanwhile are lowered, with the reason', async ({
  page,
  shop,
  shopper,
}) => {
  const kite = await shop.variant();
  await shop.givePoints(shopper.user.id, 300);
  await checkOut(page, shopper, [kite, 1]);
  await fillCourierForm(page);
  await page.getByRole('switch', { name: /Use the most/ }).click();
  await ok(shopper.order([{ variantId: (await shop.variant()).id, qty: 1 }], { bonusSpent: 200 }));
  await button(page, 'Place order').click();
  await expect(text(page, /Points you can spend now: 100/)).toBeVisible();
  await placeOrder(page);
  expect((await ordersOf(shopper))[0]).toMatchObject({ bonusSpent: 100, total: 1199 });
});

test('errors stand beside their fields and are scrolled into view', async ({
  page,
  shop,
  shopper,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await shop.store({ kind: 'pickupPoint' });
  await checkOut(page, shopper, [await shop.variant(), 1]);
  await fillCourierForm(page, { city: ' ', house: '1'.repeat(31), phone: '+7 495 123-45-67' });
  await sum(page, 'Total', '1,299 ₽').scrollIntoViewIfNeeded();
  await button(page, 'Place order').click();
  await expect(text(page, 'Fill this in')).toBeInViewport();
  await expect(text(page, 'This is too long')).toBeVisible();
  await field(page, 'House').fill('1');
  await field(page, 'City').fill('Tver');
  await button(page, 'Place order').click();
  await expect(text(page, /Enter a Russian mobile number/)).toBeInViewport();
  await radio(page, /^Pick-up point/).click();
  await button(page, 'Place order').click();
  await expect(text(page, 'Choose where to collect the order')).toBeInViewport();
  expect(await ordersOf(shopper)).toEqual([]);
});

test('a returning shopper orders in two taps from the Cart, and an earlier address is one more', async ({
  page,
  shop,
  shopper,
}) => {
  const kite = await shop.variant();
  const lines = [{ variantId: kite.id, qty: 1 }];
  await shop.givePoints(shopper.user.id, 500);
  await ok(shopper.order(lines, { address: { city: 'Kazan', street: 'Baumana', house: '5' } }));
  const { address, phone } = await ok(shopper.order(lines, { bonusSpent: 100 }));
  await checkOut(page, shopper, [kite, 2]);
  await placeOrder(page);
  expect((await ordersOf(shopper))[0]).toMatchObject({
    address,
    phone,
    paymentOnReceipt: 'cash',
    bonusSpent: 0,
    subtotal: 2000,
  });

  await keepCart(shopper, [kite, 1]);
  await page.goto('checkout');
  await button(page, 'Kazan, Baumana, 5').click();
  await placeOrder(page);
  expect((await ordersOf(shopper))[0].address.city).toBe('Kazan');
});

test('the draft survives going back, an expired session and a restart', async ({
  page,
  shop,
  shopper,
}) => {
  await shop.givePoints(shopper.user.id, 500);
  await checkOut(page, shopper, [await shop.variant(), 1]);
  await fillCourierForm(page, { street: 'Sadovaya' });
  await field(page, 'Points to spend').fill('120');
  await radio(page, 'Cash').click();
  await button(page, 'Back').click();
  await page.reload();
  await openCheckout(page);
  await expect(field(page, 'Street')).toHaveValue('Sadovaya');

  // The session ends under the order itself, so no earlier call can meet the 401 first.
  const expire = (route) => {
    shop.clock.advance(400 * 86_400_000);
    return route.continue();
  };
  await page.route('**/orders', expire, { times: 1 });
  await button(page, 'Place order').click();
  await googleButton(page).click();
  await placeOrder(page);
  expect(await ordersOf(await shop.shopper(''))).toMatchObject([
    { address: { street: 'Sadovaya' }, bonusSpent: 120, paymentOnReceipt: 'cash' },
  ]);
});
