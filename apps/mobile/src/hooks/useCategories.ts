import type { Category } from '@kids-store/core';
import { useQuery } from '@tanstack/react-query';
import { categoriesQuery } from '~/api/catalogue';

export function treeOf({ items }: { items: Category[] }) {
  const byId = new Map(items.map((category) => [category.id, category]));
  const get = (id: string | null | undefined) => byId.get(id ?? '');
  const isUnder = (id: string, ancestorId: string): boolean => {
    const parentId = get(id)?.parentId;
    return parentId != null && (parentId === ancestorId || isUnder(parentId, ancestorId));
  };
  /** The children that have products; with no id, the roots. */
  const childrenOf = (id: string | null = null) =>
    items.filter((category) => category.parentId === id && category.productCount > 0);
  return { get, isUnder, childrenOf };
}

export type CategoryTree = ReturnType<typeof treeOf>;

export const useCategories = () => useQuery({ ...categoriesQuery, select: treeOf });

const NO_CATEGORIES = treeOf({ items: [] });

/** For screens that work without the tree while it loads. */
export const useCategoryTree = () => useCategories().data ?? NO_CATEGORIES;
