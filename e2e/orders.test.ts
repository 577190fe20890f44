import { ok } from '../apps/server/test/support/client';
import { button, signIn, text } from './support/app';
import {
  checkOut,
  field,
  fillCourierForm,
  group,
  ordersOf,
  placeOrder,
  radio,
  sum,
} from './support/ordering';
import { expect, test } from './support/test';

const one = ({ id }, qty = 1) => ({ variantId: id, qty });

async function collectAt(page, method, place) {
  await radio(page, method).click();
  await button(page, /^Choose a/).click();
  await radio(page, place).click();
  await button(page, 'Collect here').click();
  await field(page, 'Contact phone').fill('9161234567');
}

const WAYS = {
  courier: { choose: fillCourierForm, underWay: 'shipped', shows: [/Expected on/, 'Lenina, 1'] },
  store: {
    choose: (page) => collectAt(page, /^Store/, /Toy Hall/),
    underWay: 'readyForPickup',
    shows: [/Collect by/, /^Toy Hall$/, '10:00–22:00'],
  },
  pickupPoint: {
    choose: (page) => collectAt(page, /^Pick-up point/, /Corner Desk/),
    underWay: 'readyForPickup',
    shows: [/Collect by/, /^Corner Desk$/],
  },
};

for (const [method, { choose, underWay, shows }] of Object.entries(WAYS)) {
  test(`an order by ${method} is followed to delivered`, async ({ page, shop, shopper }) => {
    const kite = await shop.variant();
    await shop.stock(kite.id, 5, (await shop.store({ name: 'Toy Hall' })).id);
    await shop.store({ name: 'Corner Desk', kind: 'pickupPoint' });
    await checkOut(page, shopper, [kite, 1]);
    await choose(page);
    const number = await placeOrder(page);
    const [order] = await ordersOf(shopper);
    expect(order).toMatchObject({
      deliveryMethod: method,
      deliveryFee: method === 'courier' ? 299 : 0,
    });

    await shop.move(order.id, 'confirmed', 'assembling', underWay);
    await page.goto('');
    await page.getByRole('link', { name: `Order ${number}` }).click();
    await expect(page.getByRole('list', { name: 'Progress of the order' })).toBeVisible();
    for (const words of shows) await expect(text(page, words)).toBeVisible();
    await expect(button(page, 'Cancel')).toBeHidden();

    await shop.move(order.id, 'delivered');
    await page.reload();
    await expect(text(page, '50 points earned')).toBeVisible();
    await page.goto('orders');
    await expect(page.getByRole('link', { name: `Order ${number}` })).toContainText('Delivered');
  });
}

async function cancel(page) {
  await button(page, 'Cancel').click();
  await button(page, 'Cancel the order').click();
}

test('check 7: cancelling a confirmed order refunds its 200 points', async ({
  page,
  shop,
  shopper,
}) => {
  await shop.givePoints(shopper.user.id, 500);
  const { id } = await ok(shopper.order([one(await shop.variant())], { bonusSpent: 200 }));
  await shop.move(id, 'confirmed');
  await signIn(page, `orders/${id}`);
  await cancel(page);
  await expect(text(page, '200 points are back on your card')).toBeVisible();
  await expect(page.getByRole('listitem').last()).toContainText('Cancelled');
  expect(await ok(shopper.get('/bonus'))).toMatchObject({ balance: 500 });
  expect((await ok(shopper.get('/bonus/history'))).items[0]).toMatchObject({
    kind: 'refund',
    points: 200,
  });
});

test('a cancellation that comes too late says so', async ({ page, shop, shopper }) => {
  const { id } = await ok(shopper.order([one(await shop.variant())]));
  await signIn(page, `orders/${id}`);
  await button(page, 'Cancel').click();
  await page.route(`**/orders/${id}/cancel`, async (route) => {
    await shop.move(id, 'confirmed', 'assembling');
    await route.continue();
  });
  await button(page, 'Cancel the order').click();
  await expect(text(page, /can no longer be cancelled/)).toBeVisible();
});

test('Order again refills the cart and says what changed or is gone', async ({
  page,
  shop,
  shopper,
}) => {
  const [kite, ball, drum] = await Promise.all(
    ['Kite', 'Ball', 'Drum'].map((title) => shop.variant({ title }))
  );
  const { id } = await ok(shopper.order([one(kite, 3), one(ball), one(drum)]));
  await shop.move(id, 'confirmed', 'assembling', 'shipped', 'delivered');
  await shop.stock(kite.id, 2);
  await shop.stock(ball.id, 0);
  await ok(shop.admin.patch(`/admin/variants/${drum.id}`, { price: 900 }));
  await signIn(page, `orders/${id}`);
  await button(page, 'Order again').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Kite\s*Only 2 of 3 available\s*Ball\s*No longer available\s*Drum\s*The price was 1,000.₽, now 900.₽/
  );
  await button(page, 'Go to cart').click();
  await expect(sum(page, 'Total', '2,900 ₽')).toBeVisible();
  await expect(group(page, 'Ball')).toBeHidden();
});
