import { toRoubles, type DeliveryOptions, type Line, type Order } from '@kids-store/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { sourceQuoteQuery } from '~/api/cart';
import { sendOrder } from '~/api/placing';
import { placesQuery } from '~/api/stores';
import { priceMoved, totalsOfCart, type CartLine } from '~/hooks/useCartLines';
import { acceptPrices } from '~/store/cart';
import { forgetOutcome, useAttempt, useCheckout, type Draft } from '~/store/checkout';
import { useUser } from '~/store/session';
import { checked, partsAt, startingDraft, startingMethod } from './draft';

export interface CheckoutData {
  wanted: Line[];
  lines: CartLine[];
  balance: number;
  options: DeliveryOptions;
  orders: Order[];
}

/** The chosen store or pick-up point, while the shop still has it. */
function usePlace({ method, ...draft }: Draft) {
  const id = method === 'courier' ? null : draft[method];
  const { data, isLoading } = useQuery({
    ...placesQuery(method === 'courier' ? 'store' : method),
    enabled: id !== null,
  });
  return { place: data?.items.find((place) => place.id === id), placeLoading: isLoading };
}

export function useCheckoutForm({ wanted, lines, balance, options, orders }: CheckoutData) {
  const user = useUser();
  const edits = useCheckout((checkout) => checkout.edits);
  const { sending, outcome } = useAttempt();
  // Chosen once, so that the method never changes under the shopper's finger.
  const [firstMethod] = useState(() => startingMethod(orders, options));
  const draft: Draft = { ...startingDraft(orders, user), method: firstMethod, ...edits };
  const { method } = draft;
  const { place, placeLoading } = usePlace(draft);

  const source = useQuery(sourceQuoteQuery(wanted, method, place?.id)).data;
  const available = new Map(source?.lines.map((line) => [line.variantId, line.maxQty]));
  const short = lines.filter(
    ({ variantId, qty, maxQty }) => qty > Math.min(maxQty, available.get(variantId) ?? maxQty)
  );

  const bonusWanted = draft.points === 'most' ? balance : draft.points;
  const choice = { deliveryMethod: method, balance, bonusWanted: Math.max(0, bonusWanted) };
  const totals = totalsOfCart(lines, choice);
  const { request, faults } = checked({
    lines: lines.map(({ variantId, qty }) => ({ variantId, qty })),
    deliveryMethod: method,
    ...(method === 'courier' ? { address: draft.address } : { storeId: place?.id }),
    phone: draft.phone,
    bonusSpent: totals.bonusSpent,
    paymentOnReceipt: draft.payment,
    expectedTotal: toRoubles(totals.total),
  });

  const [blocked, setBlocked] = useState<{ by?: string }>();
  const [asking, setAsking] = useState(false);
  // The schema looks for the place only once every other field is right.
  const all = method === 'courier' || place ? faults : ['storeId', ...faults];
  const wrong = partsAt(outcome?.kind === 'invalid' ? outcome.fields : blocked ? all : []);

  function send() {
    setAsking(false);
    if (!request) return;
    acceptPrices();
    void sendOrder(request);
  }

  function submit() {
    Keyboard.dismiss();
    const by = short[0]?.variantId ?? partsAt(all)[0];
    setBlocked({ by });
    if (by) return forgetOutcome();
    if (lines.some(priceMoved)) setAsking(true);
    else send();
  }

  const refusedAt = outcome?.kind === 'stockShort' ? outcome.lines[0]?.variantId : wrong[0];
  const stop = outcome ? { by: refusedAt, event: outcome } : { by: blocked?.by, event: blocked };
  const agreed = lines.map((line) => ({ ...line, price: line.agreedPrice }));
  const refusedTotal = outcome?.kind === 'priceChanged' ? outcome.oldTotal : undefined;
  return {
    draft,
    place,
    placeLoading,
    available,
    short,
    totals,
    wrong,
    outcome,
    sending,
    submit,
    /** A new value each time the order is stopped by one of these parts or lines. */
    stoppedBy: (...names: string[]) => names.includes(stop.by ?? '') && stop.event,
    /** Set while the shopper is asked to confirm a changed price. */
    priceQuestion: (asking || refusedTotal !== undefined) && {
      oldTotal: refusedTotal ?? toRoubles(totalsOfCart(agreed, choice).total),
      newTotal: toRoubles(totals.total),
      onConfirm: send,
      onClose() {
        setAsking(false);
        forgetOutcome();
      },
    },
  };
}

export type CheckoutForm = ReturnType<typeof useCheckoutForm>;
