import { compile } from 'html-to-text';
import { entryOf } from '../../maps';
import { quoted, RowError, tryRow, type FileNotes } from '../items';
import { LIMITS } from '../limits';
import { nameKey, tidyLine } from '../words';
import { parseFeed, type FeedElement } from './feedXml';
import type { RawRow } from './rows';

const PARAMS = {
  size: ['размер', 'size', 'рост'],
  gender: ['пол', 'пол ребенка', 'gender'],
  age: ['возраст', 'возраст ребенка', 'age'],
};

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: LIMITS.xmlDepth },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

const plain = (text: string) => (/<\/?[a-z][^<>]*>|&#?\w+;/i.test(text) ? htmlToText(text) : text);

/** Shop engines often escape a name twice: `&amp;quot;`. */
const unescaped = (name: string) => plain(name.replaceAll('<', '&lt;'));

/** In a feed a dot is always the decimal mark, so `499.000` is 499. */
const withoutZeros = (number: string) => number.replace(/^(\d+\.\d*?[1-9]|\d+(?=\.))\.?0+$/, '$1');

const childText = (offer: FeedElement, name: string) =>
  offer.children.find((child) => child.name === name)?.text.trim();

const paramsOf = (offer: FeedElement) =>
  offer.children
    .filter(({ name }) => name === 'param')
    .map(({ attributes, text }) => ({
      name: nameKey(attributes.name ?? ''),
      value: tidyLine(text),
      unit: attributes.unit ?? '',
    }));

function pathOf(categoryId: string | undefined, categories: Map<string, FeedElement>): string[] {
  const path: string[] = [];
  for (let id = categoryId; id && (id !== '0' || categories.has(id));) {
    const category = categories.get(id);
    if (!category) throw new RowError(`Category ${quoted(id)} is not among the feed's categories`);
    if (path.unshift(category.text) > LIMITS.xmlDepth) {
      throw new RowError(`Category ${quoted(id)} is its own parent, or is nested too deep`);
    }
    id = category.attributes.parentId?.trim();
  }
  return path;
}

function cellsOf(offer: FeedElement): RawRow['cells'] {
  const text = (name: string) => childText(offer, name);
  const currency = text('currencyid');
  if (currency && !/^RU[RB]$/i.test(currency)) {
    throw new RowError(`The price is in ${quoted(currency)}, and only roubles are taken`);
  }
  const params = paramsOf(offer);
  const param = (names: string[]) =>
    names.map((name) => params.find((p) => p.name === name)).find(Boolean);
  const age = param(PARAMS.age);
  const tidied = (tidy: (value: string) => string, value?: string) => value && tidy(value);
  return {
    sku: offer.attributes.id,
    group: offer.attributes.group_id,
    title: unescaped(text('name') || ['typeprefix', 'vendor', 'model'].map(text).join(' ')),
    brand: tidied(unescaped, text('vendor')),
    price: tidied(withoutZeros, text('price')),
    // A feed states the whole price, so an offer with no old price has none.
    oldPrice: tidied(withoutZeros, text('oldprice')) ?? (text('price') ? '' : undefined),
    description: tidied(plain, text('description')),
    qty: tidied(withoutZeros, offer.attributes.count ?? text('count')),
    size: param(PARAMS.size)?.value,
    gender: param(PARAMS.gender)?.value,
    age: age && `${age.value} ${age.unit}`,
  };
}

/** Tells apart a group's offers that have no size, by the parameters in which they differ. */
function labelsOf(group: FeedElement[]): string[] {
  const all = group.map(paramsOf);
  const firstValues = new Map<string, string>();
  const differing = new Set<string>();
  for (const { name, value } of all.flat()) {
    if (!firstValues.has(name)) firstValues.set(name, value);
    if (firstValues.get(name) !== value) differing.add(name);
  }
  // The weight mostly follows from another choice.
  if (differing.size > 1) differing.delete('вес');
  return all.map((params) =>
    params
      .filter(({ name }) => differing.has(name))
      .map(({ value, unit }) => `${withoutZeros(value)} ${unit}`.trim())
      .join(', ')
  );
}

export function readYml(text: string, notes: FileNotes): RawRow[] {
  const feed = parseFeed(text);
  const categories = new Map(feed.categories.map((c) => [c.attributes.id?.trim() ?? '', c]));
  const groups = new Map<string | FeedElement, FeedElement[]>();
  for (const offer of feed.offers) {
    const key = offer.attributes.group_id || offer;
    entryOf(groups, key, () => []).push(offer);
  }

  const rows: RawRow[] = [];
  for (const [key, members] of groups) {
    // An offer with its group's id is only the parent of the others.
    const sizes = members.filter((offer) => offer.attributes.id !== key);
    const offers = sizes.length > 0 ? sizes : members;
    const labels = labelsOf(offers);
    for (const [i, offer] of offers.entries()) {
      tryRow(notes.errors, offer.line, () => {
        const cells = cellsOf(offer);
        cells.size ??= labels[i]?.slice(0, 100) || undefined;
        const path = pathOf(childText(offer, 'categoryid'), categories);
        rows.push({ row: offer.line, cells, path });
      });
    }
  }
  return rows.sort((a, b) => a.row - b.row);
}
