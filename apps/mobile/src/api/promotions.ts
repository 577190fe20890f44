import { getPromotion, listPromotions } from '@kids-store/core';
import { UNKEPT } from './prices';
import { routeQuery } from './queries';

export const promotionsQuery = { ...routeQuery(listPromotions, {}), ...UNKEPT };

export const promotionQuery = (id: string) => ({
  ...routeQuery(getPromotion, { params: { id } }),
  ...UNKEPT,
});
