import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';
import { csv, exported, loaderOf, storedSku, xlsx, yml } from './files';

let shop, load;
beforeAll(async () => {
  shop = await startShop();
  load = loaderOf(shop);
});
afterAll(() => shop.close());

const counts = async (...args) => (await ok(load(...args))).variants;
const stored = (sku) => storedSku(shop, sku);
const HEADER = 'Артикул;Наименование;Цена;Бренд;Категория;Подкатегория;group;Размер;Остаток';

test('a file makes categories and products that shoppers find at once, and again changes nothing', async () => {
  const file = csv(
    HEADER,
    '001;Платье Ромашка;1200;Луна;Одежда;Платья;g1;98;5',
    '002;;1900;;;;g1;116;0',
    '003;Мяч;99;;Игрушки;;;;1'
  );
  expect(await ok(load(file))).toMatchObject({
    variants: { created: 3, updated: 0, unchanged: 0 },
    categoriesCreated: 3,
  });
  const { items } = await ok(shop.guest.get('/products?q=платья'));
  expect(items).toMatchObject([
    { title: 'Платье Ромашка', brand: 'Луна', price: 1200, inStock: true },
  ]);
  const { variants } = await ok(shop.guest.get(`/products/${items[0].id}`));
  expect(variants).toMatchObject([
    { sku: '001', size: '98', bonusRate: 0.03 },
    { sku: '002', size: '116' },
  ]);
  expect(await counts(file)).toEqual({ created: 0, updated: 0, unchanged: 3 });
});

test('an absent column leaves its field alone, and an empty cell empties an optional one', async () => {
  await ok(load(csv('sku;title;price;oldPrice;brand;category', 'p1;Юла;100;150;Луна;Юлы')));
  const before = await stored('p1');
  expect(
    await counts(
      xlsx([
        ['sku', 'price'],
        ['p1', 90],
      ])
    )
  ).toMatchObject({ updated: 1 });
  expect(await stored('p1')).toEqual({ ...before, price: 90_00 });
  await ok(load(csv('sku;title;price;oldPrice;brand;category', 'p1;;;;;')));
  expect(await stored('p1')).toEqual({ ...before, price: 90_00, oldPrice: null, brand: null });
});

test('one bad row refuses the file; dryRun only reports; skipBad loads the rest', async () => {
  const file = csv('sku,title,price', 'b1,Ball,10', 'b2,Top,', 'b1,Ball,11', 'b1,Ball,10');
  const errors = [
    { row: 3, message: expect.stringContaining('needs a price') },
    { row: 4, message: expect.stringContaining('row 2') },
  ];
  expect(await load(file)).toMatchObject({ status: 400, body: { code: 'bad_file', errors } });
  expect(await ok(load(file, 'skipBad&dryRun=true'))).toMatchObject({
    variants: { created: 1 },
    errors,
  });
  expect(await stored('b1')).toBeUndefined();
  expect(await counts(file, 'skipBad&dryRun=false')).toEqual({
    created: 1,
    updated: 0,
    unchanged: 0,
  });
  expect(await stored('b1')).toMatchObject({ price: 10_00, category: 'Other' });
});

test('a fault of the whole file is not skipped, and a bad option is named', async () => {
  const broken = yml([
    '<offer id="x1"><name>A</name><price>5</price></offer>',
    '<offer id="x2"><name>A&B</name></offer>',
  ]);
  expect(await load(broken, 'skipBad')).toMatchObject({
    status: 400,
    body: { errors: [{ row: 5 }] },
  });
  expect(await stored('x1')).toBeUndefined();
  expect((await load(broken, 'column=colour:Цвет')).body.fields).toHaveProperty('column');
});

test('options place new goods, a repeated SKU stays in its first category, and a deep tree is cut', async () => {
  const file = csv(
    'sku;title;price;category;subcategory;subcategory;subcategory',
    'c1;Миска;5;;;;',
    'c2;Корм;5;Кошки;Корм;Сухой;Рыбный',
    'c2;Корм;5;Акции;;;'
  );
  const report = await ok(load(file, 'section=pets&category=Посуда'));
  expect(report).toMatchObject({
    variants: { created: 2 },
    categoriesCreated: 4,
    warnings: [{ row: 3 }],
  });
  expect(await stored('c1')).toMatchObject({ category: 'Посуда', section: 'pets' });
  expect(await stored('c2')).toMatchObject({ category: 'Сухой', section: 'pets' });
  expect(await counts(file)).toMatchObject({ unchanged: 2 });
});

test('a stock sheet leaves reservations alone and reports the shortfall', async () => {
  const { id, sku } = await shop.variant({ stock: 10 });
  const store = await shop.store({ name: 'На Тверской' });
  await ok((await shop.shopper()).order([{ variantId: id, qty: 3 }]));
  const report = await ok(load(csv('sku;store;qty', `${sku};;2`, `${sku};на тверской;4`)));
  expect(report).toMatchObject({
    variants: { updated: 1 },
    shortfalls: [{ sku, storeId: 'warehouse', qty: 2, reserved: 3 }],
  });
  expect((await ok(shop.admin.get(`/admin/stock?variantId=${id}`))).items).toMatchObject([
    { storeId: 'warehouse', qty: 2, reserved: 3 },
    { storeId: store.id, qty: 4, reserved: 0 },
  ]);
  const bad = await load(
    csv('sku;store;qty', `${sku};Нигде;1`, `${sku};;1`, `${sku};склад;2`, 'nobody;;1')
  );
  expect(bad.body.errors.map(({ row }) => row)).toEqual([2, 4, 5]);
});

test('group ids join and split products that exist', async () => {
  await ok(load(csv('sku;title;price', 'j1;Боди;5', 'j2;Боди;5')));
  const { productId } = await stored('j1');
  await ok(load(csv('sku;group', 'j1;join', 'j2;join')));
  expect(await stored('j2')).toMatchObject({ productId });
  await ok(load(csv('sku;group', 'j2;split')));
  expect(await stored('j2')).toMatchObject({ title: 'Боди', groupKey: 'split' });
  expect(await stored('j1')).toMatchObject({ productId, groupKey: 'join' });
});

test('two copies of a file at once load it once', async () => {
  const file = csv('sku;title;price;category', 't1;Юла;5;Двойники');
  const results = await Promise.all([counts(file), counts(file)]);
  expect(results.map(({ created }) => created).sort()).toEqual([0, 1]);
});

test('an export holds no formula, imports back unchanged, and fills another shop alike', async () => {
  const word = fc.constantFrom(
    '=1+1',
    "'=x",
    '+7',
    '-5',
    '@me',
    '#N/A',
    '"a"',
    'b;c',
    'd,e',
    'Ёж',
    '007',
    '🧸',
    "it's"
  );
  const words = fc.array(word, { minLength: 1, maxLength: 3 }).map((all) => all.join(' '));
  const months = fc.option(fc.nat(36), { freq: 2 });
  const product = fc.record({
    title: words,
    brand: fc.option(words),
    description: fc.array(words, { maxLength: 3 }).map((lines) => lines.join('\n')),
    gender: fc.constantFrom('boy', 'girl', 'unisex', 'none'),
    section: fc.constantFrom('children', 'pets'),
    ageMinMonths: months,
    ageMaxMonths: months.map((max) => max && max + 36),
    variants: fc.array(
      fc.record({
        sku: word,
        size: fc.option(word),
        price: fc.integer({ min: 1, max: 1e7 }).map((k) => k / 100),
        bonusRate: fc.nat(1000).map((bp) => bp / 1e4),
        active: fc.boolean(),
      }),
      { minLength: 1, maxLength: 3 }
    ),
  });
  for (const [i, fields] of fc.sample(product, { seed: 5, numRuns: 40 }).entries()) {
    const variants = fields.variants.map((v, k) => ({ ...v, sku: `${v.sku}${i}-${k}`, stock: 0 }));
    await shop.product({ ...fields, ageMaxMonths: fields.ageMaxMonths || null, variants });
  }

  const file = await exported(shop);
  const rows = parse(file, { bom: true, delimiter: ';' });
  expect(rows.flat().filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
  expect(await ok(load(file))).toMatchObject({
    variants: { created: 0, updated: 0, unchanged: rows.length - 1 },
    categoriesCreated: 0,
    warnings: [],
  });

  const other = await startShop();
  await ok(loaderOf(other)(file));
  const copy = parse(await exported(other), { bom: true, delimiter: ';' });
  await other.close();
  const lines = (table) => table.map((row) => JSON.stringify(row.toSpliced(9, 1))).sort();
  expect(lines(copy)).toEqual(lines(rows));
});
