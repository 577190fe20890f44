import * as z from 'zod';
import { id, idParams, instant, listOf, MAX_PRICE, money, points, text } from '../contract/fields';
import { defineRoute } from '../contract/route';

const till = z.object({
  id,
  storeId: id,
  name: z.string(),
  createdAt: instant,
  revokedAt: instant.nullable(),
});

const qr = text(2000).describe('The scanned text');
const receiptId = text(200).describe('Unique for this till');
const lines = z
  .array(
    z.object({
      sku: text(200),
      price: money.max(MAX_PRICE).describe('What the till charges for one, before points'),
      qty: z.int().min(1).max(999),
    })
  )
  .min(1)
  .max(500);

const basket = z.object({ qr, lines, bonusSpent: points.nullish() });
const sale = basket.extend({ receiptId });
export type TillBasket = z.infer<typeof basket>;
export type TillSale = z.infer<typeof sale>;

const outcome = z.object({ bonusEarned: z.int(), bonusSpent: z.int(), balance: z.int() });
const office = { access: 'admin', tag: 'Back office', method: 'POST' } as const;
const atTill = { access: 'till', tag: 'Till', method: 'POST' } as const;
const cardRefusals = ['qr_invalid', 'qr_expired', 'card_closed'] as const;

export const createTill = defineRoute({
  ...office,
  path: '/admin/tills',
  summary: 'Register a till. Its token is shown only here',
  body: z.object({ storeId: id, name: text(200) }),
  reply: till.extend({ token: z.string() }),
});

export const listTills = defineRoute({
  ...office,
  method: 'GET',
  path: '/admin/tills',
  summary: 'All tills, oldest first',
  reply: listOf(till),
});

export const revokeTill = defineRoute({
  ...office,
  path: '/admin/tills/:id/revoke',
  summary: "Stop a till's token for good",
  params: idParams,
  reply: till,
});

export const rotateQrKey = defineRoute({
  ...office,
  path: '/admin/qr-key/rotate',
  summary: 'Sign card codes with a new key. Codes already issued last until they expire',
});

export const verifyCard = defineRoute({
  ...atTill,
  path: '/till/verify',
  summary: 'Check a scanned code',
  body: z.object({ qr }),
  reply: z.object({ cardNumber: z.string(), balance: z.int() }),
  refusals: cardRefusals,
});

export const quoteSale = defineRoute({
  ...atTill,
  path: '/till/quote',
  summary: 'What may be spent and would be earned. Clamps `bonusSpent` and changes nothing',
  body: basket,
  reply: outcome.extend({ bonusMax: z.int() }),
  refusals: cardRefusals,
});

export const recordSale = defineRoute({
  ...atTill,
  path: '/till/sales',
  summary: 'Spend and earn points. A repeat returns the first result',
  body: sale,
  reply: outcome,
  refusals: [...cardRefusals, 'bonus_limit', 'key_reused'],
});

export const getReceipt = defineRoute({
  ...atTill,
  method: 'GET',
  path: '/till/sales/:receiptId',
  summary: "One of this till's sales, with the balance just after it",
  params: z.object({ receiptId }),
  reply: outcome.extend({ at: instant, voidedAt: instant.nullable() }),
});

export const voidSale = defineRoute({
  ...atTill,
  path: '/till/sales/:receiptId/void',
  summary: 'Refund what a sale spent and take back what it earned. A repeat changes nothing',
  params: z.object({ receiptId }),
  reply: z.object({ balance: z.int() }),
});
