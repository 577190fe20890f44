import { applyCartEdits, MAX_CART_LINES, type Line } from '@kids-store/core';

export interface SyncRequest {
  lines: Line[];
  base?: Line[];
  merge?: true;
  syncId?: string;
}

export interface SyncedCart {
  lines: Line[];
  /** Null for a guest's cart. */
  ownerId: string | null;
  /** The account's cart as last seen; null until the guest's cart has been merged into it. */
  base: Line[] | null;
  /** Repeated unchanged until it is answered, so the server applies it once. */
  unanswered: SyncRequest | null;
  /** The owner's variants, while their expired session leaves the cart on show. */
  leftBehind: string[] | null;
}

export const GUEST_CART: SyncedCart = {
  lines: [],
  ownerId: null,
  base: null,
  unanswered: null,
  leftBehind: null,
};

export const idsOf = (lines: readonly Pick<Line, 'variantId'>[]) =>
  lines.map((line) => line.variantId);

export const without = (lines: Line[], ids: string[]) =>
  lines.filter((line) => !ids.includes(line.variantId));

/** The cart once `userId` has signed in. Of another person's, only what was added since stays. */
export function claimed(cart: SyncedCart, userId: string): SyncedCart {
  if (cart.ownerId === userId) return { ...cart, leftBehind: null };
  const others = cart.ownerId === null ? [] : (cart.leftBehind ?? idsOf(cart.lines));
  return { ...GUEST_CART, ownerId: userId, lines: without(cart.lines, others) };
}

/** The cart after an order, which the server has taken out of the account's cart too. */
export const afterOrder = ({ lines, base }: SyncedCart, ordered: Line[]) => ({
  lines: without(lines, idsOf(ordered)),
  base: base && without(base, idsOf(ordered)),
});

export function hasUnsentEdits({ lines, base, unanswered }: SyncedCart): boolean {
  if (unanswered || base?.length !== lines.length) return true;
  const known = new Map(base.map((line) => [line.variantId, line.qty]));
  return lines.some((line) => known.get(line.variantId) !== line.qty);
}

function requestFor(cart: SyncedCart, syncId: string): SyncRequest {
  const { lines, base, unanswered } = cart;
  if (unanswered) return unanswered;
  if (!base) return { lines, merge: true, syncId };
  return hasUnsentEdits(cart) ? { lines, base, syncId } : { lines, base };
}

/** The server's cart with the edits made since `sent`, in the order that the shopper sees. */
function rebased(shown: Line[], sent: Line[], base: Line[]): Line[] {
  const places = new Map(shown.map((line, i) => [line.variantId, i]));
  const placeOf = (line: Line) => places.get(line.variantId) ?? places.size;
  return applyCartEdits(base, sent, shown)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .slice(0, MAX_CART_LINES);
}

interface Phone {
  read: () => SyncedCart;
  /** Settles once the change is on disk. */
  write: (change: Partial<SyncedCart>) => unknown;
  send: (request: SyncRequest) => Promise<{ lines: Line[] }>;
  newId: () => string;
}

/** Sends the phone's edits and takes in those made elsewhere. One run at a time for each phone. */
export async function exchangeCart({ read, write, send, newId }: Phone): Promise<void> {
  const { ownerId } = read();
  do {
    const request = requestFor(read(), newId());
    const unanswered = request.syncId ? request : null;
    const superseded = () => read().ownerId !== ownerId || read().unanswered !== unanswered;
    if (unanswered) await write({ unanswered });
    if (superseded()) return;
    const reply = await send(request);
    if (superseded()) return;
    const base = reply.lines.map(({ variantId, qty }) => ({ variantId, qty }));
    write({ base, unanswered: null, lines: rebased(read().lines, request.lines, base) });
  } while (hasUnsentEdits(read()));
}
