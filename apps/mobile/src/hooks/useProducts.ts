import type { ProductCard } from '@kids-store/core';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { productsQuery, type ListQuery } from '~/api/catalogue';
import { useKeptFresh } from './useKeptFresh';

/** The cards of all loaded pages. A product that moved between two pages appears once. */
export function cardsOf({ pages }: InfiniteData<{ items: ProductCard[] }, unknown>): ProductCard[] {
  const cards = pages.flatMap((page) => page.items);
  return [...new Map(cards.map((card) => [card.id, card])).values()];
}

/** A list of products. While a changed query loads, the last one's result stays. */
export function useProducts(query: ListQuery) {
  const products = useInfiniteQuery({ ...productsQuery(query), placeholderData: keepPreviousData });
  useKeptFresh(products, products.data?.pages.length);
  return products;
}
