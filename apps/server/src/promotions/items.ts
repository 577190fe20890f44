import type { ItemChoice } from '@kids-store/core/back-office/promotions';
import { anyOf } from '../db/anyOf';
import type { Db } from '../db/database';
import { badInput } from '../errors';

const NAMED_AT_MOST = 20;

function refuseUnknown(field: keyof ItemChoice, given: string[], known: string[]): void {
  const found = new Set(known);
  const unknown = [...new Set(given)].filter((value) => !found.has(value));
  if (unknown.length === 0) return;
  const more = unknown.length > NAMED_AT_MOST ? ` and ${unknown.length - NAMED_AT_MOST} more` : '';
  throw badInput({
    [field]: `Not in the catalogue: ${unknown.slice(0, NAMED_AT_MOST).join(', ')}${more}`,
  });
}

async function listed(db: Db, field: 'variantIds' | 'skus', given: string[]) {
  if (given.length === 0) return [];
  const column = field === 'skus' ? 'sku' : 'id';
  const found = await db
    .selectFrom('variants')
    .select(['id', 'sku'])
    .where(column, '=', anyOf(given))
    .execute();
  refuseUnknown(
    field,
    given,
    found.map((variant) => variant[column])
  );
  return found;
}

async function subtrees(db: Db, roots: string[]): Promise<string[]> {
  const found = await db
    .withRecursive('tree(id)', (query) =>
      query
        .selectFrom('categories')
        .select('id')
        .where('id', '=', anyOf(roots))
        .union(
          query
            .selectFrom('categories')
            .innerJoin('tree', 'tree.id', 'categories.parentId')
            .select('categories.id')
        )
    )
    .selectFrom('tree')
    .select('id')
    .execute();
  const ids = found.map(({ id }): string => id);
  refuseUnknown('categoryIds', roots, ids);
  return ids;
}

/** The catalogue's spellings of these brands, in any letter case. */
async function spellings(db: Db, given: string[]): Promise<string[]> {
  const rows = await db.selectFrom('products').select('brand').distinct().execute();
  const brands = rows.flatMap(({ brand }) => brand ?? []);
  const among = (names: string[]) => {
    const folded = new Set(names.map((name) => name.toLowerCase()));
    return (name: string) => folded.has(name.toLowerCase());
  };
  refuseUnknown('brands', given, given.filter(among(brands)));
  return brands.filter(among(given));
}

async function ranged(db: Db, categoryIds: string[], brands: string[]) {
  if (categoryIds.length + brands.length === 0) return [];
  let query = db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    .select('variants.id');
  if (categoryIds.length > 0)
    query = query.where('categoryId', '=', anyOf(await subtrees(db, categoryIds)));
  if (brands.length > 0) query = query.where('brand', '=', anyOf(await spellings(db, brands)));
  const found = await query.execute();
  if (found.length > 0) return found;
  throw badInput({ [brands.length > 0 ? 'brands' : 'categoryIds']: 'No product matches' });
}

/** The chosen variants, or undefined when no choice was sent. Categories and brands narrow each other. */
export async function chosenVariantIds(db: Db, choice: ItemChoice): Promise<string[] | undefined> {
  const { variantIds, skus, categoryIds, brands } = choice;
  if (!(variantIds ?? skus ?? categoryIds ?? brands)) return undefined;
  const variants = [
    ...(await listed(db, 'variantIds', variantIds ?? [])),
    ...(await listed(db, 'skus', skus ?? [])),
    ...(await ranged(db, categoryIds ?? [], brands ?? [])),
  ];
  return [...new Set(variants.map(({ id }) => id))];
}
