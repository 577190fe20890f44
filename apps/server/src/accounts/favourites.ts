import { PAGE_SIZE } from '@kids-store/core';
import type { Db } from '../db/database';
import { badInput, notFound } from '../errors';
import type { Shop } from '../shop';
import { withAccount } from './users';

const MAX_FAVOURITES = 5000;

export async function favouriteIds(db: Db, userId: string): Promise<string[]> {
  const saved = await db
    .selectFrom('favourites')
    .select('productId')
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .execute();
  return saved.map(({ productId }) => productId);
}

export function saveFavourite({ db, clock }: Shop, userId: string, productId: string) {
  return withAccount(db, userId, async (tx) => {
    await tx
      .selectFrom('products')
      .select('id')
      .where('id', '=', productId)
      .executeTakeFirstOrThrow(() => notFound('product'));
    const saved = await favouriteIds(tx, userId);
    if (saved.includes(productId)) return;
    if (saved.length >= MAX_FAVOURITES) {
      throw badInput({ productId: `Favourites hold at most ${MAX_FAVOURITES} products` });
    }
    await tx
      .insertInto('favourites')
      .values({ userId, productId, createdAt: clock.now() })
      .execute();
  });
}

export async function forgetFavourite(db: Db, userId: string, productId: string): Promise<void> {
  await db
    .deleteFrom('favourites')
    .where('userId', '=', userId)
    .where('productId', '=', productId)
    .execute();
}

export async function favouritePage({ db, catalogue }: Shop, userId: string, page: number) {
  const cards = catalogue.cardsOf(await favouriteIds(db, userId));
  const items = cards.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  return { items, total: cards.length, page };
}
