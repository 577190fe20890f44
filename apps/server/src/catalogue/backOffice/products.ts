import { PAGE_SIZE } from '@kids-store/core';
import type {
  ProductFields,
  StoredProduct,
  VariantEdit,
  VariantFields,
} from '@kids-store/core/back-office/catalogue';
import type { Db } from '../../db/database';
import { badInput, codeOf, notFound } from '../../errors';
import type { Shop } from '../../shop';
import { bySize } from '../sizes';
import { insertVariants, updateVariant, variantsWhere } from './variants';

/** What each constraint that a valid body can still break means, by its error code. */
const BROKEN: Record<string, Record<string, string>> = {
  '23503': { categoryId: 'No such category' },
  '23514': { ageMaxMonths: 'Must not be below ageMinMonths' },
};

function nameTheField(error: unknown): never {
  const fields = BROKEN[codeOf(error)];
  throw fields ? badInput(fields) : error;
}

/** The fields as stored. A null puts a field back to its default. */
const columnsOf = (fields: Partial<ProductFields>) => ({
  ...fields,
  description: fields.description === null ? '' : fields.description,
  gender: fields.gender === null ? 'none' : fields.gender,
  imageKeys: fields.imageKeys === null ? [] : fields.imageKeys,
  popularity: fields.popularity === null ? 0 : fields.popularity,
  createdAt: fields.createdAt ? new Date(fields.createdAt) : undefined,
});

/** The shopper-facing columns of products, with the section of each. */
export const selectProducts = (db: Db) =>
  db
    .selectFrom('products')
    .select([
      'products.id',
      'categoryId',
      'brand',
      'title',
      'description',
      'gender',
      'ageMinMonths',
      'ageMaxMonths',
      'imageKeys',
      'popularity',
      'createdAt',
    ])
    .select((eb) =>
      eb
        .selectFrom('categories')
        .select('section')
        .whereRef('categories.id', '=', 'categoryId')
        .$asScalar()
        .as('section')
    );

async function withVariants(
  db: Db,
  query: ReturnType<typeof selectProducts>
): Promise<StoredProduct[]> {
  const rows = await query.execute();
  const ids = rows.map((row) => row.id);
  const variants = (await variantsWhere(db, 'productId', ids)).sort(bySize);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    variants: variants.filter((variant) => variant.productId === row.id),
  }));
}

export async function readStoredProduct(db: Db, id: string): Promise<StoredProduct> {
  const [product] = await withVariants(db, selectProducts(db).where('id', '=', id));
  if (!product) throw notFound('product');
  return product;
}

export async function pageOfStoredProducts(
  db: Db,
  { page, sku, categoryId }: { page: number; sku?: string; categoryId?: string }
) {
  let matching = selectProducts(db);
  if (categoryId) matching = matching.where('categoryId', '=', categoryId);
  if (sku) {
    const owner = db.selectFrom('variants').select('productId').where('sku', '=', sku);
    matching = matching.where('id', '=', owner);
  }
  const { total } = await matching
    .clearSelect()
    .select(db.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const sorted = matching.orderBy('createdAt', 'desc').orderBy('id', 'desc');
  const items = await withVariants(db, sorted.limit(PAGE_SIZE).offset((page - 1) * PAGE_SIZE));
  return { items, total, page };
}

export function insertProduct(shop: Shop, fields: ProductFields, variants: VariantFields[]) {
  const { categoryId, title } = fields;
  const { createdAt = shop.clock.now(), ...columns } = columnsOf(fields);
  return shop.db.transaction().execute(async (db): Promise<StoredProduct> => {
    const { id } = await db
      .insertInto('products')
      .values({ ...columns, categoryId, title, createdAt })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(nameTheField);
    const saved = await insertVariants({ ...shop, db }, id, variants, (i) => `variants.${i}.sku`);
    return { ...(await readStoredProduct(db, id)), variants: saved };
  });
}

export function updateProduct(
  shop: Shop,
  id: string,
  fields: Partial<ProductFields>,
  edits: VariantEdit[]
) {
  return shop.db.transaction().execute(async (db) => {
    await db
      .updateTable('products')
      .set({ id, ...columnsOf(fields) })
      .where('id', '=', id)
      .execute()
      .catch(nameTheField);
    const product = await readStoredProduct(db, id);
    for (const [i, edit] of edits.entries()) {
      if (!product.variants.some((variant) => variant.id === edit.id)) {
        throw badInput({ [`variants.${i}.id`]: 'This product has no such variant' });
      }
      await updateVariant({ ...shop, db }, edit.id, edit, `variants.${i}.sku`);
    }
    return edits.length > 0 ? readStoredProduct(db, id) : product;
  });
}
