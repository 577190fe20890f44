import { button, googleButton, text } from './support/app';
import { expect, test } from './support/test';

/** Sends the pop-up straight back with `answer`, as Google would. Google is never reached. */
async function openSignIn(page, shop, answer) {
  const json = { timeZone: 'Europe/Moscow', signIn: 'google', googleWebClientId: 'web-client' };
  await page.context().route(`${shop.url}/shop`, (route) => route.fulfill({ json }));
  await page.addInitScript((answer) => {
    const open = window.open;
    window.open = (address) => {
      window.asked = Object.fromEntries(new URL(address).searchParams);
      const { redirect_uri, state } = window.asked;
      return open(`${redirect_uri}#${new URLSearchParams({ state, ...answer })}`);
    };
  }, answer);
  await page.goto('account');
  await button(page, 'Sign in').click();
}

test("the web build signs in through a pop-up, with the shop's client id", async ({
  page,
  shop,
}) => {
  await openSignIn(page, shop, { id_token: 'user:Anna' });
  await googleButton(page).click();
  await expect(page.getByRole('heading', { name: 'Hello, Anna' })).toBeVisible();
  expect(await page.evaluate(() => window.asked)).toMatchObject({
    client_id: 'web-client',
    redirect_uri: `${shop.url}/app/sign-in`,
    response_type: 'id_token',
    nonce: expect.any(String),
  });
});

test("Google's refusal is an inline error", async ({ page, shop }) => {
  await openSignIn(page, shop, { error: 'invalid_client' });
  await googleButton(page).click();
  await expect(text(page, /Google did not confirm/)).toBeVisible();
});
