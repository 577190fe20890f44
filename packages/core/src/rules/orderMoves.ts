import type { DeliveryMethod } from './delivery';

export const ORDER_STATUSES = [
  'created',
  'confirmed',
  'assembling',
  'shipped',
  'readyForPickup',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Each method's states in order, and the one at which the goods leave their source. */
export const ORDER_PATHS: Record<
  DeliveryMethod,
  { states: readonly OrderStatus[]; leavesSourceAt: OrderStatus }
> = {
  courier: {
    states: ['created', 'confirmed', 'assembling', 'shipped', 'delivered'],
    leavesSourceAt: 'shipped',
  },
  pickupPoint: {
    states: ['created', 'confirmed', 'assembling', 'readyForPickup', 'delivered'],
    leavesSourceAt: 'readyForPickup',
  },
  store: {
    states: ['created', 'confirmed', 'assembling', 'readyForPickup', 'delivered'],
    leavesSourceAt: 'delivered',
  },
};

export const COLLECTION_HOURS = 168;

export const isFinished = (status: OrderStatus): boolean =>
  status === 'delivered' || status === 'cancelled';

export const shopperMayCancel = (status: OrderStatus): boolean =>
  status === 'created' || status === 'confirmed';

export function nextStatus(method: DeliveryMethod, status: OrderStatus): OrderStatus | null {
  if (isFinished(status)) return null;
  const { states } = ORDER_PATHS[method];
  return states[states.indexOf(status) + 1] ?? null;
}

/** The back office's moves: one step forward, or a cancellation before the end. */
export function mayMove(method: DeliveryMethod, from: OrderStatus, to: OrderStatus): boolean {
  return to === 'cancelled' ? !isFinished(from) : to === nextStatus(method, from);
}

/** Whether an order in this state still holds its goods as a reservation on the shelf. */
export function holdsReservation(method: DeliveryMethod, status: OrderStatus): boolean {
  const { states, leavesSourceAt } = ORDER_PATHS[method];
  return !isFinished(status) && states.indexOf(status) < states.indexOf(leavesSourceAt);
}
