import { ok } from '../apps/server/test/support/client';
import { button, openTab, signIn, text } from './support/app';
import { card, expectCards, openCard, openFilters, showProducts } from './support/cards';
import { expect, test } from './support/test';

const tick = (within, name) => within.getByRole('checkbox', { name }).click();

test('check 1: a guest filters by girl, 3–5 years and up to 1,500, and the count is what shows', async ({
  page,
  shop,
}) => {
  const fits = { gender: 'girl', ageMinMonths: 36, ageMaxMonths: 71 };
  await shop.product({ ...fits, title: 'Doll', popularity: 2 });
  await shop.product({ ...fits, title: 'Dress', variants: [{ price: 1500 }] });
  await shop.product({ ...fits, title: 'Castle', variants: [{ price: 1500.01 }] });
  await shop.product({ ...fits, title: 'Truck', gender: 'boy' });
  await shop.product({ ...fits, title: 'Ball', gender: 'unisex' });
  await shop.product({ ...fits, title: 'Rattle', ageMinMonths: 0, ageMaxMonths: 35 });

  await page.goto('');
  await openTab(page, 'Catalogue');
  await button(page, /All products/).click();
  const sheet = await openFilters(page);
  await tick(sheet, /^Girl ?4/);
  await tick(sheet, /^3–5 years ?3/);
  await sheet.getByRole('textbox', { name: 'To, ₽' }).fill('1 500');
  await expect(sheet.getByRole('checkbox', { name: /^Girl ?2/ })).toBeChecked();
  await showProducts(sheet, 'Show 2 products');

  await expectCards(page, ['Doll', 'Dress']);
  await expect(text(page, '2 products')).toBeVisible();

  await button(page, 'Remove filter: up to 1,500').click();
  await expect(card(page, 'Castle')).toBeVisible();
  await button(await openFilters(page), 'Reset').click();
  await showProducts(sheet, 'Show 6 products');
  await expect(button(page, /Remove filter/)).toHaveCount(0);
});

test('the tree leads down with counts, and subcategory chips narrow a list', async ({
  page,
  shop,
}) => {
  const toys = await shop.category({ name: 'Toys' });
  const dolls = await shop.category({ name: 'Dolls', parentId: toys.id });
  const cars = await shop.category({ name: 'Cars', parentId: toys.id });
  await shop.category({ name: 'Kites', parentId: toys.id });
  await shop.product({ title: 'Doll', categoryId: dolls.id });
  await shop.product({ title: 'Truck', categoryId: cars.id });
  await shop.product({ title: 'Hat' });

  await page.goto('catalogue');
  await button(page, /^Toys ?2 products/).click();
  await expect(button(page, /^Dolls ?1 product/)).toBeVisible();
  await expect(button(page, /Kites/)).toHaveCount(0);
  await button(page, /All products ?2 products/).click();
  await button(page, /^Cars ?1/).click();
  await expectCards(page, ['Truck']);
});

test('the pet tile opens pet goods, which have no gender or age filter', async ({ page, shop }) => {
  await shop.product({ title: 'Doll', gender: 'girl', ageMinMonths: 36 });
  await shop.product({ title: 'Cat food', section: 'pets', brand: 'Purr', popularity: 1 });
  await shop.product({ title: 'Dog food', section: 'pets', brand: 'Woof' });
  await page.goto('');
  await button(page, /Pet goods/).click();
  await expectCards(page, ['Cat food', 'Dog food']);
  const sheet = await openFilters(page);
  await expect(sheet.getByRole('heading')).toHaveText(['Filters', 'Price', 'Brand']);
});

test('a link sets the filters and the sort, its bad values are left out, and an empty list offers to drop one', async ({
  page,
  shop,
}) => {
  await shop.product({ title: 'Dear', brand: 'A, B', variants: [{ price: 900 }] });
  await shop.product({ title: 'Cheap', brand: 'C', variants: [{ price: 100 }] });
  await shop.product({ title: 'Other', brand: 'D' });
  await page.goto('products?brand=A%2C%20B&brand=C&sort=priceAsc&priceMax=50&gender=robot');
  await button(page, 'Without “up to 50').click();
  await expectCards(page, ['Cheap', 'Dear']);
  await button(page, /^Sort/).click();
  await page.getByRole('radio', { name: 'Price: high to low' }).click();
  await expectCards(page, ['Dear', 'Cheap']);
});

test('"In stock" hides what is sold out, and "In my store" first asks for a store', async ({
  page,
  shop,
  shopper,
}) => {
  const store = await shop.store({ name: 'Corner shop' });
  const near = await shop.product({ title: 'Near', popularity: 3 });
  await shop.stock(near.variants[0].id, 2, store.id);
  await shop.product({ title: 'Far', popularity: 2 });
  await shop.product({ title: 'Gone', variants: [{ stock: 0 }] });

  await signIn(page, 'products');
  await expect(card(page, 'Gone')).toContainText('Sold out');
  await tick(page, 'In stock');
  await expectCards(page, ['Near', 'Far']);
  await tick(page, 'In my store');
  await tick(page, /Corner shop/);
  await expect
    .poll(async () => (await ok(shopper.get('/me'))).favouriteStoreIds)
    .toEqual([store.id]);
  await button(page, 'Back').click();
  await expectCards(page, ['Near']);
});

test('case 11: the product opens on the filtered size, marks sold-out ones and caps the stepper', async ({
  page,
  shop,
}) => {
  await shop.product({
    title: 'Jacket',
    ageMinMonths: 36,
    ageMaxMonths: 71,
    variants: [
      { size: '116', price: 1900, stock: 2 },
      { size: '98', price: 1200 },
      { size: '104', price: 1500, stock: 0 },
    ],
  });
  await page.goto('products');
  await expect(card(page, 'Jacket')).toContainText('from 1,200');
  const sheet = await openFilters(page);
  await tick(sheet, /^116/);
  await showProducts(sheet, 'Show 1 product');
  await expect(card(page, 'Jacket')).toContainText('1,900');
  await openCard(page, 'Jacket');

  await expect(page.getByRole('radio')).toHaveText(['98', '104', '116']);
  await expect(page.getByRole('radio', { name: '116' })).toBeChecked();
  await expect(text(page, '+95 points')).toBeVisible();
  await expect(text(page, '3–5 years')).toBeVisible();
  await page.getByRole('radio', { name: '104, Sold out' }).click();
  await expect(button(page, 'Sold out')).toBeDisabled();

  await page.getByRole('radio', { name: '116' }).click();
  await button(page, 'One more').click();
  await expect(button(page, 'One more')).toBeDisabled();
  await button(page, /Add to cart ?3,800/).click();
  await button(page, 'Go to cart').click();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('2Cart');
});

test('a card adds its only variant, and no more than there is', async ({ page, shop }) => {
  await shop.variant({ title: 'Ball', stock: 2 });
  await page.goto('products');
  await button(page, 'Add one').click();
  await button(page, 'One more').click();
  await expect(button(page, 'One more')).toBeDisabled();
  await expect(page.getByRole('tab', { name: 'Cart' })).toHaveText('2Cart');
  await button(page, 'One fewer').click();
  await button(page, 'One fewer').click();
  await expect(button(page, 'Add one')).toBeVisible();
});

test('an empty shop says so on Home and in the Catalogue', async ({ page }) => {
  for (const path of ['', 'catalogue']) {
    await page.goto(path);
    await expect(text(page, 'The shelves are being filled')).toBeVisible();
  }
});
