import { seedDemo } from '../../src/demo/seed';
import { startShop } from '../support/testShop';

export async function seed(shop, products, lang = 'en', onProgress = () => {}) {
  await seedDemo(shop, { products, lang, onProgress });
  await shop.catalogue.catchUp();
}

export async function startDemo(products, lang = 'en', options = {}) {
  const shop = await startShop(options);
  await seed(shop, products, lang);
  return shop;
}

export async function countRows(shop, table) {
  const counted = shop.db.selectFrom(table).select((row) => row.fn.countAll().as('rows'));
  return (await counted.executeTakeFirstOrThrow()).rows;
}
