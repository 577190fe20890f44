import {
  addVariant,
  createCategory,
  createProduct,
  editCategory,
  editProduct,
  editVariant,
  findVariants,
  getStoredCategory,
  getStoredProduct,
  getStoredVariant,
  listStoredCategories,
  listStoredProducts,
} from '@kids-store/core/back-office/catalogue';
import { notFound } from '../../errors';
import type { Routes } from '../../http/serve';
import { readCategories } from '../tree';
import { saveCategory } from './categories';
import { insertProduct, pageOfStoredProducts, readStoredProduct, updateProduct } from './products';
import { insertVariants, updateVariant, variantsWhere } from './variants';

function firstOf<T>(what: string, [found]: T[]): T {
  if (!found) throw notFound(what);
  return found;
}

export const backOfficeRoutes: Routes = (serve, shop) => {
  const { db } = shop;

  serve(createCategory, ({ body }) => saveCategory(db, body));
  serve(editCategory, ({ params, body }) => saveCategory(db, body, params.id));
  serve(listStoredCategories, async () => ({ items: await readCategories(db) }));
  serve(getStoredCategory, async ({ params }) => {
    const rows = await db
      .selectFrom('categories')
      .selectAll()
      .where('id', '=', params.id)
      .execute();
    return firstOf('category', rows);
  });

  serve(createProduct, ({ body: { variants, ...fields } }) =>
    insertProduct(shop, fields, variants)
  );
  serve(editProduct, ({ params, body: { variants, ...fields } }) =>
    updateProduct(shop, params.id, fields, variants ?? [])
  );
  serve(listStoredProducts, ({ query }) => pageOfStoredProducts(db, query));
  serve(getStoredProduct, ({ params }) => readStoredProduct(db, params.id));

  serve(addVariant, async ({ params, body }) => {
    const { id } = await readStoredProduct(db, params.id);
    return firstOf('variant', await insertVariants(shop, id, [body], () => 'sku'));
  });
  serve(editVariant, ({ params, body }) => updateVariant(shop, params.id, body));
  serve(findVariants, async ({ query }) => ({
    items: await variantsWhere(db, 'sku', [query.sku]),
  }));
  serve(getStoredVariant, async ({ params }) =>
    firstOf('variant', await variantsWhere(db, 'id', [params.id]))
  );
};
