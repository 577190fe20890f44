import * as z from 'zod';
import { id, idParams, instant, listOf } from './fields';
import { defineRoute } from './route';

export const promotion = z.object({
  id,
  title: z.string(),
  terms: z.string(),
  bannerKey: z.string().nullable(),
  discountPercent: z.int().nullable().describe('Null for a collection, which changes no price'),
  startsAt: instant,
  endsAt: instant.describe('The first moment at which it no longer runs'),
});
export type Promotion = z.infer<typeof promotion>;

/** The promotion that applies to a variant or a cart line. */
export const appliedPromotion = promotion.pick({
  id: true,
  title: true,
  discountPercent: true,
  endsAt: true,
});
export type AppliedPromotion = z.infer<typeof appliedPromotion>;

export const listPromotions = defineRoute({
  method: 'GET',
  path: '/promotions',
  access: 'public',
  tag: 'Catalogue',
  summary: 'The running promotions',
  priced: true,
  reply: listOf(promotion),
});

export const getPromotion = defineRoute({
  method: 'GET',
  path: '/promotions/:id',
  access: 'public',
  tag: 'Catalogue',
  summary: 'One promotion, running or ended. An upcoming one is 404',
  priced: true,
  params: idParams,
  reply: promotion.extend({ state: z.enum(['running', 'ended']) }),
});
