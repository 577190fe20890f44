import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { productsQuery, type ListQuery } from '~/api/catalogue';
import { useSettled } from '~/hooks/useSettled';
import type { Filters } from '~/store/listFilters';
import type { ProductList } from '../useProductList';

// The grid reads the same queries, so applying a draft needs no further request.
function useFirstPage(query: ListQuery) {
  const { data, isPlaceholderData, isError } = useInfiniteQuery({
    ...productsQuery(query),
    placeholderData: keepPreviousData,
  });
  return { page: data?.pages[0], current: !isPlaceholderData && !isError };
}

/** The filters being edited in the sheet, which reach the list only when applied. */
export function useDraft(list: ProductList) {
  const [filters, setFilters] = useState(list.filters);
  const [resets, setResets] = useState(0);
  const settled = useSettled(filters, 120);
  const live = useFirstPage(list.queryWith(settled));
  // Options come from the category alone, so ticking one greys out others and moves nothing.
  const whole = useFirstPage(list.queryWith({ category: settled.category }));
  return {
    filters,
    resets,
    offered: whole.page?.facets,
    counted: live.page?.facets,
    total: live.current && settled === filters ? live.page?.total : undefined,
    change: (changes: Filters) => setFilters((before) => ({ ...before, ...changes })),
    reset() {
      setFilters({ sort: filters.sort });
      setResets(resets + 1);
    },
  };
}

export type Draft = ReturnType<typeof useDraft>;
