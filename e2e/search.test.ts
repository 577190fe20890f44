import { button, text } from './support/app';
import { expectCards } from './support/cards';
import { expect, test } from './support/test';

const field = (page) => page.getByRole('searchbox', { name: 'Search' });

test.beforeEach(async ({ shop }) => {
  const dolls = await shop.category({ name: 'Dolls' });
  const cars = await shop.category({ name: 'Cars' });
  await shop.product({ title: 'Rag doll', categoryId: dolls.id });
  await shop.product({ title: 'Red truck', brand: 'Dolmen', categoryId: cars.id });
});

test('suggestions lead to a category or a brand', async ({ page }) => {
  await page.goto('');
  await button(page, 'Search').click();
  await expect(field(page)).toBeFocused();
  await field(page).fill('dol');
  await button(page, /^Dolls ?Category/).click();
  await expectCards(page, ['Rag doll']);
  await button(page, 'Back').click();
  await button(page, /^Dolmen ?Brand/).click();
  await expectCards(page, ['Red truck']);
});

test('a search is remembered across a restart, until it is cleared', async ({ page }) => {
  await page.goto('search');
  await field(page).fill('  trucks ');
  await field(page).press('Enter');
  await expectCards(page, ['Red truck']);

  await page.goto('search');
  await button(page, 'trucks').click();
  await expectCards(page, ['Red truck']);
  await button(page, 'Back').click();
  await button(page, 'Clear').click();
  await expect(text(page, 'Recent searches')).toHaveCount(0);
});

test('with no results it says "Nothing found" and offers the top categories', async ({ page }) => {
  await page.goto('search');
  await field(page).fill('xylophone');
  await field(page).press('Enter');
  await expect(text(page, 'Nothing found')).toBeVisible();
  await button(page, 'Cars').click();
  await expectCards(page, ['Red truck']);
});
