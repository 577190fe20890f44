import { SECTIONS, type Category, type Section } from '@kids-store/core';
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
  /** A section's first real choice: its roots, or the children of its only root. */
  const topsOf = (section: Section) => {
    const roots = childrenOf().filter((root) => root.section === section);
    const [only] = roots;
    if (!only || roots.length > 1) return roots;
    const children = childrenOf(only.id);
    return children.length > 1 ? children : roots;
  };
  return { get, isUnder, childrenOf, topsOf, tops: () => SECTIONS.flatMap(topsOf) };
}

export type CategoryTree = ReturnType<typeof treeOf>;

export const useCategories = () => useQuery({ ...categoriesQuery, select: treeOf });

const NO_CATEGORIES = treeOf({ items: [] });

/** For screens that work without the tree while it loads. */
export const useCategoryTree = () => useCategories().data ?? NO_CATEGORIES;
