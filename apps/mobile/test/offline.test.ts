import { getCart, listCategories, listProducts } from '@kids-store/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { signIn } from '~/api/account';
import { call } from '~/api/client';
import { useConnection } from '~/store/connection';
import { CACHE_LIMITS, keepPage, keptPage } from '~/store/pageCache';
import { closeApp, renderApp, server, setConnected } from './support/app';
import { netInfo } from './support/phone';

const BANNER = 'No connection. Showing saved pages';

const page = (address) => ({ owner: null, address });

test("NetInfo probes the shop's own address and nothing else", async () => {
  await renderApp();
  expect(netInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: '/health', useNativeReachability: false })
  );
});

test('a cold start offline shows the saved page, and reconnecting reloads it', async () => {
  await renderApp({ path: 'products' });
  await screen.findByText('Teddy bear');
  await closeApp();
  await setConnected(false);
  server.products[0].title = 'Panda';

  await renderApp({ path: 'products' });
  expect(await screen.findByText('Teddy bear')).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  await setConnected(true);
  expect(await screen.findByText('Panda')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('a request with no reply gets the saved page, and the next one does not wait', async () => {
  const first = await call(listCategories, {});
  server.refuseNext(listCategories, 0);
  expect(await call(listCategories, {})).toEqual(first);
  expect(useConnection.getState().online).toBe(false);
  expect(await call(listCategories, {})).toEqual(first);
  expect(server.callsTo(listCategories)).toHaveLength(2);
});

test('no saved page stands in for another page, a refusal or the cart', async () => {
  await signIn('Anna');
  await call(listProducts, { query: {} });
  await call(getCart, {});
  server.refuseNext(listProducts, 503);
  await expect(call(listProducts, { query: {} })).rejects.toMatchObject({ status: 503 });
  server.network.up = false;
  await expect(call(listProducts, { query: { page: 2 } })).rejects.toMatchObject({ status: 0 });
  await expect(call(getCart, {})).rejects.toMatchObject({ status: 0 });
});

test('whatever is read, the cache stays in bounds and keeps the basic and the newest page', async () => {
  const sizes = fc.oneof(fc.nat(200), fc.nat(CACHE_LIMITS.pageCharacters * 1.2));
  let serial = 0;
  keepPage(page('/basic'), 'tree', { basic: true });
  await fc.assert(
    fc.asyncProperty(fc.array(sizes, { maxLength: 30 }), async (lengths) => {
      for (const length of [...lengths, ...Array(40).fill(1)]) {
        jest.setSystemTime(Date.now() + 1);
        keepPage(page(`/${++serial}`), 'x'.repeat(length));
      }
      expect(await keptPage(page(`/${serial}`))).toBe('x');
      expect(await keptPage(page('/basic'))).toBe('tree');
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('page:'));
      const texts = (await AsyncStorage.multiGet(keys)).map(([, text]) => text);
      expect(texts.length).toBeLessThanOrEqual(CACHE_LIMITS.pages);
      expect(texts.join('').length).toBeLessThanOrEqual(CACHE_LIMITS.characters);
    }),
    { seed: 7, numRuns: 15 }
  );
});

test('a full disk costs only the copy', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  keepPage(page('/a'), 'a');
  keepPage(page('/b'), 'b');
  expect([await keptPage(page('/a')), await keptPage(page('/b'))]).toEqual([undefined, 'b']);
});
