import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';
import { countsOf, listOf, queryString, titlesOf } from './support';

const GOODS = {
  doll: ['Кукла Алёнка', { popularity: 1 }],
  barbie: ['Кукла Barbie Балерина', { popularity: 2 }],
  pram: ['Коляска для кукол', { popularity: 9 }],
  house: ['Домик Усадьба', { popularity: 99, description: 'В нём поместятся две куклы.' }],
  pampers: ['Подгузники Pampers Active Baby', {}],
  huggies: ['Подгузники-трусики ночные', { brand: 'Huggies' }],
  puree: ['Пюре Тёма яблоко 80г', {}],
  lego: ['Конструктор LEGO City Пожарная часть', { variants: [{ sku: 'LG-60320/b' }] }],
  rug: ['Коврик', { description: 'Легко стирается.' }],
  cars: ['Трек Hot Wheels', {}],
  rattle: ['Погремушка Fisher-Price', {}],
  mouse: ['Фигурка Mickey', {}],
  mask: ['Маска карнавальная', {}],
  toy: ['Мягкая игрушка Котёнок', {}],
  pencilCase: ['Пенал школьный', {}],
  bed: ['Кровать детская', {}],
  vest: ['Майка хлопковая', {}],
  puppy: ['Plush puppy', {}],
  puzzle: ['Wooden puzzle for toddlers', {}],
  food: ['Корм Whiskas', {}],
  bottle: ['Бутылочка для кормления', {}],
  kefir: ['Кефир Агуша', {}],
  sheet: ['Простыня 60х120', {}],
  wheel: ['Колесо надувное', { popularity: 1 }],
  fork: ['Вилка переднего колеса', { popularity: 9 }],
  jacket: ['Padded jacket', {}],
  mixed: ['Cамокат складной', {}],
};

let shop, aisle;
const ids = {};
beforeAll(async () => {
  shop = await startShop();
  aisle = await shop.category({ name: 'Всякая всячина' });
  const dolls = await shop.category({ name: 'Куклы и пупсы' });
  for (const [name, [title, fields]] of Object.entries(GOODS)) {
    ids[name] = (await shop.product({ categoryId: aisle.id, title, brand: null, ...fields })).id;
  }
  GOODS.baby = ['Малыш в конверте'];
  await shop.product({ categoryId: dolls.id, title: GOODS.baby[0], popularity: 50 });
});
afterAll(() => shop.close());

const titles = (names) => names.split(' ').flatMap((name) => GOODS[name]?.[0] ?? []);
const suggestions = async (q) =>
  (await ok(shop.guest.get(`/search/suggest?${queryString({ q })}`))).items;

test('case 28: case and ё make no difference', async () => {
  expect((await titlesOf(shop, { q: 'подгузники' })).sort()).toEqual(titles('pampers huggies'));
  expect(await titlesOf(shop, { q: 'тема' })).toEqual(titles('puree'));
});

test('a title that opens with the word comes before one that only names it', async () => {
  expect(await titlesOf(shop, { q: 'колесо' })).toEqual(titles('wheel fork'));
});

test.each(['qqqzzz', 'qqzz', 'zzzqq', 'ккккоооо'])('%s finds nothing', async (q) => {
  expect(await titlesOf(shop, { q })).toEqual([]);
});

test.each(['кукла', 'КУКЛЫ', 'кукол', 'кукл', 'кулка', 'кукда', 'rerkf', 'kukla'])(
  '%s finds dolls, then things for dolls, then the category, then descriptions',
  async (q) => {
    const found = await titlesOf(shop, { q });
    expect(found.slice(0, 4)).toEqual(titles('barbie doll pram baby'));
    expect(titles('house')).toEqual(expect.arrayContaining(found.slice(4)));
  }
);

test.each([
  ['поместятся', 'house'],
  ['игрушек', 'toy'],
  ['котята', 'toy'],
  ['пеналы', 'pencilCase'],
  ['кровати', 'bed'],
  ['маек', 'vest'],
  ['60x120', 'sheet'],
  ['60 x 120', 'sheet'],
  ['60×120', 'sheet'],
  ['дом', 'house'],
  ['puppies', 'puppy'],
  ['констр', 'lego'],
  ['констр пожар', 'lego'],
  ['wooden puz', 'puzzle'],
  ['подгузнки', 'pampers huggies'],
  ['пдогузники', 'pampers huggies'],
  ['падгузник', 'pampers huggies'],
  ['канструктар', 'lego'],
  ['puzlze', 'puzzle'],
  ['gjluepybrb', 'pampers huggies'],
  [',enskjxrf', 'bottle'],
  ['дупщ', 'lego'],
  ['ktuj', 'lego'],
  ['лего', 'lego'],
  ['лего сити', 'lego'],
  ['памперс', 'pampers'],
  ['памперсы', 'pampers'],
  ['пампе', 'pampers'],
  ['кукла барби', 'barbie'],
  ['микки', 'mouse'],
  ['хаггис', 'huggies'],
  ['хот вилс', 'cars'],
  ['фишер прайс', 'rattle'],
  ['fisherprice', 'rattle'],
  ['вискас', 'food'],
  ['agusha', 'kefir'],
  ['самокат', 'mixed'],
  ['пюре 80 г', 'puree'],
  ['кровать для детской', 'bed'],
  ['lg-60320/B', 'lego'],
  ['корм', 'food'],
  ['миска', ''],
  ['кукла whiskas', ''],
  ['?!', ''],
])('%s finds exactly [%s]', async (q, names) => {
  expect((await titlesOf(shop, { q })).sort()).toEqual(titles(names).sort());
});

test('results take the filters and have their counts', async () => {
  const page = await listOf(shop, { q: 'подгузники', brand: 'Huggies' });
  expect(page.items).toMatchObject([{ id: ids.huggies }]);
  expect(countsOf(page.facets.category)).toEqual({ [aisle.id]: 1 });
});

test('suggestions are phrases, categories and brands, and each finds something', async () => {
  const found = await suggestions('кук');
  expect(found[0]).toEqual({ text: 'кукла', kind: 'phrase' });
  expect(found).toContainEqual({ text: 'кукла barbie', kind: 'phrase' });
  expect(found.at(-1)).toMatchObject({ text: 'Куклы и пупсы', kind: 'category' });
  for (const { text } of found) expect((await listOf(shop, { q: text })).total).toBeGreaterThan(0);
  expect(await suggestions('хагг')).toEqual([{ text: 'Huggies', kind: 'brand' }]);
  expect((await suggestions('самокат с'))[0].text).toContain('складной');
  expect(found).toContainEqual({ text: 'коляска для кукол', kind: 'phrase' });
  expect(await suggestions('')).toEqual([]);
});

test('a new title or category name replaces the old one', async () => {
  const category = await shop.category({ name: 'Транспорт' });
  const { id } = await shop.product({ categoryId: category.id, title: 'Беговел' });
  await ok(shop.admin.patch(`/admin/products/${id}`, { title: 'Велосипед' }));
  await ok(shop.admin.patch(`/admin/categories/${category.id}`, { name: 'Катание' }));
  for (const q of ['бегов', 'транспорт']) expect(await titlesOf(shop, { q })).toEqual([]);
  for (const q of ['велос', 'катание']) expect(await titlesOf(shop, { q })).toEqual(['Велосипед']);
});

test('any text gets an answer whose total is the number of its items', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[а-яa-z ,.-]{1,40}$/)
  );
  fc.assert(
    fc.property(typed, (q) => {
      const page = JSON.parse(shop.catalogue.page({ q, page: 1 }).toString());
      expect(page.items).toHaveLength(page.total);
      expect(shop.catalogue.suggest(q).length).toBeLessThanOrEqual(12);
    }),
    { seed: 28, numRuns: 500 }
  );
});
