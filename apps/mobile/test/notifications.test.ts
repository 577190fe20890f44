import { getOrder, placeOrder } from '@kids-store/core';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signOut } from '~/api/account';
import { call } from '~/api/client';
import { showOrder } from '~/api/orders';
import { navigator } from '~/navigation/navigator';
import { closeApp, phone, press, renderApp, server, setAppState, wait } from './support/app';
import { notifications, tapEvents } from './support/phone';

const POLL_MS = 11_000;

const titles = () => phone.notices.map(({ content }) => content.title);
const tapOn = (request) => ({ notification: { request } });

/** Launches the app and orders a bear for collection. Returns the stand-in's own record. */
async function launchAndOrder(path = '') {
  await renderApp({ as: 'Anna', path });
  const order = await call(placeOrder, {
    headers: { 'idempotency-key': 'key' },
    body: {
      lines: [{ variantId: server.products[0].variants[0].id, qty: 1 }],
      deliveryMethod: 'store',
      storeId: server.stores[0].id,
      phone: '+79161234567',
      paymentOnReceipt: 'cash',
      expectedTotal: 1200,
    },
  });
  await act(async () => showOrder(order));
  await wait();
  return server.account('Anna').orders[0];
}

async function move(order, status) {
  order.status = status;
  await wait(POLL_MS);
}

test('ready and delivered are each announced once, across polls and a restart', async () => {
  const order = await launchAndOrder();
  await move(order, 'assembling');
  await move(order, 'readyForPickup');
  await closeApp();
  await renderApp();
  await move(order, 'delivered');
  await wait(6 * POLL_MS);
  expect(phone.notices.map(({ content }) => [content.title, content.body])).toEqual([
    ['Order 100001 is ready to collect', 'Central, Lenina 1'],
    ['Order 100001 is delivered', 'You earned 60 points'],
  ]);
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(phone.channels.length > 0).toBe(Platform.OS === 'android');
});

test('permission is not asked for before there is an order', async () => {
  await renderApp({ as: 'Anna' });
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a change made while the app was away is announced on return', async () => {
  const order = await launchAndOrder();
  await setAppState('background');
  await move(order, 'delivered');
  expect(titles()).toEqual([]);
  await setAppState('active');
  expect(titles()).toEqual(['Order 100001 is delivered']);
});

test('a failed look-up loses no notice', async () => {
  const order = await launchAndOrder();
  server.refuseNext(getOrder, 503);
  await move(order, 'delivered');
  await wait(6 * POLL_MS);
  expect(titles()).toEqual(['Order 100001 is delivered']);
});

test('a shopper who has opted out gets nothing, then or later', async () => {
  const order = await launchAndOrder('account');
  await press(/Notifications/, 'switch');
  await move(order, 'readyForPickup');
  await press(/Notifications/, 'switch');
  await wait(POLL_MS);
  expect(titles()).toEqual([]);
  await move(order, 'delivered');
  expect(titles()).toEqual(['Order 100001 is delivered']);
});

test('without permission the notice shows inside the app', async () => {
  phone.notificationAnswer = 'denied';
  await move(await launchAndOrder(), 'delivered');
  expect(titles()).toEqual([]);
  expect(screen.getByText(/Order 100001 is delivered/)).toBeOnTheScreen();
});

test('a tap opens the order, also when it launches the app', async () => {
  const order = await launchAndOrder();
  await move(order, 'readyForPickup');
  const opened = { name: 'Order', params: { id: order.id } };
  await act(async () => tapEvents.emit(tapOn(phone.notices[0])));
  expect(navigator.getCurrentRoute()).toMatchObject(opened);

  await closeApp();
  phone.lastTap = tapOn(phone.notices[0]);
  await renderApp();
  expect(navigator.getCurrentRoute()).toMatchObject(opened);
});

test("signing out removes the shopper's notices, and no more come", async () => {
  const order = await launchAndOrder();
  await move(order, 'readyForPickup');
  await act(signOut);
  await move(order, 'delivered');
  expect(titles()).toEqual([]);
});
