import {
  formatPhone,
  orderRequest,
  type Address,
  type DeliveryMethod,
  type DeliveryOptions,
  type Order,
  type User,
} from '@kids-store/core';
import { ADDRESS_FIELDS, type Draft, type TypedAddress } from '~/store/checkout';

const MOST_ADDRESSES = 3;

const typed = (address?: Address): TypedAddress => ({
  city: address?.city ?? '',
  street: address?.street ?? '',
  house: address?.house ?? '',
  flat: address?.flat ?? '',
  comment: address?.comment ?? '',
});

export const addressKey = ({ city, street, house, flat }: TypedAddress) =>
  [city, street, house, flat].map((part) => part.trim().toLowerCase()).join('\n');

/** The latest different addresses. `orders` are newest first. */
export function earlierAddresses(orders: Order[]): TypedAddress[] {
  const all = orders.flatMap(({ address }) => (address ? [typed(address)] : []));
  const keys = all.map(addressKey);
  return all.filter((one, i) => keys.indexOf(addressKey(one)) === i).slice(0, MOST_ADDRESSES);
}

/** The last order's method if it can bring this cart, or else the first that can. */
export function startingMethod(orders: Order[], { methods }: DeliveryOptions): DeliveryMethod {
  const last = orders[0]?.deliveryMethod ?? 'courier';
  const possible = methods.filter((one) => !one.unavailable).map((one) => one.method);
  return possible.includes(last) ? last : (possible[0] ?? last);
}

/** What the shop already knows of the shopper. Points are never spent unasked. */
export function startingDraft(orders: Order[], user: User | null): Omit<Draft, 'method'> {
  const lastPlace = (method: DeliveryMethod) =>
    orders.find((order) => order.deliveryMethod === method)?.storeId;
  return {
    address: earlierAddresses(orders)[0] ?? typed(),
    store: lastPlace('store') ?? user?.favouriteStoreIds[0] ?? null,
    pickupPoint: lastPlace('pickupPoint') ?? null,
    phone: formatPhone(orders[0]?.phone ?? user?.phone ?? ''),
    points: 0,
    payment: orders[0]?.paymentOnReceipt ?? 'card',
  };
}

/** The parts of the form that can be wrong, from top to bottom. */
const PARTS = ['storeId', ...ADDRESS_FIELDS, 'phone'] as const;
export type Part = (typeof PARTS)[number];

/** The parts that paths such as `address.city` name. */
export const partsAt = (paths: string[]): Part[] =>
  PARTS.filter((part) => paths.some((path) => path.split('.').includes(part)));

/** Checks a request by the server's own schema. */
export function checked(request: object) {
  const { data, error } = orderRequest.safeParse(request);
  return { request: data, faults: error?.issues.map((issue) => issue.path.join('.')) ?? [] };
}
