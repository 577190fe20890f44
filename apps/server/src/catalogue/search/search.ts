import { copyOf, isEmpty, keepOnly, noBits, setBit, type Bits } from '../model/bits';
import type { ReadModel } from '../model/readModel';
import { inOtherLayout } from './keyboard';
import { readingsOf, type Latitude, type Reading } from './readings';
import { skuKey } from './textIndex';

export interface Found {
  /** Ever wider sets of products, from the best matches to all of them. */
  tiers: Bits[];
  readings: Reading[];
}

/** Where a word is looked for. Each tier adds one place to those before it. */
const TIERS = ['lead', 'subject', 'title', 'brand', 'category', 'details'] as const;

/** For each tier, the products that hold every word in it or in a better one. */
function match({ text, facets, slots }: ReadModel, readings: Reading[]): Bits[] {
  const tiers: Bits[] = [];
  for (const { own, stems } of readings) {
    const holding = noBits(slots.count);
    TIERS.forEach((place, i) => {
      for (const stem of place === 'details' ? [own] : stems) {
        if (place === 'category') facets.category.addTo(holding, text.categories.get(stem) ?? []);
        else text.products[place].get(stem)?.addTo(holding);
      }
      const tier = tiers[i];
      tiers[i] = tier ? keepOnly(tier, holding) : copyOf(holding);
    });
  }
  return tiers;
}

/**
 * Tries ever freer readings of a query, and stops at the first that finds anything. Filters play no
 * part in that choice, so the counts of every filter are of the same results.
 */
export function search(
  model: ReadModel,
  typed: string,
  unfinished: Latitude['unfinished'] = 'unknownLast'
): Found {
  const attempt = (text: () => string, latitude: Latitude) => (): Found => {
    const readings = readingsOf(model.text, text(), latitude);
    return { readings, tiers: match(model, readings) };
  };
  const asTyped = () => typed;
  const switched = () => inOtherLayout(typed);
  const plainly = attempt(asTyped, { unfinished, typos: false });

  const bySku = model.text.bySku.get(skuKey(typed));
  if (bySku) {
    const { readings, tiers } = plainly();
    const all = [noBits(model.slots.count), ...tiers];
    for (const tier of all) for (const slot of bySku) setBit(tier, slot);
    return { readings, tiers: all };
  }

  for (const next of [
    plainly,
    attempt(asTyped, { unfinished: 'any', typos: false }),
    attempt(switched, { unfinished, typos: false }),
    attempt(asTyped, { unfinished: 'any', typos: true }),
    attempt(switched, { unfinished: 'any', typos: true }),
  ]) {
    const found = next();
    const widest = found.tiers.at(-1);
    if (widest && !isEmpty(widest)) return found;
  }
  return { readings: [], tiers: [noBits(model.slots.count)] };
}
