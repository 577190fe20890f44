import { getVariantStock, listStores, type StoreKind } from '@kids-store/core';
import { routeQuery } from './queries';

export const placesQuery = (kind: StoreKind) => ({
  ...routeQuery(listStores, { query: { kind } }),
  staleTime: 300_000,
});

/** The stores, without the pick-up points. */
export const storesQuery = placesQuery('store');

export const variantStockQuery = (id: string) => ({
  ...routeQuery(getVariantStock, { params: { id } }),
  staleTime: 0,
});
