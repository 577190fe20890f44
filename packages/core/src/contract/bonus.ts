import * as z from 'zod';
import { id, instant, pageOf, pageQuery } from './fields';
import { defineRoute } from './route';

export const BONUS_KINDS = ['earn', 'spend', 'expire', 'refund'] as const;
export type BonusKind = (typeof BONUS_KINDS)[number];

export const bonusCard = z.object({
  cardNumber: z.string(),
  qr: z.string().describe('The text in the QR code'),
  qrExpiresAt: instant,
  balance: z.int(),
  updatedAt: instant,
});
export type BonusCard = z.infer<typeof bonusCard>;

export const bonusTransaction = z.object({
  id,
  userId: id,
  kind: z.enum(BONUS_KINDS),
  points: z.int().describe('Signed'),
  source: z.enum(['online', 'store']),
  orderId: id.nullable(),
  orderNumber: z.string().nullable(),
  storeId: id.nullable(),
  storeName: z.string().nullable(),
  at: instant,
});
export type BonusTransaction = z.infer<typeof bonusTransaction>;

export const getBonusCard = defineRoute({
  method: 'GET',
  path: '/bonus',
  access: 'shopper',
  tag: 'Shopper',
  summary: 'The bonus card, with a newly signed code',
  reply: bonusCard,
});

export const listBonusHistory = defineRoute({
  method: 'GET',
  path: '/bonus/history',
  access: 'shopper',
  tag: 'Shopper',
  summary: 'Bonus transactions, newest first',
  query: pageQuery,
  reply: pageOf(bonusTransaction),
});
