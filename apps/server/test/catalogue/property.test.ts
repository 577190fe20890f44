import { AGE_BANDS, GENDERS, SECTIONS, SORTS } from '@kids-store/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WAREHOUSE_ID } from '../../src/stock/tables';
import { startShop } from '../support/testShop';
import { readTables, referenceOf } from './reference';
import { countsOf, listOf } from './support';

const START = Date.parse('2027-03-01T09:00:00Z');
const BRANDS = ['Acme', 'Тёма', 'Zumi "Z"'];
const SIZES = ['92', '104', 'S', '2 кг'];
const NOUNS = ['ball', 'кукла', 'pram'];

const oneOf = (values) => fc.constantFrom(...values);
const orNull = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const price = oneOf([99.99, 100, 500, 999.9, 1500, 2000]);
const moment = fc.integer({ min: -3, max: 3 }).map((hours) => new Date(START + hours * 3_600_000));

let shop, categories, stores, promotions;
const productIds = [];
const variantIds = [];
let skus = 0;

/** Chooses from a list that grows while the test runs. */
const among = (ids) => fc.nat().map((n) => ids[n % ids.length]);

const productFields = () => ({
  categoryId: oneOf(categories),
  title: fc.tuple(oneOf(NOUNS), fc.nat(9)).map((words) => words.join(' ')),
  brand: orNull(oneOf(BRANDS)),
  gender: oneOf(GENDERS),
  ageMinMonths: orNull(oneOf([0, 5, 6, 35, 36])),
  ageMaxMonths: orNull(oneOf([36, 71, 72, 144])),
  popularity: fc.nat(3),
  imageKeys: fc.subarray(['front', 'back']),
  createdAt: moment,
});
const variantFields = {
  size: orNull(oneOf(SIZES)),
  price,
  oldPrice: fc.option(price, { freq: 2 }),
  active: oneOf([true, true, true, false]),
};
const someOf = (fields) => fc.record(fields, { requiredKeys: [] });
const withSku = (variant) => ({ ...variant, sku: `K-${skus++}` });

async function addProduct({ variants, ...fields }) {
  const { body } = await shop.admin.post('/admin/products', {
    ...fields,
    variants: variants.map(withSku),
  });
  productIds.push(body.id);
  variantIds.push(...body.variants.map((variant) => variant.id));
}

const newProduct = () =>
  fc.record({
    ...productFields(),
    variants: fc.array(fc.record(variantFields), { minLength: 1, maxLength: 4 }),
  });

const shelf = () =>
  fc.record({
    variantId: among(variantIds),
    storeId: oneOf([WAREHOUSE_ID, ...stores]),
    qty: fc.nat(2),
    reserved: fc.nat(1),
  });

const setShelf = (row) =>
  shop.db
    .insertInto('stockLevels')
    .values({ ...row, updatedAt: shop.clock.now() })
    .onConflict((conflict) => conflict.columns(['variantId', 'storeId']).doUpdateSet(row))
    .execute();

const terms = fc.record({
  discountPercent: orNull(oneOf([10, 15, 50])),
  period: fc.tuple(moment, moment).map((pair) => pair.sort((a, b) => a - b)),
});
const columnsOf = ({ discountPercent, period: [startsAt, endsAt] }) => ({
  title: 'Sale',
  discountPercent,
  startsAt,
  endsAt,
});

const join = (promotionId, ids) =>
  shop.db
    .insertInto('promotionVariants')
    .values(ids.map((variantId) => ({ promotionId, variantId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Back-office calls, some of which are refused, and writes made straight to the tables. */
function edits() {
  const { admin, db } = shop;
  const edit = (apply, ...inputs) => fc.tuple(...inputs).map((values) => () => apply(...values));
  const patch = (path, id, fields) =>
    edit((one, body) => admin.patch(`/admin/${path}/${one}`, body), id, someOf(fields));
  const update = (table, id, values) =>
    db.updateTable(table).set(values).where('id', '=', id).execute();
  const remove = (table, column, id) => db.deleteFrom(table).where(column, '=', id).execute();
  const [product, variant, promotion] = [among(productIds), among(variantIds), oneOf(promotions)];
  return fc.oneof(
    edit(addProduct, newProduct()),
    patch('products', product, productFields()),
    patch('variants', variant, variantFields),
    patch('categories', oneOf(categories), { parentId: orNull(oneOf(categories)) }),
    patch('categories', oneOf(categories), { section: oneOf(SECTIONS) }),
    edit(
      (id, fields) => admin.post(`/admin/products/${id}/variants`, withSku(fields)),
      product,
      fc.record(variantFields)
    ),
    edit((id, productId) => update('variants', id, { productId }), variant, product),
    edit((id, active) => update('stores', id, { active }), oneOf(stores), fc.boolean()),
    edit(setShelf, shelf()),
    edit((id) => remove('stockLevels', 'variantId', id), variant),
    edit((id, chosen) => update('promotions', id, columnsOf(chosen)), promotion, terms),
    edit(join, promotion, fc.array(variant, { minLength: 1 })),
    edit((id) => remove('promotionVariants', 'variantId', id), variant),
    edit((at) => shop.clock.set(at), moment)
  );
}

function queries() {
  const rarely = (arbitrary) =>
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 6 }, { arbitrary, weight: 1 });
  const ticks = (values) => rarely(fc.array(oneOf(values), { minLength: 1, maxLength: 3 }));
  return fc.record({
    page: rarely(oneOf([2, 3])),
    sort: oneOf([undefined, ...SORTS]),
    q: rarely(oneOf(NOUNS)),
    section: ticks(SECTIONS),
    category: ticks(categories),
    brand: ticks([...BRANDS, 'Nobody']),
    gender: ticks(GENDERS),
    age: ticks(AGE_BANDS),
    size: ticks([...SIZES, '0']),
    priceMin: rarely(price),
    priceMax: rarely(price),
    promotion: ticks(promotions),
    store: ticks([...stores, WAREHOUSE_ID]),
    onSale: rarely(fc.boolean()),
    inStock: rarely(fc.boolean()),
  });
}

beforeAll(async () => {
  shop = await startShop({ now: START });
  categories = [];
  for (const section of SECTIONS) {
    let parentId = null;
    for (let level = 0; level < 3; level++) {
      parentId = (await shop.category({ section, parentId, name: 'Aisle' })).id;
      categories.push(parentId);
    }
  }
  const kinds = ['store', 'store', 'pickupPoint'];
  stores = (await Promise.all(kinds.map((kind) => shop.store({ kind })))).map((store) => store.id);
  const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { numRuns, seed: numRuns });
  for (const product of sample(newProduct(), 200)) await addProduct(product);
  for (const row of sample(shelf(), 600)) await setShelf(row);
  const rows = sample(terms, 6).map(columnsOf);
  const saved = await shop.db.insertInto('promotions').values(rows).returning('id').execute();
  promotions = saved.map((row) => row.id);
  for (const [i, id] of promotions.entries()) await join(id, sample(among(variantIds), 100 + i));
}, 60_000);
afterAll(() => shop.close());

test('lists equal a naive reference, through edits, stock changes and clock moves', async () => {
  const rounds = fc.tuple(fc.array(edits()), fc.array(queries(), { minLength: 10 }));
  await fc.assert(
    fc.asyncProperty(fc.noShrink(rounds), async ([changes, asked]) => {
      for (const change of changes) await change();
      await shop.catalogue.catchUp();
      const reference = referenceOf(await readTables(shop.db), shop.clock.now());
      for (const query of asked) {
        const page = await listOf(shop, query);
        for (const name of ['category', 'brand', 'gender', 'age', 'size']) {
          page.facets[name] = countsOf(page.facets[name]);
        }
        expect(page).toEqual(reference(query));
      }
    }),
    { seed: 3, numRuns: 50 }
  );
}, 120_000);
