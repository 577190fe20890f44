import {
  bestPromotion,
  effectivePrice,
  MAX_LINE_QTY,
  type AppliedPromotion,
  type DeliveryMethod,
  type Kopecks,
  type Line,
  type PricedLine,
  type Section,
  type Store,
} from '@kids-store/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { storeJson } from '../stock/places';
import { sourceOf } from '../stock/shelves';
import { bestSupply } from '../stock/supply';

export interface BasketRequest {
  lines: Line[];
  deliveryMethod?: DeliveryMethod | null;
  storeId?: string | null;
}

interface VariantFacts {
  variantId: string;
  productId: string;
  section: Section;
  title: string;
  size: string | null;
  imageKey: string | null;
  basePrice: Kopecks;
  oldPrice: Kopecks | null;
  bonusRate: number;
  active: boolean;
  available: number | null;
  promotions: AppliedPromotion[] | null;
}

export interface BasketLine extends VariantFacts, PricedLine {
  promotion: (Omit<AppliedPromotion, 'endsAt'> & { endsAt: Date }) | null;
  maxQty: number;
}

/** Some lines as the database prices and stocks them at one moment. */
export interface Basket {
  /** In the order asked for, without unknown variants. */
  lines: BasketLine[];
  shortLineIds: string[];
  /** The open place with the id asked for, of whatever kind. */
  place: Store | null;
  /** The shopper's bonus card, unless it is closed. */
  card: { balance: number } | null;
  /** The order that has already been placed under the key. */
  earlier: { id: string; requestHash: string } | null;
}

/** What the chosen source has of `variants`' row, or else the most that any one source has. */
function availability({ deliveryMethod, storeId = null }: BasketRequest) {
  if (deliveryMethod && (deliveryMethod !== 'store' || storeId)) {
    return sql`
      select available from stock_levels
      where variant_id = variants.id and store_id = ${sourceOf(deliveryMethod, storeId)}`;
  }
  return bestSupply({ warehouse: !deliveryMethod });
}

function lineOf(facts: VariantFacts, qty: number): BasketLine {
  const running = (facts.promotions ?? []).map((one) => ({ ...one, endsAt: new Date(one.endsAt) }));
  const promotion = bestPromotion(running);
  // Spreading `facts` into a new object takes several times as long.
  return Object.assign(facts, {
    qty,
    promotion,
    price: effectivePrice(facts.basePrice, promotion?.discountPercent ?? null),
    maxQty: facts.active ? Math.min(MAX_LINE_QTY, facts.available ?? 0) : 0,
  });
}

/** Everything that a quote or an order rests on, in one statement and so from one snapshot. */
export async function readBasket(
  db: Db,
  request: BasketRequest,
  { userId, key, now }: { userId?: string | null; key?: string; now: Date }
): Promise<Basket> {
  type Row = Pick<Basket, 'card' | 'place' | 'earlier'> & {
    variants: (VariantFacts | null)[] | null;
  };
  const { rows } = await sql<Row>`
    select
      (
        select json_build_object('balance', balance) from bonus_accounts
        where user_id = ${userId ?? null} and closed_at is null
      ) as card,
      (select ${storeJson} from stores where id = ${request.storeId ?? null} and active) as place,
      (
        select json_build_object('id', id, 'requestHash', request_hash) from orders
        where idempotency_key = ${key ?? null}
      ) as earlier,
      (
        select json_agg((
          select json_build_object(
            'variantId', variants.id, 'productId', products.id, 'title', products.title,
            'section', (select section from categories where id = products.category_id),
            'size', variants.size, 'imageKey', products.image_keys[1], 'active', variants.active,
            'basePrice', variants.price, 'oldPrice', variants.old_price,
            'bonusRate', variants.bonus_rate, 'available', (${availability(request)}),
            'promotions', (
              select json_agg(json_build_object(
                'id', id, 'title', title, 'discountPercent', discount_percent, 'endsAt', ends_at
              ))
              from promotion_variants join promotions on id = promotion_id
              where variant_id = variants.id and starts_at <= ${now} and ends_at > ${now}
            )
          )
          from variants join products on products.id = variants.product_id
          where variants.id = wanted.id
        ) order by wanted.position)
        from unnest((select ${request.lines.map((line) => line.variantId)}::uuid[]))
          with ordinality as wanted (id, position)
      ) as variants`.execute(db);

  const [row] = rows;
  const lines: BasketLine[] = [];
  const shortLineIds: string[] = [];
  for (const [i, { variantId, qty }] of request.lines.entries()) {
    const facts = row?.variants?.[i];
    const line = facts && lineOf(facts, qty);
    if (line) lines.push(line);
    if (!line || line.maxQty < qty) shortLineIds.push(variantId);
  }
  return {
    lines,
    shortLineIds,
    place: row?.place ?? null,
    earlier: row?.earlier ?? null,
    card: row?.card ?? null,
  };
}
