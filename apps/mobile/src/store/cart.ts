import {
  MAX_CART_LINES,
  MAX_LINE_QTY,
  sumOf,
  type Line,
  type Quote,
  type QuoteLine,
} from '@kids-store/core';
import { i18n } from '~/localization/i18n';
import { claimed, GUEST_CART, idsOf, without, type SyncedCart } from './cartSync';
import { persistedStore } from './persisted';
import { onSessionEvent } from './sessionEvents';
import { showToast } from './toast';

/** A line's goods as last quoted, kept so that the Cart works offline. */
export interface Goods extends Omit<QuoteLine, 'qty' | 'lineTotal'> {
  /** The price that the shopper added it at, or has accepted since. */
  agreedPrice: number;
}

interface Cart extends SyncedCart {
  goods: Record<string, Goods | undefined>;
}

const EMPTY: Cart = { ...GUEST_CART, goods: {} };

export const useCart = persistedStore('cart', EMPTY);

export const useCartCount = () => useCart(({ lines }) => sumOf(lines, (line) => line.qty));

export const useCartQty = (variantId: string | null) =>
  useCart(({ lines }) => lines.find((line) => line.variantId === variantId)?.qty ?? 0);

/** What the shopper saw when adding a line, so the Cart can show it offline and notice a new price. */
export type SeenLine = Pick<Goods, 'productId' | 'title' | 'size' | 'imageKey' | 'price'> &
  Partial<Goods>;

function goodsAsSeen(variantId: string, seen: SeenLine, known?: Goods): Goods {
  const { price } = seen;
  const unquoted = { basePrice: price, oldPrice: null, bonusRate: 0, promotion: null };
  return {
    variantId,
    section: known?.section ?? 'children',
    ...(known?.price === price ? known : unquoted),
    maxQty: MAX_LINE_QTY,
    ...seen,
    agreedPrice: price,
  };
}

/** Rewrites the goods of the lines in the cart, and forgets all others. */
const mapGoods = (change: (variantId: string, known?: Goods) => Goods | undefined) =>
  void useCart.setState(({ lines, goods }) => ({
    goods: Object.fromEntries(idsOf(lines).map((id) => [id, change(id, goods[id])])),
  }));

/** Sets a line's quantity; 0 removes it. */
export function setCartQty(variantId: string, qty: number, seen?: SeenLine): void {
  const { lines, goods } = useCart.getState();
  const { [variantId]: known, ...others } = goods;
  if (qty <= 0) return void useCart.setState({ lines: without(lines, [variantId]), goods: others });

  const isNew = !idsOf(lines).includes(variantId);
  if (isNew && lines.length >= MAX_CART_LINES) {
    return showToast(i18n.t('cart.full', { max: MAX_CART_LINES }));
  }
  const line = { variantId, qty: Math.min(qty, MAX_LINE_QTY) };
  useCart.setState({
    lines: isNew
      ? [...lines, line]
      : lines.map((old) => (old.variantId === variantId ? line : old)),
    goods: seen ? { ...goods, [variantId]: goodsAsSeen(variantId, seen, known) } : goods,
  });
}

/** Removes a line, and offers to put it back where it was. */
export function removeFromCart(variantId: string): void {
  const before = useCart.getState();
  const place = idsOf(before.lines).indexOf(variantId);
  const line = before.lines[place];
  if (!line) return;
  setCartQty(variantId, 0);
  const undo = () => {
    const { lines, goods, ownerId } = useCart.getState();
    if (ownerId !== before.ownerId || lines.length >= MAX_CART_LINES) return;
    const rest = without(lines, [variantId]);
    useCart.setState({
      lines: [...rest.slice(0, place), line, ...rest.slice(place)],
      goods: { ...goods, [variantId]: before.goods[variantId] },
    });
  };
  showToast(i18n.t('cart.removed'), { label: i18n.t('cart.undo'), onPress: undo });
}

/** Takes in fresh prices and stock. A variant that was asked for and not quoted no longer exists. */
export function rememberQuote(asked: Line[], quote: Quote): void {
  const quoted = new Map(quote.lines.map((line) => [line.variantId, line]));
  const askedIds = new Set(idsOf(asked));
  mapGoods((id, known) => {
    const line = quoted.get(id);
    if (line) return { ...line, agreedPrice: known?.agreedPrice ?? line.price };
    return known && askedIds.has(id) ? { ...known, maxQty: 0 } : known;
  });
}

export const acceptPrices = () =>
  mapGoods((_, known) => known && { ...known, agreedPrice: known.price });

export function claimCart(userId: string): void {
  const { ownerId, leftBehind } = useCart.getState();
  if (ownerId === userId && !leftBehind) return;
  useCart.setState((cart) => claimed(cart, userId));
  mapGoods((_, known) => known);
}

onSessionEvent(({ kind, userId }) => {
  if (kind === 'signedIn') claimCart(userId);
  else if (kind === 'signedOut') useCart.setState(EMPTY);
  else useCart.setState(({ lines }) => ({ leftBehind: idsOf(lines) }));
});
