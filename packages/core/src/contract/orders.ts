import * as z from 'zod';
import { DELIVERY_METHODS } from '../rules/delivery';
import { ORDER_STATUSES } from '../rules/orderMoves';
import { lines } from './cart';
import { SECTIONS } from './catalogue';
import {
  day,
  id,
  idParams,
  instant,
  money,
  pageOf,
  pageQuery,
  phone,
  points,
  queryFlag,
  text,
} from './fields';
import { appliedPromotion } from './promotions';
import { defineRoute } from './route';
import { store } from './stores';

export const PAYMENTS = ['cash', 'card'] as const;
export type Payment = (typeof PAYMENTS)[number];

const deliveryMethod = z.enum(DELIVERY_METHODS);
const status = z.enum(ORDER_STATUSES);

export const address = z.object({
  city: text(100),
  street: text(200),
  house: text(30),
  flat: text(30, 0).nullish(),
  comment: text(500, 0).nullish(),
});
export type Address = z.infer<typeof address>;

export const quoteLine = z.object({
  variantId: id,
  productId: id,
  section: z.enum(SECTIONS),
  title: z.string(),
  size: z.string().nullable(),
  imageKey: z.string().nullable(),
  qty: z.int(),
  price: money.describe('The effective unit price'),
  basePrice: money.describe('The unit price before any promotion'),
  oldPrice: money.nullable().describe('The crossed-out unit price'),
  lineTotal: money,
  bonusRate: z.number(),
  promotion: appliedPromotion.nullable(),
  maxQty: z.int().describe('What the chosen source, or else the best one, can supply; 99 at most'),
});
export type QuoteLine = z.infer<typeof quoteLine>;

export const quote = z.object({
  lines: z.array(quoteLine).describe('In the order sent. An unknown variant has no line'),
  subtotal: money,
  discount: money,
  bonusBalance: z.int().describe('0 for a guest'),
  bonusMax: z.int(),
  bonusSpent: z.int(),
  bonusEarned: z.int(),
  deliveryFee: money,
  total: money,
  shortLineIds: z.array(id).describe('Lines that are short, withdrawn or unknown'),
});
export type Quote = z.infer<typeof quote>;

export const deliveryOptions = z.object({
  methods: z.array(
    z.object({
      method: deliveryMethod,
      fee: money,
      expectedOn: day.describe("A day in the shop's time zone"),
      unavailable: z.enum(['warehouseShort', 'noStoreHasAll', 'noPlaces']).nullable(),
      shortLineIds: z.array(id),
    })
  ),
  stores: z
    .array(
      z.object({ storeId: id, short: z.array(z.object({ variantId: id, available: z.int() })) })
    )
    .describe('Every store, with the lines it cannot supply'),
});
export type DeliveryOptions = z.infer<typeof deliveryOptions>;

export const orderRequest = z
  .object({
    lines: lines.min(1),
    deliveryMethod,
    storeId: id.nullish(),
    address: address.nullish(),
    phone,
    bonusSpent: points.nullish(),
    paymentOnReceipt: z.enum(PAYMENTS),
    expectedTotal: money.describe('The total that the shopper confirmed'),
  })
  .superRefine((request, context) => {
    const needed = request.deliveryMethod === 'courier' ? 'address' : 'storeId';
    if (!request[needed]) {
      context.addIssue({ code: 'custom', path: [needed], message: 'Required for this method' });
    }
  });
export type OrderRequest = z.infer<typeof orderRequest>;

export const orderLine = z.object({
  orderId: id,
  variantId: id,
  productId: id,
  section: z.enum(SECTIONS),
  titleSnapshot: z.string(),
  sizeSnapshot: z.string().nullable(),
  priceSnapshot: money.describe('The effective unit price'),
  imageKey: z.string().nullable(),
  qty: z.int(),
});
export type OrderLine = z.infer<typeof orderLine>;

export const order = z.object({
  id,
  number: z.string(),
  userId: id,
  status,
  deliveryMethod,
  storeId: id.nullable(),
  store: store.nullable(),
  address: address.nullable(),
  phone: z.string().nullable().describe('Null once the shopper has deleted their data'),
  subtotal: money,
  discount: money,
  bonusSpent: z.int(),
  bonusEarned: z.int().describe('Credited on delivery'),
  deliveryFee: money,
  total: money,
  paymentOnReceipt: z.enum(PAYMENTS),
  createdAt: instant,
  expectedOn: day,
  collectBy: instant.nullable().describe('Set while the order waits for collection'),
  statusHistory: z.array(z.object({ status, at: instant })),
  lines: z.array(orderLine),
});
export type Order = z.infer<typeof order>;

const own = { access: 'shopper', tag: 'Orders' } as const;

export const postQuote = defineRoute({
  method: 'POST',
  path: '/quote',
  access: 'optional',
  tag: 'Orders',
  summary: 'Price a cart and check its stock. `bonusSpent` is clamped; no method means no fee',
  priced: true,
  body: z.object({
    lines,
    deliveryMethod: deliveryMethod.nullish(),
    storeId: id.nullish(),
    bonusSpent: points.nullish(),
  }),
  reply: quote,
});

export const postDeliveryOptions = defineRoute({
  method: 'POST',
  path: '/delivery-options',
  access: 'public',
  tag: 'Orders',
  summary: 'The fee, date and availability of each method, and of every store, for a cart',
  priced: true,
  body: z.object({ lines: lines.min(1) }),
  reply: deliveryOptions,
});

export const placeOrder = defineRoute({
  ...own,
  method: 'POST',
  path: '/orders',
  summary: 'Place an order. The same key and body returns the first order',
  headers: z.looseObject({ 'idempotency-key': text(200) }),
  body: orderRequest,
  reply: order,
  refusals: ['stock_short', 'bonus_limit', 'price_changed', 'key_reused'],
});

export const listOrders = defineRoute({
  ...own,
  method: 'GET',
  path: '/orders',
  summary: "The shopper's orders, newest first",
  query: pageQuery.extend({ open: queryFlag.optional().describe('Only those still under way') }),
  reply: pageOf(order),
});

export const getOrder = defineRoute({
  ...own,
  method: 'GET',
  path: '/orders/:id',
  summary: 'One order',
  params: idParams,
  reply: order,
});

export const cancelOrder = defineRoute({
  ...own,
  method: 'POST',
  path: '/orders/:id/cancel',
  summary: 'Cancel an order that is created or confirmed',
  params: idParams,
  reply: order,
  refusals: ['wrong_status'],
});
