import type { ProductVariant } from '@kids-store/core';
import type { OpenedCard } from '~/store/openedCard';

/** The size to open on: a filtered one, then one in stock, then the one whose price the card showed. */
export function openingVariant(variants: ProductVariant[], { card, sizes }: OpenedCard) {
  const wishes: ((variant: ProductVariant) => boolean)[] = [
    ({ size }) => size !== null && Boolean(sizes?.includes(size)),
    ({ maxQty }) => maxQty > 0,
    ({ price }) => price === card?.price,
    ({ oldPrice }) => oldPrice === card?.oldPrice,
  ];
  return wishes.reduce((left, wish) => (left.some(wish) ? left.filter(wish) : left), variants)[0];
}
