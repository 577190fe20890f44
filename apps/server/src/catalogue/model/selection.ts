import type { ProductQuery } from '@kids-store/core';
import { search } from '../search/search';
import { addAll, copyOf, keepOnly, leaveOut, noBits, slotsOf, type Bits } from './bits';
import type { Counts } from './facet';
import { FACETS, type FacetName, type ReadModel } from './readModel';
import { NO_PRICE, VariantFilter, type PriceRange } from './variantFilter';

/** What a query matches. It lives in working memory. */
export interface Selection {
  matched: Bits;
  slots: Int32Array;
  /** With a search: ever wider sets of products, from the best matches to all of them. */
  tiers: Bits[] | null;
  variants: VariantFilter | null;
  range: PriceRange;
  /** The counts under every filter but this facet's own. */
  countsOf(name: FacetName): Counts;
}

function rangeOf(model: ReadModel, slots: Int32Array): PriceRange {
  const [lowestPrice, highestPrice] = [model.lowestPrice.values, model.highestPrice.values];
  let [min, max] = [NO_PRICE, 0];
  for (let i = 0; i < slots.length; i++) {
    const slot = slots[i] ?? 0;
    min = Math.min(min, lowestPrice[slot] ?? 0);
    max = Math.max(max, highestPrice[slot] ?? 0);
  }
  return { min, max };
}

export function select(model: ReadModel, query: ProductQuery): Selection {
  const { facets, listed } = model;
  const having = (name: FacetName, values: string[]) =>
    facets[name].addTo(noBits(model.slots.count), values);

  const tiers = query.q ? search(model, query.q).tiers : null;
  const base = tiers?.at(-1) ?? listed.addTo(noBits(model.slots.count));
  if (query.section) keepOnly(base, having('category', model.tree.rootsOf(query.section)));

  const ticked = new Map<FacetName, Bits>();
  for (const name of FACETS) {
    if (query[name]) ticked.set(name, having(name, query[name]));
  }
  function allBut(own: FacetName | null): Bits {
    const bits = copyOf(base);
    for (const [name, products] of ticked) if (name !== own) keepOnly(bits, products);
    return bits;
  }

  // The facets tell which products have a wanted size. The variants settle the rest.
  const variants = VariantFilter.of(model, query);
  const candidates = allBut(null);
  const candidateSlots = slotsOf(candidates);
  const { kept: matched, range } = variants?.keep(candidateSlots) ?? {
    kept: candidates,
    range: rangeOf(model, candidateSlots),
  };
  const narrowed = variants?.beyondSize ? variants : null;
  const slots = narrowed ? slotsOf(matched) : candidateSlots;

  function countsOf(name: FacetName): Counts {
    const facet = facets[name];
    if (narrowed && name === 'size') {
      return narrowed.countSizes(ticked.has(name) ? slotsOf(allBut(name)) : slots);
    }
    if (!ticked.has(name)) return facet.count(slots.length === listed.size ? null : slots);
    if (narrowed) {
      const { kept } = narrowed.keep(slotsOf(leaveOut(allBut(name), candidates)));
      return facet.count(slotsOf(addAll(kept, matched)));
    }
    const unfiltered = ticked.size === 1 && !tiers && !query.section;
    return facet.count(unfiltered ? null : slotsOf(allBut(name)));
  }
  return { matched, slots, tiers, variants, range, countsOf };
}
