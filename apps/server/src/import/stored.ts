import type { Selectable } from 'kysely';
import { anyOf } from '../db/anyOf';
import type { Tables, Tx } from '../db/database';
import { CategoryTree } from './categories';
import type { Item } from './items';
import { batchesOf } from './turns';

export const VARIANT_COLUMNS = [
  'id',
  'productId',
  'sku',
  'size',
  'price',
  'oldPrice',
  'bonusRate',
  'active',
] as const;
export const PRODUCT_COLUMNS = [
  'id',
  'categoryId',
  'groupKey',
  'title',
  'brand',
  'description',
  'gender',
  'ageMinMonths',
  'ageMaxMonths',
] as const;

export type VariantRow = Pick<Selectable<Tables['variants']>, (typeof VARIANT_COLUMNS)[number]>;
export type ProductRow = Pick<Selectable<Tables['products']>, (typeof PRODUCT_COLUMNS)[number]>;

/** The part of the shop that a file speaks of. */
export interface Stored {
  variantsBySku: Map<string, VariantRow>;
  products: Map<string, ProductRow>;
  /** By group id. An export names a product that has none by its own id. */
  groups: Map<string, ProductRow>;
  /** Shelf quantities by `shelfKey`. */
  shelves: Map<string, number>;
  stores: { id: string; name: string; kind: string }[];
  categories: CategoryTree;
}

export const shelfKey = (variantId: string, storeId: string) => `${variantId}/${storeId}`;

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export async function loadStored(tx: Tx, items: Item[]): Promise<Stored> {
  const stored: Stored = {
    variantsBySku: new Map(),
    products: new Map(),
    groups: new Map(),
    shelves: new Map(),
    stores: await tx.selectFrom('stores').select(['id', 'name', 'kind']).execute(),
    categories: await CategoryTree.load(tx),
  };

  for await (const batch of batchesOf(items)) {
    const variants = await tx
      .selectFrom('variants')
      .select(VARIANT_COLUMNS)
      .where('sku', '=', anyOf(batch.map(({ sku }) => sku)))
      .execute();
    for (const variant of variants) stored.variantsBySku.set(variant.sku, variant);

    const groups = batch.flatMap(({ group }) => group ?? []);
    const ids = [...variants.map((v) => v.productId), ...groups.filter((g) => UUID.test(g))];
    const products = await tx
      .selectFrom('products')
      .select(PRODUCT_COLUMNS)
      .where((row) => row('id', '=', anyOf(ids)).or('groupKey', '=', anyOf(groups)))
      .execute();
    for (const product of products) {
      stored.products.set(product.id, product);
      stored.groups.set(product.groupKey ?? product.id, product);
    }

    if (variants.length === 0 || !batch.some(({ stock }) => stock)) continue;
    const shelves = await tx
      .selectFrom('stockLevels')
      .select(['variantId', 'storeId', 'qty'])
      .where('variantId', '=', anyOf(variants.map(({ id }) => id)))
      .execute();
    for (const { variantId, storeId, qty } of shelves) {
      stored.shelves.set(shelfKey(variantId, storeId), qty);
    }
  }
  return stored;
}
