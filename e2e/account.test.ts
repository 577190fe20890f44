import { ok } from '../apps/server/test/support/client';
import { cutOff, reconnect, storedText } from './support/account';
import { button, googleButton, signIn, text } from './support/app';
import { field } from './support/ordering';
import { expect, test } from './support/test';

test('a profile edit is checked beside each field, saved and shown', async ({ page, shopper }) => {
  await signIn(page, 'account');
  await button(page, 'Personal details').click();
  await field(page, 'Name').fill(' ');
  await field(page, 'Phone').fill('+7 495 123-45-67');
  await field(page, 'E-mail').fill('anna@');
  await page.getByLabel('Birth date', { exact: true }).fill('2999-01-01');
  await button(page, 'Add a child').click();
  await field(page, 'Child 1: birth year').fill('21');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /1 to 60 characters/,
    /Russian mobile number/,
    /name@example.com/,
    /between 1900 and today/,
    /a year from 1970/,
  ]);

  await field(page, 'Name').fill('Anna Orlova');
  await field(page, 'Phone').fill('8 (916) 123-45-67');
  await field(page, 'E-mail').fill('anna@example.com ');
  await page.getByLabel('Birth date', { exact: true }).fill('1992-03-08');
  await field(page, 'Child 1: birth year').fill('2021');
  await button(page, 'Add a child').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Hello, Anna' })).toBeVisible();
  expect(await ok(shopper.get('/me'))).toMatchObject({
    name: 'Anna Orlova',
    phone: '+79161234567',
    email: 'anna@example.com',
    birthDate: '1992-03-08',
    childBirthYears: [2021],
  });
});

test('typed text outlasts a failed save, and leaving asks first', async ({ page, shopper }) => {
  await signIn(page, 'account');
  await button(page, 'Personal details').click();
  await field(page, 'Name').fill('Anna');
  await cutOff(page);
  await button(page, 'Save').click();
  await expect(text(page, /^Not saved/)).toBeVisible();
  await reconnect(page);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Anna');
  await page.goBack();
  await button(page, 'Discard changes').click();
  await expect(page.getByRole('heading', { name: `Hello, ${shopper.user.name}` })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/account$/);
});

test('the notification switch is saved to the profile', async ({ page, shopper }) => {
  await signIn(page, 'account');
  await page.getByRole('switch', { name: 'Notifications', checked: true }).click();
  await expect.poll(async () => (await ok(shopper.get('/me'))).pushOptIn).toBe(false);
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
});

test("a guest's language is kept, and the page says which it is", async ({ page }) => {
  await page.goto('account');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await button(page, 'Language').click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect(button(page, 'Войти')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Войти')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ru');
});

test('check 12: deleting the data signs out, and the next sign-in is a fresh profile', async ({
  page,
  shop,
  shopper,
}) => {
  await shop.givePoints(shopper.user.id, 700);
  await ok(shopper.patch('/me', { name: 'Anna Orlova', phone: '+79161234567' }));
  const lines = [{ variantId: (await shop.variant()).id, qty: 1 }];
  const fresh = await ok(shopper.order(lines));
  const underWay = await ok(shopper.order(lines));
  await shop.move(underWay.id, 'confirmed', 'assembling');

  await signIn(page, 'account');
  await button(page, 'Delete my data').click();
  await expect(text(page, /You lose 700 points/)).toBeVisible();
  await expect(text(page, /are cancelled/)).toContainText(fresh.number);
  await expect(text(page, /go ahead/)).toContainText(underWay.number);
  await button(page, 'Delete for good').click();
  await expect(text(page, 'Your data has been deleted')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/Orlova|79161234567|Lenina/);

  await button(page, 'Sign in').click();
  await googleButton(page).click();
  await expect(text(page, /^0 points$/)).toBeVisible();
  await button(page, 'Personal details').click();
  await expect(field(page, 'Name')).not.toHaveValue('Anna Orlova');
  await expect(field(page, 'Phone')).toHaveValue('');
});
