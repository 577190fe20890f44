import { toKopecks, type Kopecks, type ProductQuery } from '@kids-store/core';
import { WAREHOUSE_ID } from '../../stock/tables';
import { copyOf, hasBit, keepOnly, noBits, scratch, setBit, type Bits } from './bits';
import type { Counts } from './facet';
import type { ReadModel } from './readModel';
import { unionOf, type SlotSet } from './slotSet';
import { NONE } from './variants';

export interface PriceRange {
  min: Kopecks;
  max: Kopecks;
}

/** Above any price that the database can hold. */
export const NO_PRICE = 2 ** 31 - 1;

/** The filters that one variant has to meet together: price, size, sale, promotion and stock. */
export class VariantFilter {
  /** Whether anything but the size is asked for. */
  readonly beyondSize: boolean;
  /** After `keep`: the lowest price among each kept product's variants that pass, by slot. */
  readonly lowestPrice: Int32Array;
  private readonly min: Kopecks;
  private readonly max: Kopecks;
  /** The variants that pass every filter but the price and the size. */
  private readonly inAnySize: Bits;
  /** Those that also have a wanted size. */
  private readonly allowed: Bits;

  static of(model: ReadModel, query: ProductQuery): VariantFilter | null {
    const { variants, promotions } = model;
    const choices = [
      query.onSale && [variants.onSale],
      query.inStock && [variants.inStock],
      query.promotion?.map((id) => promotions.runningSlots(id)),
      query.store?.map((id) => (id === WAREHOUSE_ID ? undefined : variants.availableAt(id))),
    ].filter((sets) => Array.isArray(sets));
    const asked =
      choices.length > 0 || (query.size ?? query.priceMin ?? query.priceMax) !== undefined;
    return asked ? new VariantFilter(model, query, choices) : null;
  }

  private constructor(
    private readonly model: ReadModel,
    { size, priceMin = 0, priceMax = Infinity }: ProductQuery,
    choices: (SlotSet | undefined)[][]
  ) {
    const { slots, bySize } = model.variants;
    this.min = Math.min(toKopecks(priceMin), NO_PRICE);
    this.max = Math.min(toKopecks(priceMax), NO_PRICE);
    this.beyondSize = choices.length > 0 || this.min > 0 || this.max < NO_PRICE;
    this.lowestPrice = scratch(model.slots.count);
    this.inAnySize = noBits(slots.count).fill(-1);
    for (const sets of choices) keepOnly(this.inAnySize, unionOf(sets, slots.count));
    const sized = size?.map((one) => bySize.get(one));
    this.allowed = sized
      ? keepOnly(copyOf(this.inAnySize), unionOf(sized, slots.count))
      : this.inAnySize;
  }

  passes(slot: number): boolean {
    const price = this.model.variants.price.values[slot] ?? 0;
    return price >= this.min && price <= this.max && hasBit(this.allowed, slot);
  }

  /**
   * The products among `slots` with a variant that passes, and the range of prices that would pass
   * if there were no bounds.
   */
  keep(slots: Int32Array): { kept: Bits; range: PriceRange } {
    const { allowed, min, max, lowestPrice } = this;
    const { firstVariant, next, prices } = this.columns();
    const kept = noBits(this.model.slots.count);
    const range = { min: NO_PRICE, max: 0 };
    for (let i = 0; i < slots.length; i++) {
      const slot = slots[i] ?? 0;
      let lowest = NO_PRICE;
      for (let at = firstVariant[slot] ?? NONE; at !== NONE; at = next[at] ?? NONE) {
        if (!hasBit(allowed, at)) continue;
        const price = prices[at] ?? 0;
        if (price < range.min) range.min = price;
        if (price > range.max) range.max = price;
        if (price >= min && price <= max && price < lowest) lowest = price;
      }
      lowestPrice[slot] = lowest;
      if (lowest < NO_PRICE) setBit(kept, slot);
    }
    return { kept, range };
  }

  /** How many of the products in `slots` would pass with each size alone. */
  countSizes(slots: Int32Array): Counts {
    const { inAnySize, min, max } = this;
    const { firstVariant, next, prices, sizeCode } = this.columns();
    const { facets } = this.model;
    const counts = facets.size.noCounts();
    // Two variants of a product may share a size.
    const lastCounted = facets.size.noCounts().fill(NONE);
    for (let i = 0; i < slots.length; i++) {
      const slot = slots[i] ?? 0;
      for (let at = firstVariant[slot] ?? NONE; at !== NONE; at = next[at] ?? NONE) {
        const code = sizeCode[at] ?? NONE;
        if (code === NONE || !hasBit(inAnySize, at)) continue;
        const price = prices[at] ?? 0;
        if (price < min || price > max || lastCounted[code] === slot) continue;
        lastCounted[code] = slot;
        counts[code] = (counts[code] ?? 0) + 1;
      }
    }
    return counts;
  }

  private columns() {
    const { firstVariant, variants } = this.model;
    return {
      firstVariant: firstVariant.values,
      next: variants.next.values,
      prices: variants.price.values,
      sizeCode: variants.sizeCode.values,
    };
  }
}
