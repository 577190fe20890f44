import { productQuery } from '@kids-store/core';
import type { ListQuery } from '~/api/catalogue';
import type { CategoryTree } from '~/hooks/useCategories';
import type { Filters } from '~/store/listFilters';

/** What a list is of. Filters narrow it, and Reset leaves it. */
export type Scope = Pick<ListQuery, 'q' | 'section' | 'promotion' | 'category'>;

const linkQuery = productQuery.omit({ page: true });

/** A screen's parameters, which may be a link's raw text. A value that makes no sense is left out. */
export function readLink(params: object = {}): { scope: Scope; filters: Filters } {
  const sound = Object.entries(params).filter(
    ([name, value]) => linkQuery.safeParse({ [name]: value }).success
  );
  const { q, section, promotion, category, ...filters } = linkQuery.parse(
    Object.fromEntries(sound)
  );
  const scope = { q: q || undefined, section, promotion };
  return category?.length === 1
    ? { scope: { ...scope, category }, filters }
    : { scope, filters: { ...filters, category } };
}

export function queryOf(scope: Scope, filters: Filters, myStoreIds: string[]): ListQuery {
  const { myStores, priceMin, priceMax, ...rest } = filters;
  const swapped = priceMin !== undefined && priceMax !== undefined && priceMin > priceMax;
  return {
    ...scope,
    ...rest,
    category: filters.category ?? scope.category,
    priceMin: swapped ? priceMax : priceMin,
    priceMax: swapped ? priceMin : priceMax,
    store: myStores && myStoreIds.length > 0 ? myStoreIds : filters.store,
  };
}

/** The values with this one added or taken out; none is `undefined`. */
export function toggled<T>(values: T[] | undefined = [], value: T): T[] | undefined {
  const next = values.includes(value) ? values.filter((v) => v !== value) : [...values, value];
  return next.length > 0 ? next : undefined;
}

/** Categories combine with OR, so a ticked one replaces its own ancestors and descendants. */
export function toggledCategory(tree: CategoryTree, ticked: string[] | undefined, id: string) {
  const unrelated = ticked?.filter((other) => !tree.isUnder(other, id) && !tree.isUnder(id, other));
  return toggled(unrelated, id);
}

export type Counts = Map<string, number>;

export const countsOf = (facet: { value: string; count: number }[] = []): Counts =>
  new Map(facet.map(({ value, count }) => [value, count]));

/** The children of `parentId` that hold matches, passing through levels that offer no choice. */
export function categoryChoices(tree: CategoryTree, counts: Counts, parentId?: string) {
  const within = (id?: string) => tree.childrenOf(id).filter((child) => counts.has(child.id));
  let choices = within(parentId);
  while (choices.length === 1 && within(choices[0]?.id).length > 0) {
    choices = within(choices[0]?.id);
  }
  return choices;
}
