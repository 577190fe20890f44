import {
  placeOrder,
  postDeliveryOptions,
  postQuote,
  listOrders,
  listStores,
  quote,
  type OrderRequest,
} from '@kids-store/core';
import { randomUUID } from 'expo-crypto';
import { i18n } from '~/localization/i18n';
import { rememberQuote, useCart } from '~/store/cart';
import { afterOrder, hasUnsentEdits } from '~/store/cartSync';
import { editDraft, useAttempt, useCheckout, type Outcome } from '~/store/checkout';
import { useSession } from '~/store/session';
import { showToast } from '~/store/toast';
import { syncCart } from './cart';
import { call } from './client';
import { hasStatus, isServerFault } from './errors';
import { showOrder } from './orders';
import { reload } from './queries';

/** What a failure says about the order. Only a 400 or a 409 proves that this body made none. */
function outcomeOf(error: unknown, sent: OrderRequest): Outcome {
  if (!hasStatus(error, 400) && !hasStatus(error, 409)) return { kind: 'unknown' };
  const { body } = error;
  switch (body?.code) {
    case 'stock_short': {
      const ids = quote.shape.shortLineIds.safeParse(body.shortLineIds).data ?? [];
      return { kind: 'stockShort', lines: sent.lines.filter((l) => ids.includes(l.variantId)) };
    }
    case 'bonus_limit': {
      const bonusMax = Number(body.bonusMax);
      editDraft({ points: bonusMax });
      return { kind: 'bonusLimit', bonusMax };
    }
    case 'price_changed': {
      const { data } = quote.safeParse(body.quote);
      if (data) rememberQuote(sent.lines, data);
      return { kind: 'priceChanged', oldTotal: sent.expectedTotal };
    }
    case 'key_reused':
      useCheckout.setState({ key: null });
      void Promise.all([reload(listOrders), syncCart()]);
      return { kind: 'alreadyPlaced' };
    default:
      void reload(listStores);
      return { kind: 'invalid', fields: Object.keys(body?.fields ?? {}) };
  }
}

async function attempt(body: OrderRequest, first: boolean): Promise<Outcome | null> {
  const key = useCheckout.getState().key ?? randomUUID();
  const signedOut = () => useCheckout.getState().key !== key;
  await useCheckout.setState({ key, pending: body });
  // An edit that reached the server after the order would put an ordered line back.
  if (first && hasUnsentEdits(useCart.getState())) await syncCart();
  if (signedOut()) return null;
  try {
    const order = await call(placeOrder, { headers: { 'idempotency-key': key }, body });
    if (signedOut()) return null;
    await useCart.setState((cart) => afterOrder(cart, body.lines));
    useCheckout.setState({ edits: {}, key: null, pending: null });
    showOrder(order);
    return { kind: 'placed', order };
  } catch (error) {
    if (signedOut()) return null;
    if (first && !useSession.getState().user) {
      // The session expired: the shopper signs in and confirms again, under the same key.
      useCheckout.setState({ pending: null });
      return null;
    }
    const outcome = outcomeOf(error, body);
    if (outcome.kind !== 'unknown') {
      useCheckout.setState({ pending: null });
      void reload(postQuote, postDeliveryOptions);
    } else if (first && isServerFault(error)) {
      showToast(i18n.t('common.failed'), { label: i18n.t('common.retry'), onPress: resumeOrder });
    }
    return outcome;
  }
}

async function run(body: OrderRequest, first: boolean) {
  if (useAttempt.getState().sending) return;
  useAttempt.setState({ sending: true, outcome: first ? null : { kind: 'unknown' } });
  const outcome = await attempt(body, first).catch((): Outcome => ({ kind: 'unknown' }));
  useAttempt.setState({ sending: false, outcome });
}

/** Places an order. `useAttempt` tells how it went. */
export const sendOrder = (body: OrderRequest) => run(body, true);

/** Repeats the order whose outcome is not known, if there is one. */
export async function resumeOrder(): Promise<void> {
  const { pending, ownerId } = useCheckout.getState();
  if (pending && ownerId === useSession.getState().user?.id) await run(pending, false);
}

/** Stops repeating it. The key stays, so if it did go through, a changed order is refused. */
export function abandonOrder(): void {
  useCheckout.setState({ pending: null });
  useAttempt.setState({ outcome: null });
}
