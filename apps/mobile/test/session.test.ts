import { endSession, getMe, listOrders, patchMe, refreshSession } from '@kids-store/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { signIn, signOut } from '~/api/account';
import { call } from '~/api/client';
import { setCartQty, useCart } from '~/store/cart';
import { sessionTokens, useSession } from '~/store/session';
import { closeApp, phone, press, renderApp, server, setAppState, wait } from './support/app';

const name = () => useSession.getState().user?.name;
const outcome = (promise) => promise.catch((error) => error.status);

test('case 22: five calls that get 401 together share one refresh', async () => {
  await signIn('Anna');
  server.expireSessionTokens();
  const users = await Promise.all(Array.from({ length: 5 }, () => call(getMe, {})));
  expect(users.map((user) => user.name)).toEqual(Array(5).fill('Anna'));
  expect(server.callsTo(refreshSession)).toHaveLength(1);
  expect(server.callsTo(getMe)).toHaveLength(10);
  expect(name()).toBe('Anna');
});

test('a 401 that arrives after the refresh needs no second one', async () => {
  await signIn('Anna');
  server.expireSessionTokens();
  const release = server.holdNext(getMe);
  const slow = call(getMe, {});
  await call(getMe, {});
  release();
  expect(await slow).toMatchObject({ name: 'Anna' });
  expect(server.callsTo(refreshSession)).toHaveLength(1);
});

test.each([0, 503])('a refresh that fails with %i does not sign out', async (status) => {
  await signIn('Anna');
  server.expireSessionTokens();
  server.refuseNext(refreshSession, status);
  expect(await outcome(call(getMe, {}))).toBe(status);
  expect(await call(getMe, {})).toMatchObject({ name: 'Anna' });
});

test('a late reply is neither given to the next person nor saved', async () => {
  await signIn('Anna');
  const release = server.holdNext(listOrders);
  const late = outcome(call(listOrders, { query: {} }));
  await wait();
  await signOut();
  await signIn('Boris');
  release();
  expect(await late).toBe(0);
  await wait();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('/orders'))).toEqual([]);
});

test("a write caught in a refresh is not sent again as the next person's", async () => {
  await signIn('Anna');
  server.expireSessionTokens();
  const release = server.holdNext(refreshSession);
  const late = outcome(call(patchMe, { body: { name: 'Anya' } }));
  await wait();
  await signOut();
  await signIn('Boris');
  release();
  expect(await late).toBe(0);
  expect(server.callsTo(patchMe)).toHaveLength(1);
  expect(await call(getMe, {})).toMatchObject({ name: 'Boris' });
});

test('the session outlasts a restart, with its tokens in the secure store only', async () => {
  await renderApp({ as: 'Anna' });
  const { refreshToken } = sessionTokens();
  await closeApp();
  await renderApp();
  expect(name()).toBe('Anna');
  expect([...phone.keychain.values()].join()).toContain(refreshToken);
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(disk.join()).not.toContain(refreshToken);
});

test('tokens that outlive a reinstall are cleared', async () => {
  await signIn('Anna');
  await closeApp();
  await AsyncStorage.clear();
  await renderApp();
  expect(name()).toBeUndefined();
  expect(phone.keychain.size).toBe(0);
});

test('signing out revokes the session, and works offline too', async () => {
  await signIn('Anna');
  await signOut();
  expect(server.callsTo(endSession)).toHaveLength(1);
  await signIn('Anna');
  server.network.up = false;
  await signOut();
  expect(name()).toBeUndefined();
  expect(phone.keychain.size).toBe(0);
});

test('an expired session goes to Sign-in, and back with the cart', async () => {
  await signIn('demo');
  setCartQty(server.products[0].variants[0].id, 2);
  await renderApp();
  server.revokeSessions();
  await setAppState('active');
  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  await press(/Google/);
  expect(screen.queryByRole('button', { name: /Google/ })).toBeNull();
  expect(useCart.getState().lines).toMatchObject([{ qty: 2 }]);
});
