import { expect } from '@playwright/test';

// Screens under the top one stay mounted, so every look-up keeps to what shows.
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const googleButton = (page) => button(page, /Google/);

/** Signs in as the `shopper` fixture, then opens `path`. */
export async function signIn(page, path = '') {
  await page.goto('sign-in');
  await googleButton(page).click();
  await expect(googleButton(page)).toBeHidden();
  await page.goto(path);
}
