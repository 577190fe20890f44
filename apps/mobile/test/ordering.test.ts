import { placeOrder } from '@kids-store/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Plan } from '~/services/map/Plan';
import { PlatformMap } from '~/services/map/PlatformMap';
import { press, renderApp, server, type, wait } from './support/app';
import { constants } from './support/phone';

test('a scripted 409 flags its line and keeps the cart', async () => {
  const [bear, food] = server.products.map(({ variants }) => variants[0].id);
  server.account('anna').cart = [bear, food].map((variantId) => ({ variantId, qty: 1 }));
  await renderApp({ as: 'anna', path: 'checkout' });
  await type('City', 'Tver');
  await type('Street', 'Lenina');
  await type('House', '1');
  await type('Contact phone', '89161234567');
  server.refuseNext(placeOrder, 409, { code: 'stock_short', shortLineIds: [food] });
  await press('Place order');

  expect(screen.getByText(/The order was not placed/)).toBeTruthy();
  expect(screen.getAllByText('Not enough in stock')).toHaveLength(1);
  expect(server.account('anna')).toMatchObject({ orders: [], cart: { length: 2 } });
  await press('Remove');
  await press('Place order');
  expect(server.account('anna').orders).toMatchObject([{ lines: [{ variantId: bear }] }]);
});

test.each([true, false])('with a Maps key: %s, a pin selects its store', async (hasMapsKey) => {
  constants.expoConfig.extra = { hasMapsKey };
  const [{ id, variants }] = server.products;
  await renderApp({ path: `product/${id}/stock/${variants[0].id}` });
  const layout = { width: 360, height: 300 };
  fireEvent(await screen.findByLabelText('Map'), 'layout', { nativeEvent: { layout } });
  await wait();

  const native = hasMapsKey || Platform.OS === 'ios';
  expect(screen.UNSAFE_queryAllByType(PlatformMap)).toHaveLength(native ? 1 : 0);
  expect(screen.UNSAFE_queryAllByType(Plan)).toHaveLength(native ? 0 : 1);
  fireEvent.press(screen.getByLabelText('Riverside'));
  expect(screen.getByRole('radio', { name: /Riverside/, checked: true })).toBeTruthy();
});
