import { expect } from '@playwright/test';
import { button } from './app';

export const card = (page, title) => page.getByRole('group', { name: title, exact: true });
export const heart = (within) => within.getByRole('checkbox', { name: 'Favourite' });
export const openCard = (page, title) => card(page, title).getByRole('link').click();

/** The grid reuses its cards, so their order on screen is not their order in the document. */
export const expectCards = (page, titles) =>
  expect
    .poll(() =>
      page
        .getByRole('group')
        .filter({ has: heart(page) })
        .evaluateAll((cards) =>
          cards
            .map((one) => ({ title: one.ariaLabel, box: one.getBoundingClientRect() }))
            .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
            .map(({ title }) => title)
        )
    )
    .toEqual(titles);

export async function openFilters(page) {
  await button(page, /^Filters/).click();
  return page.getByRole('dialog', { name: 'Filters' });
}

export async function showProducts(sheet, label) {
  await button(sheet, label).click();
  await expect(sheet).toBeHidden();
}
