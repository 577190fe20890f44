import {
  cancelOrder,
  getBonusCard,
  getOrder,
  listBonusHistory,
  listOrders,
  postDeliveryOptions,
  type Line,
  type Order,
} from '@kids-store/core';
import { useMutation } from '@tanstack/react-query';
import { call } from './client';
import { hasStatus } from './errors';
import { UNKEPT } from './prices';
import { pagedQuery, reload, routeQuery } from './queries';
import { queryClient } from './queryClient';

export const ordersQuery = { ...pagedQuery(listOrders, { query: {} }), staleTime: 0 };

export const openOrdersQuery = routeQuery(listOrders, { query: { open: true } });

export const orderQuery = (id: string) => ({
  ...routeQuery(getOrder, { params: { id } }),
  staleTime: 0,
});

export const deliveryOptionsQuery = (lines: Line[]) => ({
  ...routeQuery(postDeliveryOptions, { body: { lines } }),
  ...UNKEPT,
});

/** Shows a new or changed order everywhere, with the points that it moved. */
export function showOrder(order: Order): void {
  queryClient.setQueryData(orderQuery(order.id).queryKey, order);
  void reload(listOrders, getBonusCard, listBonusHistory);
}

export const useCancelOrder = (id: string) =>
  useMutation({
    mutationFn: () => call(cancelOrder, { params: { id } }),
    onSuccess: showOrder,
    onError: (error) => hasStatus(error, 409) && reload(getOrder, listOrders),
  });
