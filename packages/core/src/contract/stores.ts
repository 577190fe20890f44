import * as z from 'zod';
import { STOCK_LEVELS } from '../rules/stock';
import { id, idParams, listOf } from './fields';
import { defineRoute } from './route';

export const STORE_KINDS = ['store', 'pickupPoint'] as const;
export type StoreKind = (typeof STORE_KINDS)[number];

export const store = z.object({
  id,
  name: z.string(),
  city: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  openHours: z.string(),
  kind: z.enum(STORE_KINDS),
});
export type Store = z.infer<typeof store>;

export const listStores = defineRoute({
  method: 'GET',
  path: '/stores',
  access: 'public',
  tag: 'Catalogue',
  summary: 'Stores and pick-up points',
  query: z.object({ kind: z.enum(STORE_KINDS).optional() }),
  reply: listOf(store),
});

export const getVariantStock = defineRoute({
  method: 'GET',
  path: '/variants/:id/stock',
  access: 'public',
  tag: 'Catalogue',
  summary: "A variant's stock level in every store",
  params: idParams,
  reply: listOf(z.object({ storeId: id, level: z.enum(STOCK_LEVELS) })),
});
