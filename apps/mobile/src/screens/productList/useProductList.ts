import { useEffect, useMemo } from 'react';
import { useProducts } from '~/hooks/useProducts';
import { dropListFilters, setListFilters, useListFilters, type Filters } from '~/store/listFilters';
import { useUser } from '~/store/session';
import { queryOf, readLink } from './filters';

/** One screen's list: its scope and first filters come from `params`, the rest from the shopper. */
export function useProductList(screenKey: string, params: object = {}) {
  // A new link can reach a screen that is already open, and then starts afresh.
  const link = JSON.stringify(params);
  const key = screenKey + link;
  const { scope, filters: linked } = useMemo(() => readLink(JSON.parse(link)), [link]);
  const chosen = useListFilters((lists) => lists[key]) ?? linked;
  useEffect(() => () => dropListFilters(key), [key]);

  const myStoreIds = useUser()?.favouriteStoreIds ?? [];
  const filters: Filters = {
    ...chosen,
    myStores: (chosen.myStores && myStoreIds.length > 0) || undefined,
  };
  const queryWith = (others: Filters) => queryOf(scope, others, myStoreIds);
  const query = queryWith(filters);
  return {
    scope,
    filters,
    query,
    queryWith,
    products: useProducts(query),
    replace: (next: Filters) => setListFilters(key, next),
    change: (changes: Filters) => setListFilters(key, { ...filters, ...changes }),
    reset: () => setListFilters(key, { sort: filters.sort }),
  };
}

export type ProductList = ReturnType<typeof useProductList>;
