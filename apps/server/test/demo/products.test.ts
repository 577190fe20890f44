import fc from 'fast-check';
import { expect, test } from 'vitest';
import { agree } from '../../src/demo/art/colours';
import { demoProducts } from '../../src/demo/products';

const studio = { product: () => [] };
const generate = (total, lang) =>
  [...demoProducts(total, { lang, now: new Date(0), studio })].flat();

test('any number of products is made exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), (total) => {
      expect(generate(total, 'en')).toHaveLength(total);
    }),
    { seed: 1, numRuns: 15, examples: [[1]] }
  );
});

test('the same options make the same products', () => {
  expect(generate(300, 'ru')).toEqual(generate(300, 'ru'));
});

test.each([
  ['en', /[а-яё|]/i],
  ['ru', /^[^а-яё]*$|\|/i],
])('60,000 products in %s have their own titles and SKUs', (lang, wrongLanguage) => {
  const products = generate(60_000, lang);
  const variants = products.flatMap((product) => product.variants);
  const texts = products.flatMap(({ row }) => [row.title, row.description]);
  expect(new Set(products.map(({ row }) => row.title)).size).toBe(60_000);
  expect(new Set(variants.map(({ sku }) => sku)).size).toBe(variants.length);
  expect(texts.filter((text) => wrongLanguage.test(text))).toEqual([]);
  expect(variants.filter(({ price, oldPrice }) => oldPrice && oldPrice <= price)).toEqual([]);
});

test.each([
  ['розовый', 'm', 'розовый'],
  ['розовый', 'n', 'розовое'],
  ['голубой', 'f', 'голубая'],
  ['голубой', 'pl', 'голубые'],
  ['синий', 'f', 'синяя'],
  ['синий', 'n', 'синее'],
  ['синий', 'pl', 'синие'],
])('%s as %s is %s', (adjective, form, agreed) => {
  expect(agree(adjective, form)).toBe(agreed);
});
