import { placeOrder } from '@kids-store/core';
import { screen } from '@testing-library/react-native';
import { closeApp, openTab, press, renderApp, server, type } from './support/app';

async function addFromCatalogue(category, title) {
  await openTab('Catalogue');
  await press(category);
  await press(new RegExp(title), 'link');
  await press(/^Add to cart/);
  await press('Back');
}

test('a guest browses, signs in at checkout, meets a 409, and orders with points', async () => {
  await renderApp();
  await addFromCatalogue('Toys', 'Teddy bear');
  await addFromCatalogue('Pet food', 'Cat food');
  await openTab('Cart');
  await press(/^Checkout/);
  await press(/Google/);

  await type('City', 'Tver');
  await type('Street', 'Lenina');
  await type('House', '1');
  await type('Contact phone', '8 (916) 123-45-67');
  await type('Points to spend', '1000');
  expect(await screen.findByDisplayValue('600')).toBeOnTheScreen();

  const bear = server.products[0].variants[0];
  server.refuseNext(placeOrder, 409, { code: 'stock_short', shortLineIds: [bear.id] });
  await press(/^Place order/);
  expect(await screen.findByText(/The order was not placed/)).toBeOnTheScreen();
  expect(server.account().orders).toEqual([]);

  await press(/^Place order/);
  expect(await screen.findByText('Order 100001 is placed')).toBeOnTheScreen();
  expect(server.account().orders).toMatchObject([
    {
      lines: [{ section: 'children' }, { section: 'pets' }],
      phone: '+79161234567',
      bonusSpent: 600,
      deliveryFee: 299,
      total: 1699,
    },
  ]);

  await closeApp();
  await renderApp({ path: 'bonus' });
  expect(await screen.findByText('900 points')).toBeOnTheScreen();
  await openTab('Cart');
  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});
