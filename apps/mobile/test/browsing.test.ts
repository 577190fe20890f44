import fc from 'fast-check';
import { treeOf } from '~/hooks/useCategories';
import { i18n } from '~/localization/i18n';
import { childBands } from '~/screens/home/childBands';
import { ageText } from '~/screens/product/ageText';
import { openingVariant } from '~/screens/product/openingVariant';
import { queryOf, readLink, toggledCategory } from '~/screens/productList/filters';
import { priceStops, readSum } from '~/screens/productList/sheet/priceBounds';

test.each([
  ['1500', 1500],
  ['1\u00a0500 ₽', 1500],
  ['1,500', 1500],
  ['1 299,50', 1299.5],
  ['1,299.50', 1299.5],
  ['99,', 99],
  [' ', undefined],
  ['-5', null],
  ['1e3', null],
  ['1.505', null],
  ['1.2.3', null],
])('the typed bound "%s" reads as %s', (typed, sum) => {
  expect(readSum(typed)).toBe(sum);
});

test("a slider's stops rise and cover every price", () => {
  const kopecks = fc.integer({ min: 1, max: 499_999_999 });
  fc.assert(
    fc.property(kopecks, kopecks, (low, spread) => {
      const stops = priceStops(low / 100, (low + spread) / 100);
      expect(stops[0]).toBeLessThanOrEqual(low / 100);
      expect(stops.at(-1)).toBeGreaterThanOrEqual((low + spread) / 100);
      expect(stops).toEqual([...new Set(stops)].sort((a, b) => a - b));
    }),
    { seed: 1 }
  );
});

test('bounds typed the wrong way round still make a range', () => {
  const query = queryOf({}, { priceMin: 900, priceMax: 100 }, []);
  expect(query).toMatchObject({ priceMin: 100, priceMax: 900 });
});

test('no link, however broken, fails to open a list', () => {
  const name = fc.constantFrom(
    'q',
    'category',
    'age',
    'priceMin',
    'priceMax',
    'sort',
    'onSale',
    'page',
    'x'
  );
  const value = fc.oneof(
    fc.string(),
    fc.nat().map(String),
    fc.array(fc.string()),
    fc.constant(null)
  );
  fc.assert(
    fc.property(fc.dictionary(name, value), (params) => {
      expect(readLink({ ...params, gender: 'girl' }).filters.gender).toEqual(['girl']);
    }),
    { seed: 1 }
  );
});

describe('the category tree', () => {
  const node = (id, parentId, section = 'children') => ({ id, parentId, section, productCount: 1 });
  const tree = treeOf({
    items: [
      ...[node('toys', null), node('dolls', 'toys'), node('rag', 'dolls'), node('shoes', null)],
      ...[node('pets', null, 'pets'), node('cats', 'pets', 'pets'), node('dogs', 'pets', 'pets')],
    ],
  });

  test("a section's only root is passed over", () => {
    expect(tree.tops().map(({ id }) => id)).toEqual(['toys', 'shoes', 'cats', 'dogs']);
  });

  test('a ticked category replaces its ancestors and descendants', () => {
    expect(toggledCategory(tree, ['toys', 'shoes'], 'rag')).toEqual(['shoes', 'rag']);
    expect(toggledCategory(tree, ['rag'], 'toys')).toEqual(['toys']);
    expect(toggledCategory(tree, ['rag'], 'rag')).toBeUndefined();
  });
});

test.each([
  [[2023], ['36-71']],
  [[2024], ['12-35', '36-71']],
  [[2027], ['0-5']],
  [[2028], ['0-5']],
  [[1990], []],
])('in March 2027, children born in %j lead with %j', (years, bands) => {
  expect([...childBands(years, new Date(2027, 2, 15))]).toEqual(bands);
});

test.each([
  [36, 71, '3–5 years', '3–5 лет'],
  [12, 35, '1–2 years', '1–2 года'],
  [6, 18, '6–18 months', '6–18 месяцев'],
  [6, 36, '6 months – 3 years', '6 месяцев – 3 года'],
  [12, 18, '12–18 months', '12–18 месяцев'],
  [12, null, 'From 1 year', 'От 1 года'],
  [0, null, 'From birth', 'С рождения'],
  [null, 5, 'Up to 5 months', 'До 5 месяцев'],
  [null, null, null, null],
])('ages %s to %s in months read "%s"', (min, max, en, ru) => {
  expect(ageText(i18n.getFixedT('en'), min, max)).toBe(en);
  expect(ageText(i18n.getFixedT('ru'), min, max)).toBe(ru);
});

test("a product opens on the filtered size, or else at the card's price, or else in stock", () => {
  const variants = [
    { size: '92', price: 900, maxQty: 0 },
    { size: '98', price: 1500, maxQty: 1 },
    { size: '104', price: 1200, maxQty: 1 },
  ];
  const opensOn = (opened) => openingVariant(variants, opened).size;
  expect(opensOn({ sizes: ['92'] })).toBe('92');
  expect(opensOn({ card: { price: 1200 } })).toBe('104');
  expect(opensOn({ card: { price: 900 } })).toBe('92');
  expect(opensOn({})).toBe('98');
});
