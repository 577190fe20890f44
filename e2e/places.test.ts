import { ok } from '../apps/server/test/support/client';
import { button, signIn, text } from './support/app';
import { checkOut, group, radio } from './support/ordering';
import { expect, test } from './support/test';

const CITIES = {
  Tver: { lat: 56.86, lng: 35.9 },
  Moscow: { lat: 55.75, lng: 37.61 },
  Kazan: { lat: 55.79, lng: 49.12 },
};

/** A store in each city: Tver has 10 of the kite, Moscow 2 and Kazan none. */
async function threeStores(shop) {
  const kite = await shop.variant({ title: 'Kite' });
  const stores = {};
  for (const [city, point] of Object.entries(CITIES)) {
    stores[city] = await shop.store({ name: `${city} Toys`, city, ...point });
  }
  await shop.stock(kite.id, 10, stores.Tver.id);
  await shop.stock(kite.id, 2, stores.Moscow.id);
  return { kite, stores, stockPath: `product/${kite.productId}/stock/${kite.id}` };
}

/** The list recycles its rows, so their order is that on the screen, not in the document. */
const expectRows = (page, patterns) =>
  expect
    .poll(() =>
      radio(page, /Toys|Point/).evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.textContent)
      )
    )
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));

const denyLocation = (page) =>
  page.addInitScript(() => {
    window.prompts = 0;
    navigator.geolocation.getCurrentPosition = (_, refuse) => {
      window.prompts += 1;
      refuse({ code: 1, PERMISSION_DENIED: 1 });
    };
  });

test('check 2: with location denied, stores are listed by city with their levels, and no prompt loops', async ({
  page,
  shop,
}) => {
  const { kite } = await threeStores(shop);
  await denyLocation(page);
  await page.goto(`product/${kite.productId}`);
  await button(page, /Availability in stores/).click();
  const byCity = [/^Kazan.*None/, /^Moscow.*Few left/, /^Tver.*In stock/];
  await expectRows(page, byCity);
  expect(await page.evaluate(() => window.prompts)).toBe(0);

  await page.getByRole('checkbox', { name: 'Nearest first' }).click();
  await expect(text(page, /Location is not allowed/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /Availability in stores/).click();
  await expectRows(page, byCity);
  expect(await page.evaluate(() => window.prompts)).toBe(1);
});

test('case 25: a store hearted in Tver comes first, then cities alphabetically', async ({
  page,
  shop,
  shopper,
}) => {
  const { stores, stockPath } = await threeStores(shop);
  await denyLocation(page);
  await signIn(page, 'account/stores');
  const saved = page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await page.getByRole('checkbox', { name: /Tver Toys/ }).click();
  await saved;
  expect((await ok(shopper.get('/me'))).favouriteStoreIds).toEqual([stores.Tver.id]);
  await page.goto(stockPath);
  await page.getByRole('checkbox', { name: 'Nearest first' }).click();
  await expectRows(page, [/^Tver/, /^Kazan/, /^Moscow/]);
});

test('Nearest first shows distances, and the shopper on the plan', async ({
  page,
  context,
  shop,
}) => {
  const { stockPath } = await threeStores(shop);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 55.76, longitude: 37.61 });
  await page.goto(stockPath);
  await page.getByRole('checkbox', { name: 'Nearest first' }).click();
  await expectRows(page, [/^Moscow.*1\.1 km/, /^Tver.*16\d km/, /^Kazan.*7\d\d km/]);
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
});

test('case 20: with the warehouse empty only a store is offered, and short stores name what they lack', async ({
  page,
  shop,
  shopper,
}) => {
  const { kite } = await threeStores(shop);
  await shop.stock(kite.id, 0);
  await checkOut(page, shopper, [kite, 3]);
  await expect(radio(page, /^Courier/)).toContainText('The warehouse is short');
  await expect(radio(page, /^Store/)).toBeChecked();
  await button(page, 'Choose a store').click();
  await expectRows(page, [/^Kazan.*Not here: Kite/, /^Moscow.*Only 2: Kite/, /^Tver/]);
  await expect(radio(page, /Moscow Toys/)).toBeDisabled();
  await expect(radio(page, /Tver Toys/)).toBeEnabled();
});

test('the map and the list of pick-up points follow each other', async ({
  page,
  shop,
  shopper,
}) => {
  for (const [city, { lat, lng }] of Object.entries(CITIES)) {
    for (const i of [1, 2]) {
      await shop.store({
        kind: 'pickupPoint',
        name: `Point ${city} ${i}`,
        address: `Берёзовая ${i}`,
        city,
        lat,
        lng: lng + i / 20,
      });
    }
  }
  await checkOut(page, shopper, [await shop.variant(), 1]);
  await radio(page, /^Pick-up point/).click();
  await button(page, 'Choose a pick-up point').click();
  const map = group(page, 'Map');

  await button(map, 'Kazan: 2 places').click();
  await expectRows(page, [/^Point Kazan 1/, /^Point Kazan 2/]);
  await button(map, 'Point Kazan 2').click();
  await expect(radio(page, /Point Kazan 2/)).toBeChecked();

  await button(page, 'Show all').click();
  await radio(page, /Point Moscow 1/).click();
  await expect(button(map, 'Point Moscow 1')).toBeInViewport();

  await button(page, 'City: All cities').click();
  await radio(page.getByRole('dialog'), 'Tver').click();
  await page.getByRole('searchbox').fill('березовая 2');
  await expectRows(page, [/^Point Tver 2/]);
  await button(map, 'Point Tver 2').click();
  await button(page, 'Collect here').click();
  await expect(button(page, 'Change the pick-up point')).toBeVisible();
  await expect(text(page, 'Point Tver 2')).toBeVisible();
});
