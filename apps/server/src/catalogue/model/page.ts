import { PAGE_SIZE, toRoubles, type ProductCard, type ProductQuery } from '@kids-store/core';
import { releaseScratch } from './bits';
import { bytesOf, encoded } from './json';
import { orderOf, ranked, rankedByTier } from './ranking';
import { FACETS, type ListedProduct, type ReadModel } from './readModel';
import { select } from './selection';
import type { VariantFilter } from './variantFilter';

/** The card at the lowest price among `shown`. Of equal prices it takes the greatest saving. */
export function cardOf(
  { variants }: ReadModel,
  product: ListedProduct,
  shown = product.variants
): ProductCard {
  const prices = shown.map((variant) => variants.priceOf(variant));
  const price = prices.reduce((a, b) => Math.min(a, b));
  const oldPrice = shown
    .filter((_, i) => prices[i] === price)
    .reduce((highest, variant) => Math.max(highest, variants.crossedOut(variant) ?? 0), 0);
  const [only, second] = product.variants;
  return {
    id: product.id,
    title: product.title,
    brand: product.brand,
    imageKey: product.imageKey,
    price: toRoubles(price),
    oldPrice: oldPrice ? toRoubles(oldPrice) : null,
    inStock: product.variants.some(({ slot }) => variants.inStock.has(slot)),
    priceFrom: prices.some((other) => other !== price),
    variantId: only && !second ? only.id : null,
  };
}

function cardJson(model: ReadModel, product: ListedProduct, filter: VariantFilter | null): string {
  const shown = filter && product.variants.filter(({ slot }) => filter.passes(slot));
  if (shown && shown.length < product.variants.length)
    return encoded(cardOf(model, product, shown));
  return (product.card ??= encoded(cardOf(model, product)));
}

/** A `ProductPage`, put together from pieces that were serialised ahead. */
export function pageJson(model: ReadModel, query: ProductQuery): Buffer {
  releaseScratch();
  const { page, sort } = query;
  const { matched, slots, tiers, variants, range, countsOf } = select(model, query);
  const [from, to] = [(page - 1) * PAGE_SIZE, page * PAGE_SIZE];
  const order = orderOf(
    model,
    sort ?? 'popularity',
    variants?.lowestPrice ?? model.lowestPrice.values
  );
  const products =
    tiers && !sort
      ? rankedByTier(model, tiers, matched, from, to)
      : ranked(model, order, slots, from, to);

  const items = products.map((product) => cardJson(model, product, variants)).join();
  let facets = '';
  for (const name of FACETS) facets += `"${name}":${model.facets[name].json(countsOf(name))},`;
  const [min, max] = range.max ? [toRoubles(range.min), toRoubles(range.max)] : [null, null];
  facets += `"price":{"min":${min},"max":${max}}`;
  return bytesOf(
    `{"items":[${items}],"total":${slots.length},"page":${page},"facets":{${facets}}}`
  );
}
