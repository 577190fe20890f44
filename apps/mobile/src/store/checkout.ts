import type { DeliveryMethod, Line, Order, OrderRequest, Payment } from '@kids-store/core';
import { create } from 'zustand';
import { persistedStore } from './persisted';
import { onSessionEvent } from './sessionEvents';

export const ADDRESS_FIELDS = ['city', 'street', 'house', 'flat', 'comment'] as const;
export type AddressField = (typeof ADDRESS_FIELDS)[number];
export type TypedAddress = Record<AddressField, string>;

export interface Draft {
  method: DeliveryMethod;
  address: TypedAddress;
  /** The id of the chosen place of each kind. */
  store: string | null;
  pickupPoint: string | null;
  phone: string;
  points: number | 'most';
  payment: Payment;
}

interface Checkout {
  ownerId: string | null;
  /** What the shopper has chosen or typed. The rest comes from their earlier orders. */
  edits: Partial<Draft>;
  /** Kept until an order is known to have used it, so no two attempts can both become orders. */
  key: string | null;
  /** The order whose outcome is not yet known. */
  pending: OrderRequest | null;
}

export const BLANK_CHECKOUT: Checkout = { ownerId: null, edits: {}, key: null, pending: null };

export const useCheckout = persistedStore('checkout', BLANK_CHECKOUT);

export type Outcome =
  | { kind: 'placed'; order: Order }
  | { kind: 'unknown' }
  | { kind: 'stockShort'; lines: Line[] }
  | { kind: 'bonusLimit'; bonusMax: number }
  | { kind: 'priceChanged'; oldTotal: number }
  | { kind: 'alreadyPlaced' }
  | { kind: 'invalid'; fields: string[] };

/** The latest attempt to order. */
export const useAttempt = create<{ sending: boolean; outcome: Outcome | null }>(() => ({
  sending: false,
  outcome: null,
}));

export const forgetOutcome = () => useAttempt.setState({ outcome: null });

/** Whether the server has just refused this much of a variant. */
export const useRefused = ({ variantId, qty }: Line) =>
  useAttempt(
    ({ outcome }) =>
      outcome?.kind === 'stockShort' &&
      outcome.lines.some((line) => line.variantId === variantId && line.qty <= qty)
  );

export function editDraft(change: Partial<Draft>): void {
  useCheckout.setState(({ edits }) => ({ edits: { ...edits, ...change } }));
  forgetOutcome();
}

export function claimCheckout(ownerId: string | null): void {
  if (useCheckout.getState().ownerId === ownerId) return;
  useCheckout.setState({ ...BLANK_CHECKOUT, ownerId });
  forgetOutcome();
}

onSessionEvent(({ kind, userId }) => {
  if (kind !== 'expired') claimCheckout(kind === 'signedIn' ? userId : null);
});
