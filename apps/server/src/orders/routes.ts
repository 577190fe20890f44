import {
  cancelOrder,
  getOrder,
  listOrders,
  placeOrder,
  postDeliveryOptions,
  postQuote,
} from '@kids-store/core';
import { getAnyOrder, searchOrders, setOrderStatus } from '@kids-store/core/back-office/orders';
import type { Routes } from '../http/serve';
import { deliveryOptionsFor } from './deliveryOptions';
import { findOrders, ordersOf } from './lists';
import { cancelAsShopper, moveAsShop } from './moves';
import { placeOrderFor } from './placing';
import { quoteCart } from './quote';
import { readOrder } from './reading';

const shopperRoutes: Routes = (serve, shop) => {
  serve(postQuote, ({ userId, body }) => quoteCart(shop, userId, body));
  serve(postDeliveryOptions, ({ body }) => deliveryOptionsFor(shop, body.lines));
  serve(placeOrder, ({ userId, headers, body }) =>
    placeOrderFor(shop, userId, headers['idempotency-key'], body)
  );
  serve(listOrders, ({ userId, query }) => ordersOf(shop.db, userId, query.page, query.open));
  serve(getOrder, ({ userId, params }) => readOrder(shop.db, params.id, userId));
  serve(cancelOrder, ({ userId, params }) => cancelAsShopper(shop, params.id, userId));
};

const backOfficeRoutes: Routes = (serve, shop) => {
  serve(searchOrders, ({ query }) => findOrders(shop, query));
  serve(getAnyOrder, ({ params }) => readOrder(shop.db, params.id));
  serve(setOrderStatus, ({ params, body }) => moveAsShop(shop, params.id, body.status));
};

export const orderRoutes: Routes[] = [shopperRoutes, backOfficeRoutes];
