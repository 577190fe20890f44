import * as z from 'zod';
import { id, idParams, instant, listOf, text } from '../contract/fields';
import { defineRoute } from '../contract/route';
import { store, STORE_KINDS } from '../contract/stores';

/** What the back office calls the central warehouse, in place of a store's id. */
export const WAREHOUSE = 'warehouse';
export const MAX_STOCK_ITEMS = 200_000;
export const MAX_SHELF_QTY = 1_000_000_000;

const placeFields = z.object({
  name: text(200),
  city: text(100),
  address: text(300, 0).nullish(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  openHours: text(200, 0),
  kind: z.enum(STORE_KINDS),
  active: z.boolean().nullish().describe('False closes the place to shoppers and to new orders'),
});

const place = store.extend({ active: z.boolean() });

const source = z.union([z.literal(WAREHOUSE), id], `Must be a store's id or "${WAREHOUSE}"`);

const shelf = z.object({ storeId: source, qty: z.int(), reserved: z.int() });

const backOffice = { access: 'admin', tag: 'Back office' } as const;

export const createPlace = defineRoute({
  ...backOffice,
  method: 'POST',
  path: '/admin/stores',
  summary: 'Add a store or a pick-up point',
  body: placeFields,
  reply: place,
});

export const editPlace = defineRoute({
  ...backOffice,
  method: 'PATCH',
  path: '/admin/stores/:id',
  summary: 'Edit, close or reopen a place',
  params: idParams,
  body: placeFields.partial(),
  reply: place,
});

export const getPlace = defineRoute({
  ...backOffice,
  method: 'GET',
  path: '/admin/stores/:id',
  summary: 'One store or pick-up point',
  params: idParams,
  reply: place,
});

export const listPlaces = defineRoute({
  ...backOffice,
  method: 'GET',
  path: '/admin/stores',
  summary: 'Every store and pick-up point, closed ones too',
  reply: listOf(place),
});

export const putStock = defineRoute({
  ...backOffice,
  method: 'PUT',
  path: '/admin/stock',
  summary: 'Set what is on the shelves, all or nothing. Reservations stay as they are',
  body: z.object({
    items: z
      .array(z.object({ variantId: id, storeId: source, qty: z.int().min(0).max(MAX_SHELF_QTY) }))
      .max(MAX_STOCK_ITEMS),
  }),
  reply: z.object({
    shortfalls: z
      .array(shelf.extend({ variantId: id }))
      .describe('Shelves of this upload that now hold less than open orders have reserved'),
  }),
});

export const getStock = defineRoute({
  ...backOffice,
  method: 'GET',
  path: '/admin/stock',
  summary: "A variant's shelves and reservations, the warehouse first",
  query: z.object({ variantId: id }),
  reply: listOf(shelf.extend({ updatedAt: instant })),
});
