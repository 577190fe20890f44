import { ok } from '../apps/server/test/support/client';
import { button, signIn, text } from './support/app';
import { card, heart, openCard } from './support/cards';
import { expect, test } from './support/test';

const isData = (url) => !/^\/(app|media)\//.test(url.pathname);

async function importToys(shop, count) {
  const rows = Array.from({ length: count }, (_, i) => `T${i},Toy ${i},${100 + i},Toys,5`);
  const file = ['sku,title,price,category,qty', ...rows].join('\n');
  await ok(shop.admin.post('/admin/import', Buffer.from(file)));
}

test.beforeEach(({ page }) => page.addInitScript({ path: 'bench/app/probe.js' }));

test('a heart or a stepper renders only its own card', async ({ page, shop, shopper }) => {
  await importToys(shop, 6);
  const [first] = (await ok(shop.guest.get('/products?sort=priceAsc'))).items;
  await ok(shopper.put(`/favourites/${first.id}`, {}));
  await signIn(page, 'products?sort=priceAsc');
  const toy = card(page, 'Toy 1');
  await expect(heart(card(page, 'Toy 0'))).toBeChecked();

  await page.evaluate('probe.watchRenders()');
  await button(toy, 'Add one').click();
  await button(toy, 'One more').click();
  await heart(toy).click();
  await expect.poll(async () => (await ok(shopper.get('/favourites'))).total).toBe(2);
  await expect(page.getByRole('tab', { name: 'Cart' })).toHaveText('2Cart');
  expect(await page.evaluate('probe.renderedCards()')).toEqual(['Toy 1']);
});

test('a product opens from its card, with no reply yet', async ({ page, shop }) => {
  await shop.variant({ title: 'Scooter', price: 2490 });
  await page.goto('products');
  await page.route(/\/products\//, () => {});
  await openCard(page, 'Scooter');
  await expect(page.getByRole('heading', { name: 'Scooter' })).toBeVisible();
  await expect(text(page, '2,490')).toBeVisible();
});

test('1,000 products scroll with few cards mounted, and coming back from one keeps the place', async ({
  page,
  shop,
}) => {
  await importToys(shop, 1100);
  await page.goto('products?sort=priceAsc');
  await expect(card(page, 'Toy 0')).toBeVisible();
  const { seen, mostMounted } = await page.evaluate('probe.scroll(1000, 300)');
  expect(seen).toBeGreaterThanOrEqual(1000);
  expect(mostMounted).toBeLessThanOrEqual(40);

  const link = card(page, 'Toy 999').getByRole('link');
  await link.scrollIntoViewIfNeeded();
  await link.click({ trial: true });
  const place = await page.evaluate('probe.place()');
  await link.click();
  await expect(button(page, 'Add to cart')).toBeVisible();
  await button(page, 'Back').click();
  await expect(link).toBeVisible();
  expect(await page.evaluate('probe.place()')).toEqual(place);
});

test('Home asks for everything before its first reply', async ({ page, shop }) => {
  const scooter = await shop.variant({ title: 'Scooter' });
  await shop.promotion({ title: 'Spring sale', discountPercent: 20, variantIds: [scooter.id] });
  await signIn(page, 'search');

  const asked = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(isData, (route) => {
    asked.push(route.request().url().replace(shop.url, ''));
    return released.then(() => route.continue());
  });
  await page.goto('');
  const needed = [
    '/categories',
    '/promotions',
    '/shop',
    '/favourites/ids',
    '/products?page=1',
    '/products?onSale=true&page=1',
  ];
  await expect.poll(() => asked).toEqual(expect.arrayContaining(needed));
  const firstRound = asked.length;
  release();
  await expect(page.getByRole('link', { name: /Spring sale.+(left|until)/ })).toBeVisible();
  await expect(card(page, 'Scooter')).toHaveCount(2);
  expect(
    asked.slice(firstRound).filter((path) => /^\/(prod|prom|cat|fav|shop)/.test(path))
  ).toEqual([]);
});
