import type { Suggestion } from '@kids-store/core';
import { releaseScratch, slotsOf } from '../model/bits';
import { rankedByTier } from '../model/ranking';
import type { ListedProduct, ReadModel } from '../model/readModel';
import type { Reading } from './readings';
import { search } from './search';
import { isFiller, joinedWordsOf, stemOf, wordsOf } from './words';

const MOST = { phrase: 6, category: 3, brand: 3 };

/** Phrases are taken from the titles of this many best matches. */
const TITLES_READ = 40;
const LONGEST_LEAD_IN = 4;

const stemsOf = (text: string) => [...wordsOf(text), ...joinedWordsOf(text)].map(stemOf);

const holds = (stems: string[], reading: Reading) => stems.some((stem) => reading.stems.has(stem));

function holdsAll(text: string, readings: Reading[]): boolean {
  const stems = stemsOf(text);
  return readings.every((reading) => holds(stems, reading));
}

/** The stretch of a title that holds the typed words, and the same with the word that follows. */
function phrasesOf({ title, brand }: ListedProduct, readings: Reading[]): string[] {
  const parts = title.split(/\s+/);
  const stems = parts.map(stemsOf);
  const places: number[] = [];
  for (const reading of readings) {
    const holding = stems.flatMap((part, i) => (holds(part, reading) ? i : []));
    places.push(holding.find((place) => !places.includes(place)) ?? holding[0] ?? -1);
  }
  const inTitle = places.filter((place) => place >= 0);
  const elsewhere = readings.filter((_, i) => places[i] === -1);
  if (inTitle.length === 0 || !holdsAll(brand ?? '', elsewhere)) return [];

  const [first, last] = [Math.min(...inTitle), Math.max(...inTitle)];
  // A Russian noun inside a title is often inflected by the words before it: набор пустышек.
  const start = first < LONGEST_LEAD_IN && /^[а-яё]/.test(parts[first] ?? '') ? 0 : first;
  const further = parts.findIndex((part, i) => i > last && !wordsOf(part).every(isFiller));
  const ends = /^\p{L}/u.test(parts[further] ?? '') ? [last, further] : [last];
  return ends.map((end) =>
    [...parts.slice(start, end + 1), ...(elsewhere.length > 0 ? [brand] : [])]
      .join(' ')
      .toLowerCase()
      .replace(/[«»"“”()]|[,.;:!]+(?= |$)/g, '')
  );
}

/** The keys with the highest counts. */
const commonest = (counts: Iterable<[string, number]>, most: number) =>
  [...counts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, most)
    .map(([key]) => key);

/** Phrases, categories and brands for what has been typed so far. Each of them has products. */
export function suggest(model: ReadModel, typed: string): Suggestion[] {
  releaseScratch();
  const { tiers, readings } = search(model, typed, 'last');
  const found = tiers.at(-1);
  if (!found) return [];
  const slots = slotsOf(found);
  const named = (facet: 'category' | 'brand', nameOf: (value: string) => string) => {
    const counts = model.facets[facet].counted(model.facets[facet].count(slots));
    const matching = [...counts].filter(([value]) => holdsAll(nameOf(value), readings));
    return commonest(matching, MOST[facet]);
  };
  const categoryName = (id: string) => model.tree.rows[model.tree.placeOf(id)]?.name ?? '';
  const brands = named('brand', (brand) => brand);

  const best = rankedByTier(model, tiers, found, 0, TITLES_READ);
  const phrases = new Map<string, number>();
  for (const phrase of best.flatMap((product) => phrasesOf(product, readings))) {
    phrases.set(phrase, (phrases.get(phrase) ?? 0) + 1);
  }
  for (const brand of brands) phrases.delete(brand.toLowerCase());

  const suggestions = [
    ...commonest(phrases, MOST.phrase).map((text): Suggestion => ({ text, kind: 'phrase' })),
    ...named('category', categoryName).map((id): Suggestion => ({
      text: categoryName(id),
      kind: 'category',
      categoryId: id,
    })),
    ...brands.map((text): Suggestion => ({ text, kind: 'brand' })),
  ];
  if (suggestions.length > 0) return suggestions;
  // A SKU, or words from a description: the titles themselves are the best hint.
  const titles = [...new Set(best.map((product) => product.title))].slice(0, MOST.phrase);
  return titles.map((text) => ({ text, kind: 'phrase' }));
}
