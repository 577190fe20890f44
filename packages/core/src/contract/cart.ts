import * as z from 'zod';
import { MAX_CART_LINES, MAX_LINE_QTY } from '../rules/cart';
import { id, instant } from './fields';
import { defineRoute } from './route';

export const line = z.object({ variantId: id, qty: z.int().min(1).max(MAX_LINE_QTY) });

export const lines = z
  .array(line)
  .max(MAX_CART_LINES)
  .refine(
    (all) => new Set(all.map(({ variantId }) => variantId)).size === all.length,
    'Each variant may appear once'
  );

export const cart = z.object({ lines: z.array(line.extend({ addedAt: instant })) });
export type Cart = z.infer<typeof cart>;

export const getCart = defineRoute({
  method: 'GET',
  path: '/cart',
  access: 'shopper',
  tag: 'Shopper',
  summary: "The account's cart, oldest line first",
  reply: cart,
});

export const putCart = defineRoute({
  method: 'PUT',
  path: '/cart',
  access: 'shopper',
  tag: 'Shopper',
  summary: 'Replace the cart, apply edits to it, or merge a guest cart into it',
  body: z.object({
    lines,
    base: lines.nullish().describe('The cart last seen: only what differs from it is applied'),
    merge: z.boolean().nullish().describe('Keep the higher quantity of each line'),
    syncId: id.nullish().describe('A repeat of a recent id changes nothing and returns the cart'),
  }),
  reply: cart,
});
