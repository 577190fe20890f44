export const MAX_LINE_QTY = 99;
export const MAX_CART_LINES = 200;

export interface Line {
  variantId: string;
  qty: number;
}

const byVariant = (lines: readonly Line[]) =>
  new Map(lines.map((line) => [line.variantId, line.qty]));

const toLines = (quantities: Map<string, number>): Line[] =>
  Array.from(quantities, ([variantId, qty]) => ({ variantId, qty }));

/** A guest's cart joined to the account's: the higher quantity of each line. */
export function mergeCarts(account: readonly Line[], guest: readonly Line[]): Line[] {
  const merged = byVariant(account);
  for (const { variantId, qty } of guest) {
    merged.set(variantId, Math.max(qty, merged.get(variantId) ?? 0));
  }
  return toLines(merged);
}

/**
 * Applies to `current` only what changed from `base` to `edited`, so others' edits stand. Asking for
 * less never brings back what was removed or lowered elsewhere.
 */
export function applyCartEdits(
  current: readonly Line[],
  base: readonly Line[],
  edited: readonly Line[]
): Line[] {
  const result = byVariant(current);
  const before = byVariant(base);
  const after = byVariant(edited);
  for (const variantId of before.keys()) {
    if (!after.has(variantId)) result.delete(variantId);
  }
  for (const [variantId, qty] of after) {
    const [was = 0, now] = [before.get(variantId), result.get(variantId)];
    if (qty > was) result.set(variantId, qty);
    else if (qty < was && now) result.set(variantId, Math.min(qty, now));
  }
  return toLines(result);
}
