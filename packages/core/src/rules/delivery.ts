import type { Kopecks } from './money';

export const DELIVERY_METHODS = ['courier', 'store', 'pickupPoint'] as const;
export type DeliveryMethod = (typeof DELIVERY_METHODS)[number];

export const COURIER_FEE: Kopecks = 299_00;
export const FREE_COURIER_FROM: Kopecks = 3_000_00;

/** How much more in goods makes the courier free. */
export const leftToFreeCourier = (goods: Kopecks): Kopecks =>
  Math.max(0, FREE_COURIER_FROM - goods);

export function deliveryFee(method: DeliveryMethod | null | undefined, goods: Kopecks): Kopecks {
  return method === 'courier' && leftToFreeCourier(goods) > 0 ? COURIER_FEE : 0;
}
