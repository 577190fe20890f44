import {
  crossedOutPrice,
  effectivePrice,
  MAX_LINE_QTY,
  pointsEarned,
  toRate,
  toRoubles,
  type Product,
  type ProductVariant,
} from '@kids-store/core';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { notFound } from '../errors';
import type { Shop } from '../shop';
import { bestSupply } from '../stock/supply';
import { selectProducts } from './backOffice/products';
import { bySize } from './sizes';

/** A listed product. It is read from the database, since lists keep no quantities or descriptions. */
export async function readProduct({ db, catalogue }: Shop, productId: string): Promise<Product> {
  const available = bestSupply({ warehouse: true });
  const variants = db
    .selectFrom('variants')
    .select(['id', 'sku', 'size', 'price', available.as('available')])
    .select(['oldPrice as old', 'bonusRate as rate'])
    .where('productId', '=', productId)
    .where('active', '=', true);
  const row = await selectProducts(db)
    .select(jsonArrayFrom(variants).as('variants'))
    .where('id', '=', productId)
    .executeTakeFirst();
  if (!row?.variants.length) throw notFound('product');

  const offers = row.variants.sort(bySize).map((variant): ProductVariant => {
    const promotion = catalogue.promotionOf(variant.id);
    const price = effectivePrice(variant.price, promotion?.discountPercent ?? null);
    const crossedOut = crossedOutPrice(variant.price, variant.old, price);
    return {
      id: variant.id,
      sku: variant.sku,
      size: variant.size,
      price: toRoubles(price),
      oldPrice: crossedOut && toRoubles(crossedOut),
      bonusRate: toRate(variant.rate),
      bonusPoints: pointsEarned([{ price, qty: 1, bonusRate: variant.rate }], 0),
      maxQty: Math.min(MAX_LINE_QTY, variant.available ?? 0),
      promotion,
    };
  });
  return { ...row, createdAt: row.createdAt.toISOString(), variants: offers };
}
