import { bestPromotion, effectivePrice, PAGE_SIZE, toRoubles } from '@kids-store/core';
import type { PreviewedPromotion } from '@kids-store/core/back-office/promotions';
import { sql } from 'kysely';
import { anyOf } from '../db/anyOf';
import type { Shop } from '../shop';
import { chosenVariantIds } from './items';
import { readPeriod } from './period';
import { promotionsIn } from './reading';

/** Prices at the promotion's start, or now if that has passed. Beaten variants come first. */
export async function foreseePromotion(shop: Shop, draft: PreviewedPromotion, page: number) {
  const { db } = shop;
  const now = shop.clock.now();
  const { startsAt } = readPeriod(draft, { startsAt: now, endsAt: now }, shop.settings.timeZone);
  const running = await promotionsIn(db, 'running', startsAt > now ? startsAt : now)
    .selectAll()
    .execute();
  const rivals = new Map(running.filter(({ id }) => id !== draft.id).map((one) => [one.id, one]));
  const variants = await db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    .select(['variants.id', 'sku', 'title', 'price'])
    .select(
      sql<
        string[]
      >`array(select promotion_id::text from promotion_variants where variant_id = variants.id)`.as(
        'promotionIds'
      )
    )
    .where('variants.id', '=', anyOf((await chosenVariantIds(db, draft)) ?? []))
    .orderBy('sku')
    .execute();

  const percent = draft.discountPercent ?? 0;
  const rows = variants.map(({ id, sku, title, price, promotionIds }) => {
    const rival = bestPromotion(promotionIds.flatMap((one) => rivals.get(one) ?? []));
    const rivalPercent = rival?.discountPercent ?? 0;
    const beaten = rival && rivalPercent > 0 && rivalPercent >= percent;
    return {
      variantId: id,
      sku,
      title,
      priceBefore: toRoubles(effectivePrice(price, rivalPercent)),
      priceAfter: toRoubles(effectivePrice(price, Math.max(percent, rivalPercent))),
      beatenBy: beaten ? { id: rival.id, title: rival.title, discountPercent: rivalPercent } : null,
    };
  });
  const beaten = rows.filter((row) => row.beatenBy);
  const items = [...beaten, ...rows.filter((row) => !row.beatenBy)].slice(
    (page - 1) * PAGE_SIZE,
    page * PAGE_SIZE
  );
  return { items, total: rows.length, page, beatenCount: beaten.length };
}
