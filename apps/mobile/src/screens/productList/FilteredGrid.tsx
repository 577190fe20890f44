import type { ProductCard } from '@kids-store/core';
import type { FlashListRef } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ProductGrid } from '~/components/product/ProductGrid';
import { cardsOf } from '~/hooks/useProducts';
import { ListHeader } from './ListHeader';
import { NoProducts } from './NoProducts';
import { FilterSheet } from './sheet/FilterSheet';
import { Toolbar } from './Toolbar';
import { useAppliedFilters } from './useAppliedFilters';
import type { ProductList } from './useProductList';

interface Props {
  list: ProductList;
  /** Scrolls above the toolbar, which otherwise stays in place. */
  intro?: ReactNode;
}

export function FilteredGrid({ list, intro }: Props) {
  const { data } = list.products;
  const cards = useMemo(() => (data ? cardsOf(data) : []), [data]);
  const { values, switches } = useAppliedFilters(list);
  const applied = [...switches, ...values];
  const [sheetOpen, setSheetOpen] = useState(false);

  const grid = useRef<FlashListRef<ProductCard>>(null);
  const shown = hashKey([list.query]);
  useEffect(() => grid.current?.scrollToOffset({ offset: 0, animated: false }), [shown]);

  const nothingToFilter = data?.pages[0]?.total === 0 && applied.length === 0;
  const toolbar = !nothingToFilter && (
    <Toolbar list={list} onOpenSheet={() => setSheetOpen(true)} />
  );
  return (
    <>
      {!intro && toolbar}
      <ProductGrid
        ref={grid}
        query={list.products}
        cards={cards}
        sizes={list.filters.size}
        header={
          <>
            {intro}
            {intro && toolbar}
            <ListHeader list={list} />
          </>
        }
        empty={<NoProducts list={list} applied={applied} />}
      />
      {sheetOpen && <FilterSheet list={list} onClosed={() => setSheetOpen(false)} />}
    </>
  );
}
