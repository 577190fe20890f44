import * as z from 'zod';
import { day, id, idParams, pageOf, pageQuery, queryList, queryNumber } from '../contract/fields';
import { order } from '../contract/orders';
import { defineRoute } from '../contract/route';

const { status, deliveryMethod } = order.shape;

const orderSearch = pageQuery
  .extend({
    status: queryList(status).optional(),
    deliveryMethod: deliveryMethod.optional(),
    storeId: id.optional().describe('The store or pick-up point'),
    from: day.optional().describe("The first day of placing, in the shop's time zone"),
    to: day.optional().describe('The last day of placing'),
    number: queryNumber(z.int().min(0)).optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Must not be before `from`',
  });
export type OrderSearch = z.infer<typeof orderSearch>;

const backOffice = { access: 'admin', tag: 'Back office' } as const;

export const searchOrders = defineRoute({
  ...backOffice,
  method: 'GET',
  path: '/admin/orders',
  summary: "Everyone's orders, newest first",
  query: orderSearch,
  reply: pageOf(order),
});

export const getAnyOrder = defineRoute({
  ...backOffice,
  method: 'GET',
  path: '/admin/orders/:id',
  summary: 'One order',
  params: idParams,
  reply: order,
});

export const setOrderStatus = defineRoute({
  ...backOffice,
  method: 'POST',
  path: '/admin/orders/:id/status',
  summary: 'Move an order one step on, or cancel it',
  params: idParams,
  body: z.object({ status }),
  reply: order,
  refusals: ['wrong_status'],
});
