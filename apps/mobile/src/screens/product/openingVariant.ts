import type { ProductVariant } from '@kids-store/core';
import type { OpenedCard } from '~/store/openedCard';

/** The size to open on: a filtered one, then one at the price that the card showed, then one in stock. */
export function openingVariant(variants: ProductVariant[], { card, sizes }: OpenedCard) {
  const wishes: ((variant: ProductVariant) => boolean)[] = [
    ({ size }) => size !== null && Boolean(sizes?.includes(size)),
    ({ price }) => price === card?.price,
    ({ maxQty }) => maxQty > 0,
    ({ oldPrice }) => oldPrice === card?.oldPrice,
  ];
  return wishes.reduce((left, wish) => (left.some(wish) ? left.filter(wish) : left), variants)[0];
}
