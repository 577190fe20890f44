import { postQuote, putCart, type DeliveryMethod, type Line } from '@kids-store/core';
import { randomUUID } from 'expo-crypto';
import { claimCart, rememberQuote, useCart } from '~/store/cart';
import { exchangeCart, idsOf, type SyncRequest } from '~/store/cartSync';
import { useSession } from '~/store/session';
import { call } from './client';
import { hasStatus } from './errors';
import { UNKEPT } from './prices';
import { routeQuery } from './queries';

/** Unit prices and stock do not depend on quantities, so a tap on a stepper needs no request. */
const oneOfEach = (lines: Line[]) => idsOf(lines).map((variantId) => ({ variantId, qty: 1 }));

export const quoteLines = (lines: Line[]) => call(postQuote, { body: { lines } });

async function requote(lines: Line[]) {
  const quote = await quoteLines(lines);
  rememberQuote(lines, quote);
  return quote;
}

const FRESH = { ...UNKEPT, staleTime: 0 };

/** Prices, stock and the shopper's balance. Each reply updates the goods kept with the cart. */
export function cartQuoteQuery(cart: Line[], userId?: string) {
  const lines = oneOfEach(cart);
  const query = routeQuery(postQuote, { body: { lines } });
  return {
    ...query,
    ...FRESH,
    queryKey: [...query.queryKey, userId],
    queryFn: () => requote(lines),
  };
}

/** What the chosen way of delivery can supply of each line. */
export const sourceQuoteQuery = (
  cart: Line[],
  deliveryMethod: DeliveryMethod,
  storeId?: string
) => ({
  ...routeQuery(postQuote, { body: { lines: oneOfEach(cart), deliveryMethod, storeId } }),
  ...FRESH,
});

async function send(body: SyncRequest) {
  try {
    return await call(putCart, { body });
  } catch (error) {
    // A refused request changed nothing, and repeating it would hold up every later edit.
    if (hasStatus(error, 400)) useCart.setState({ unanswered: null });
    throw error;
  }
}

async function sync() {
  const { user } = useSession.getState();
  if (!user) return;
  claimCart(user.id);
  await exchangeCart({ read: useCart.getState, write: useCart.setState, send, newId: randomUUID });
  const { lines, goods } = useCart.getState();
  if (lines.some((line) => !goods[line.variantId])) await requote(lines);
}

let running = Promise.resolve();
let queued = false;

/** Exchanges the cart with the server. It never fails: what was not sent waits for the next time. */
export function syncCart(): Promise<void> {
  if (!queued) {
    queued = true;
    running = running
      .then(() => {
        queued = false;
        return sync();
      })
      .catch(() => {});
  }
  return running;
}
