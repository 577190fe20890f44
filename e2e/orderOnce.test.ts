import { ok } from '../apps/server/test/support/client';
import { button, text } from './support/app';
import {
  checkOut,
  confirmation,
  field,
  fillCourierForm,
  ordersOf,
  serverCart,
} from './support/ordering';
import { expect, test } from './support/test';

/** Answers the app's orders with `handle` until the returned function is called. */
async function intercept(page, handle) {
  await page.route('**/orders', (route) =>
    route.request().method() === 'POST' ? handle(route) : route.fallback()
  );
  return () => page.unroute('**/orders');
}

const loseReply = async (route) => {
  await route.fetch();
  await route.abort();
};

test('a double tap makes one order', async ({ page, shop, shopper }) => {
  await checkOut(page, shopper, [await shop.variant(), 1]);
  await fillCourierForm(page);
  await button(page, 'Place order').evaluate((place) => [place.click(), place.click()]);
  await expect(confirmation(page)).toBeVisible();
  expect(await ordersOf(shopper)).toHaveLength(1);
});

test('case 15: the reply to an order for the last unit is lost, and a restart finds that order', async ({
  page,
  shop,
  shopper,
}) => {
  const last = await shop.variant({ stock: 1 });
  await shop.givePoints(shopper.user.id, 500);
  await checkOut(page, shopper, [last, 1]);
  await fillCourierForm(page);
  await field(page, 'Points to spend').fill('200');
  const mend = await intercept(page, loseReply);
  await button(page, 'Place order').click();
  await expect(text(page, 'The shop has not answered yet')).toBeVisible();
  await page.goto('about:blank');
  await mend();
  await page.goto('');

  const orders = await ordersOf(shopper);
  await expect(confirmation(page)).toContainText(orders[0].number);
  expect(await ordersOf(shopper)).toHaveLength(1);
  expect(await ok(shopper.get('/bonus'))).toMatchObject({ balance: 300 });
  expect((await ok(shop.admin.get(`/admin/stock?variantId=${last.id}`))).items).toMatchObject([
    { reserved: 1 },
  ]);
  await page.goto('cart');
  await expect(text(page, 'Your cart is empty')).toBeVisible();
  expect(await serverCart(shopper)).toEqual({});
});

test('a 5xx offers a retry, which places the order', async ({ page, shop, shopper }) => {
  await checkOut(page, shopper, [await shop.variant(), 1]);
  await fillCourierForm(page);
  const mend = await intercept(page, (route) => route.fulfill({ status: 503 }));
  await button(page, 'Place order').click();
  await expect(text(page, 'Something went wrong')).toBeVisible();
  await mend();
  await button(page, 'Retry').click();
  await expect(confirmation(page)).toBeVisible();
  expect(await ordersOf(shopper)).toHaveLength(1);
});

test('changing an unanswered order cannot make a second one', async ({ page, shop, shopper }) => {
  await checkOut(page, shopper, [await shop.variant(), 1]);
  await fillCourierForm(page);
  await page.route('**/cart', (route) => route.abort());
  const mend = await intercept(page, loseReply);
  await button(page, 'Place order').click();
  await button(page, 'Change the order').click();
  await mend();
  await page.unroute('**/cart');
  await button(page, 'Change the address').or(field(page, 'House')).click();
  await field(page, 'House').fill('2');
  await button(page, 'Place order').click();
  await expect(text(page, /Your earlier attempt did become an order/)).toBeVisible();
  expect(await ordersOf(shopper)).toHaveLength(1);
});
