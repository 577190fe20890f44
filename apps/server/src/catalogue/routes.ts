import { getProduct, listCategories, listProducts, suggestSearches } from '@kids-store/core';
import type { Routes } from '../http/serve';
import { backOfficeRoutes } from './backOffice/routes';
import { readProduct } from './product';

const shopperRoutes: Routes = (serve, shop) => {
  serve(listCategories, () => ({ items: shop.catalogue.categories() }));
  serve(listProducts, ({ query }) => shop.catalogue.page(query));
  serve(getProduct, ({ params }) => readProduct(shop, params.id));
  serve(suggestSearches, ({ query }) => ({ items: shop.catalogue.suggest(query.q) }));
};

export const catalogueRoutes: Routes[] = [shopperRoutes, backOfficeRoutes];
