import { expect } from '@playwright/test';
import { button, googleButton, openTab, text } from './app';

/** Cuts the page off from the API. Its own files still load, as an installed app's would. */
export const cutOff = (page) =>
  page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort('internetdisconnected')
  );

export const reconnect = (page) => page.unrouteAll();

export const banner = (page) => text(page, 'No connection. Showing saved pages');

export const cardCode = (page) => page.getByRole('img', { name: 'QR code of your bonus card' });

/** Taps the Google button as the stand-in's shopper of this name. */
export async function continueAs(page, name) {
  await page.route(
    '**/auth/google',
    (route) => route.continue({ postData: { idToken: `user:${name}` } }),
    { times: 1 }
  );
  await googleButton(page).click();
  await expect(googleButton(page)).toBeHidden();
}

export async function signOut(page) {
  await openTab(page, /Account/);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
