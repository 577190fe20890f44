import { MAX_LINE_QTY, sumOf, type Line } from '@kids-store/core';
import { persistedStore } from './persisted';

export const useCart = persistedStore<{ lines: Line[] }>('cart', { lines: [] });

export const useCartCount = () => useCart(({ lines }) => sumOf(lines, (line) => line.qty));

export const useCartQty = (variantId: string | null) =>
  useCart(({ lines }) => lines.find((line) => line.variantId === variantId)?.qty ?? 0);

/** What the shopper saw when adding a line, so the Cart can show it offline and notice a new price. */
export interface SeenLine {
  productId: string;
  title: string;
  size: string | null;
  imageKey: string | null;
  price: number;
  section?: 'children' | 'pets';
}

/** Sets a line's quantity; 0 removes it. */
export const setCartQty: (variantId: string, qty: number, seen?: SeenLine) => void = (
  variantId,
  qty
) =>
  useCart.setState(({ lines }) => ({
    lines: [
      ...lines.filter((line) => line.variantId !== variantId),
      ...(qty > 0 ? [{ variantId, qty: Math.min(qty, MAX_LINE_QTY) }] : []),
    ],
  }));
