import type { PromotionDraft } from '@kids-store/core/back-office/promotions';
import { sql } from 'kysely';
import type { Tx } from '../db/database';
import type { Shop } from '../shop';
import { chosenVariantIds } from './items';
import { readPeriod } from './period';
import { noSuchPromotion, onePromotion, promotionWithItems } from './reading';

type Changes = Partial<PromotionDraft>;

/** A field that was not sent stays undefined, which an update skips. */
const detailsOf = ({ terms, bannerKey, discountPercent }: Changes) => ({
  terms: terms === null ? '' : terms,
  bannerKey: bannerKey === '' ? null : bannerKey,
  discountPercent,
});

async function setItems(tx: Tx, id: string, changes: Changes): Promise<void> {
  const variantIds = await chosenVariantIds(tx, changes);
  if (!variantIds) return;
  await tx.deleteFrom('promotionVariants').where('promotionId', '=', id).execute();
  await sql`
    insert into promotion_variants (promotion_id, variant_id)
    select ${id}, unnest(${variantIds}::uuid[])
  `.execute(tx);
}

export function addPromotion({ db, clock, settings }: Shop, draft: PromotionDraft) {
  const now = clock.now();
  const period = readPeriod(draft, { startsAt: now, endsAt: now }, settings.timeZone);
  return db.transaction().execute(async (tx) => {
    const { id } = await tx
      .insertInto('promotions')
      .values({ title: draft.title, ...detailsOf(draft), ...period })
      .returning('id')
      .executeTakeFirstOrThrow();
    await setItems(tx, id, draft);
    return promotionWithItems(tx, id, now);
  });
}

export function changePromotion({ db, clock, settings }: Shop, id: string, changes: Changes) {
  return db.transaction().execute(async (tx) => {
    const current = await onePromotion(tx, id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(noSuchPromotion);
    const period = readPeriod(changes, current, settings.timeZone);
    await tx
      .updateTable('promotions')
      .set({ title: changes.title, ...detailsOf(changes), ...period })
      .where('id', '=', id)
      .execute();
    await setItems(tx, id, changes);
    return promotionWithItems(tx, id, clock.now());
  });
}

export async function endPromotionNow({ db, clock }: Shop, id: string) {
  const now = clock.now();
  await db
    .updateTable('promotions')
    .set({ startsAt: sql`least(starts_at, ${now})`, endsAt: now })
    .where('id', '=', id)
    .where('endsAt', '>', now)
    .execute();
  return promotionWithItems(db, id, now);
}
