import { PAGE_SIZE, promotionState, type PromotionState } from '@kids-store/core';
import type { Selectable } from 'kysely';
import type { Db, Tables } from '../db/database';
import { notFound } from '../errors';
import type { Shop } from '../shop';

export type StoredPromotion = Selectable<Tables['promotions']>;

export const noSuchPromotion = () => notFound('promotion');

export const onePromotion = (db: Db, id: string) =>
  db.selectFrom('promotions').selectAll().where('id', '=', id);

const shown = (promotion: StoredPromotion) => ({
  ...promotion,
  startsAt: promotion.startsAt.toISOString(),
  endsAt: promotion.endsAt.toISOString(),
});

export function promotionsIn(db: Db, state: PromotionState | undefined, now: Date) {
  const all = db.selectFrom('promotions');
  if (!state) return all;
  if (state === 'ended') return all.where('endsAt', '<=', now);
  return all.where('endsAt', '>', now).where('startsAt', state === 'running' ? '<=' : '>', now);
}

export async function runningPromotions({ db, clock }: Shop) {
  const running = await promotionsIn(db, 'running', clock.now())
    .selectAll()
    .orderBy('discountPercent', (order) => order.desc().nullsLast())
    .orderBy('endsAt')
    .orderBy('id')
    .execute();
  return running.map(shown);
}

export async function announcedPromotion({ db, clock }: Shop, id: string) {
  const promotion = await onePromotion(db, id).executeTakeFirstOrThrow(noSuchPromotion);
  const state = promotionState(promotion, clock.now());
  if (state === 'upcoming') throw noSuchPromotion();
  return { ...shown(promotion), state };
}

export async function promotionWithItems(db: Db, id: string, now: Date) {
  const promotion = await onePromotion(db, id).executeTakeFirstOrThrow(noSuchPromotion);
  const items = await db
    .selectFrom('promotionVariants')
    .select('variantId')
    .where('promotionId', '=', id)
    .orderBy('variantId')
    .execute();
  const variantIds = items.map(({ variantId }) => variantId);
  return { ...shown(promotion), state: promotionState(promotion, now), variantIds };
}

export async function promotionPage(
  { db, clock }: Shop,
  state: PromotionState | undefined,
  page: number
) {
  const now = clock.now();
  const matching = promotionsIn(db, state, now);
  const count = db.fn.countAll<number>().as('total');
  const { total } = await matching.select(count).executeTakeFirstOrThrow();
  const found = await matching
    .selectAll()
    .select((row) =>
      row
        .selectFrom('promotionVariants')
        .select(count)
        .whereRef('promotionId', '=', 'promotions.id')
        .as('variantCount')
    )
    .orderBy('startsAt', 'desc')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  const items = found.map((row) => ({
    ...shown(row),
    state: promotionState(row, now),
    variantCount: row.variantCount ?? 0,
  }));
  return { items, total, page };
}
