import * as z from 'zod';
import { defineRoute } from './route';

export const shopInfo = z.object({
  timeZone: z.string(),
  signIn: z.enum(['google', 'standIn']),
  googleWebClientId: z.string().optional().describe('The OAuth client that the web build uses'),
});
export type ShopInfo = z.infer<typeof shopInfo>;

export const getHealth = defineRoute({
  method: 'GET',
  path: '/health',
  access: 'public',
  tag: 'Shop',
  summary: '200 once the server can serve',
  reply: z.object({ status: z.literal('ok') }),
});

export const getShopInfo = defineRoute({
  method: 'GET',
  path: '/shop',
  access: 'public',
  tag: 'Shop',
  summary: "The shop's time zone and its way of signing in",
  reply: shopInfo,
});
