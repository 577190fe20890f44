import {
  getProduct,
  listCategories,
  listProducts,
  suggestSearches,
  type ProductQuery,
} from '@kids-store/core';
import { UNKEPT } from './prices';
import { pagedQuery, routeQuery } from './queries';

export type ListQuery = Omit<ProductQuery, 'page'>;

export const categoriesQuery = routeQuery(listCategories, {});

export const productsQuery = (query: ListQuery) => ({
  ...pagedQuery(listProducts, { query }),
  ...UNKEPT,
});

export const productQuery = (id: string) => ({
  ...routeQuery(getProduct, { params: { id } }),
  ...UNKEPT,
});

export const suggestionsQuery = (q: string) => routeQuery(suggestSearches, { query: { q } });
