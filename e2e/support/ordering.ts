import { expect } from '@playwright/test';
import { ok } from '../../apps/server/test/support/client';
import { ADDRESS } from '../../apps/server/test/support/fixtures';
import { button, openTab, signIn } from './app';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** A line of the Cart or a section of it, by its title. */
export const group = (page, name) => page.getByRole('group', { name, exact: true });

/** A row of the sums, such as `sum(page, 'Total', '1,299 ₽')`. */
export const sum = (page, label, value) => group(page, `${label}: ${value}`);

/** Adds one of each `shop.variant()` on its Product screen, then opens the Cart. */
export async function fillCart(page, ...variants) {
  for (const { productId } of variants) {
    await page.goto(`product/${productId}`);
    await button(page, /^Add to cart/).click();
    await expect(button(page, /^Add to cart/)).toBeHidden();
  }
  await page.goto('');
  await openTab(page, 'Cart');
}

export const openCheckout = (page) => button(page, /^Checkout$/).click();

export async function fillCourierForm(page, { phone = '8 (916) 123-45-67', ...rest } = {}) {
  const { city, street, house } = { ...ADDRESS, ...rest };
  await field(page, 'City').fill(city);
  await field(page, 'Street').fill(street);
  await field(page, 'House').fill(house);
  await field(page, 'Contact phone').fill(phone);
}

export const confirmation = (page) => page.getByRole('heading', { name: /^Order \S+ is placed$/ });

/** Taps Place order and waits for the confirmation. Returns the order's number. */
export async function placeOrder(page) {
  await button(page, 'Place order').click();
  return (await confirmation(page).textContent()).split(' ')[1];
}

/** Sets the account's cart on the server, from `[variant, qty]` pairs. */
export const keepCart = (shopper, ...pairs) =>
  ok(shopper.put('/cart', { lines: pairs.map(([{ id }, qty]) => ({ variantId: id, qty })) }));

/** The account's cart on the server, as quantities by variant id. */
export async function serverCart(shopper) {
  const { lines } = await ok(shopper.get('/cart'));
  return Object.fromEntries(lines.map((line) => [line.variantId, line.qty]));
}

export const ordersOf = async (shopper) => (await ok(shopper.get('/orders'))).items;

/** Signs in with these `[variant, qty]` pairs in the cart, and opens Checkout. */
export async function checkOut(page, shopper, ...pairs) {
  await keepCart(shopper, ...pairs);
  await signIn(page, 'cart');
  await openCheckout(page);
}

export const radio = (page, name) => page.getByRole('radio', { name });
