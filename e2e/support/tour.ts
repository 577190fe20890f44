import { expect } from '@playwright/test';
import { createRequire } from 'node:module';
import { WEB_FOLDER } from '../../apps/server/src/paths';
import { startDemo } from '../../apps/server/test/demo/demoShop';
import { ok } from '../../apps/server/test/support/client';
import { button, googleButton } from './app';

// The app's package is CommonJS.
const load = createRequire(import.meta.url);
const { en } = load('../../apps/mobile/src/localization/en/index.ts');
const { ru } = load('../../apps/mobile/src/localization/ru/index.ts');

const ADDRESSES = {
  en: { city: 'Moscow', street: 'Leninsky Prospekt', house: '32', flat: '118' },
  ru: { city: 'Москва', street: 'Ленинский проспект', house: '32', flat: '118' },
};

/** A demo shop whose shopper has a cart, favourites and orders, so that no screen is empty. */
export async function startTourShop(lang, products = 1500) {
  const shop = await startDemo(products, lang, { now: null, webFolder: WEB_FOLDER });
  const items = async (path) => (await ok(shop.guest.get(path))).items;
  const opened = async (query, pick = () => true) =>
    ok(
      shop.guest.get(`/products/${(await items(`/products?inStock=true&${query}`)).find(pick).id}`)
    );
  const sized = await opened('onSale=true&gender=girl&size=104');
  const goods = [sized, await opened('section=pets', (card) => card.variantId)];
  const lines = goods.map(({ variants }) => ({
    variantId: variants.find((v) => v.maxQty > 9).id,
    qty: 1,
  }));

  const shopper = await shop.shopper('');
  const [point] = await items('/stores?kind=pickupPoint');
  const waiting = await ok(
    shopper.order(lines, { deliveryMethod: 'pickupPoint', storeId: point.id })
  );
  await shop.move(waiting.id, 'confirmed', 'assembling', 'readyForPickup');
  const placed = await ok(shopper.order(lines, { address: ADDRESSES[lang], bonusSpent: 100 }));
  await ok(shopper.put('/cart', { lines }));
  for (const { id } of (await items('/products')).slice(0, 3))
    await ok(shopper.put(`/favourites/${id}`));

  const [[promotion], [department]] = [await items('/promotions'), await items('/categories')];
  return { ...shop, lang, sized, lines, waiting, placed, promotion, department };
}

const LOADING = new RegExp(`${en.common.loading}|${ru.common.loading}`);

async function settle(page) {
  await expect(page.getByRole('heading').or(page.getByRole('button')).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: LOADING }).first()).not.toBeInViewport();
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, left } = image.getBoundingClientRect();
      return image.complete || !image.checkVisibility() || top > innerHeight || left > innerWidth;
    })
  );
}

/** Opens every screen, as a guest and then signed in, and calls `look(name)` on each. */
export async function tour(page, shop, look) {
  const words = { en, ru }[shop.lang];
  const { sized, lines, waiting, placed, promotion, department } = shop;
  async function stop(name, path, act = undefined) {
    if (path !== null) await page.goto(`${shop.url}/app/${path}`);
    await settle(page);
    if (act) await act().then(() => settle(page));
    await look(name);
  }
  const tap = (label) => () => button(page, label).first().click();

  await stop('home', '');
  await stop('catalogue', 'catalogue');
  await stop('category', `catalogue/${department.id}`);
  await stop('list', `products?category=${department.id}`);
  await stop('filters', null, async () => {
    await tap(words.catalogue.filters.title)();
    await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
  });
  await stop('search', 'search', async () => {
    await page.keyboard.type(sized.title.slice(0, 3));
    await page.waitForResponse(/suggest/);
  });
  await stop('nothing-found', 'products?q=qqqzzz');
  await stop('promotions', 'promotions');
  await stop('promotion', `promotions/${promotion.id}`);
  await stop('product', `product/${sized.id}`);
  await stop('store-stock', `product/${sized.id}/stock/${lines[0].variantId}`);
  await stop('empty-cart', 'cart');
  await stop('guest-card', 'bonus');
  await stop('guest-account', 'account');
  await stop('sign-in', 'sign-in');
  await googleButton(page).click();
  await expect(googleButton(page)).toBeHidden();

  await stop('home-with-order', '');
  await stop('cart', 'cart', () => expect(button(page, words.cart.checkout)).toBeEnabled());
  await stop('checkout', 'checkout');
  await stop('store-picker', 'checkout/store');
  await stop('point-picker', 'checkout/pickupPoint');
  await stop('order-placed', `orders/${placed.id}/placed`);
  await stop('orders', 'orders');
  await stop('order-waiting', `orders/${waiting.id}`);
  await stop('order', `orders/${placed.id}`);
  await stop('cancel-order', null, async () => {
    await tap(words.orders.cancel)();
    // It takes its role once it has faded in.
    await expect(page.getByRole('dialog')).toBeVisible();
  });
  await stop('card', 'bonus');
  await stop('bonus-history', 'bonus/history');
  await stop('favourites', 'favourites');
  await stop('account', 'account');
  await stop('profile', 'account/profile');
  await stop('favourite-stores', 'account/stores');
  await stop('delete-data', 'account/delete');
}
