import { toBasisPoints, toKopecks, toRate, toRoubles } from '@kids-store/core';
import type { StoredVariant, VariantFields } from '@kids-store/core/back-office/catalogue';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/database';
import { badInput, codeOf, notFound } from '../../errors';
import type { Shop } from '../../shop';
import type { CatalogueTables } from '../tables';

const UNIQUE_VIOLATION = '23505';
const SKU_TAKEN = 'Another variant has this SKU';

const storedVariantOf = (row: Selectable<CatalogueTables['variants']>): StoredVariant => ({
  ...row,
  price: toRoubles(row.price),
  oldPrice: row.oldPrice && toRoubles(row.oldPrice),
  bonusRate: toRate(row.bonusRate),
});

/** The optional fields as stored. A null puts a field back to its default. */
const optionalColumns = (
  { size, oldPrice, bonusRate, active }: Partial<VariantFields>,
  { settings }: Pick<Shop, 'settings'>
) => ({
  size,
  oldPrice: oldPrice && toKopecks(oldPrice),
  bonusRate: bonusRate === null ? settings.defaultBonusRate : bonusRate && toBasisPoints(bonusRate),
  active: active === null ? true : active,
});

export async function variantsWhere(db: Db, column: 'id' | 'productId' | 'sku', values: string[]) {
  if (values.length === 0) return [];
  const rows = await db.selectFrom('variants').selectAll().where(column, 'in', values).execute();
  return rows.map(storedVariantOf);
}

/** Returns the new variants in the order given. `skuField` names the SKU of each in an error. */
export async function insertVariants(
  shop: Pick<Shop, 'db' | 'settings'>,
  productId: string,
  variants: VariantFields[],
  skuField: (index: number) => string
): Promise<StoredVariant[]> {
  if (variants.length === 0) return [];
  const values = variants.map((variant) => {
    const optional = optionalColumns(variant, shop);
    const bonusRate = optional.bonusRate ?? shop.settings.defaultBonusRate;
    return { ...optional, bonusRate, productId, sku: variant.sku, price: toKopecks(variant.price) };
  });
  const rows = await shop.db
    .insertInto('variants')
    .values(values)
    .onConflict((conflict) => conflict.column('sku').doNothing())
    .returningAll()
    .execute();

  const unclaimed = new Map(rows.map((row) => [row.sku, storedVariantOf(row)]));
  const taken: Record<string, string> = {};
  const saved = variants.flatMap(({ sku }, index) => {
    const variant = unclaimed.get(sku);
    if (!unclaimed.delete(sku)) taken[skuField(index)] = SKU_TAKEN;
    return variant ?? [];
  });
  if (saved.length < variants.length) throw badInput(taken);
  return saved;
}

export async function updateVariant(
  shop: Pick<Shop, 'db' | 'settings'>,
  id: string,
  fields: Partial<VariantFields>,
  skuField = 'sku'
) {
  const { sku, price } = fields;
  const row = await shop.db
    .updateTable('variants')
    .set({ id, sku, price: price && toKopecks(price), ...optionalColumns(fields, shop) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst()
    .catch((error: unknown) => {
      throw codeOf(error) === UNIQUE_VIOLATION ? badInput({ [skuField]: SKU_TAKEN }) : error;
    });
  if (!row) throw notFound('variant');
  return storedVariantOf(row);
}
