import { crossedOutPrice, effectivePrice, type Kopecks } from '@kids-store/core';
import { entryOf } from '../../maps';
import type { VariantRow } from '../sync/rows';
import { hasBit, releaseScratch } from './bits';
import type { Promotions } from './promotions';
import { Column, Slots, SlotSet, unionOf } from './slotSet';

export interface Variant {
  id: string;
  slot: number;
  productSlot: number;
  size: string | null;
  basePrice: Kopecks;
  oldPrice: Kopecks | null;
}

/** Ends a product's chain of variants, and is the size code of a variant with no size. */
export const NONE = -1;

/** The active variants, with what filters ask about them laid out by slot. */
export class Variants {
  readonly slots = new Slots();
  readonly byId = new Map<string, Variant>();
  /** The effective price. */
  readonly price = new Column();
  readonly sizeCode = new Column();
  /** The slot of the same product's next variant. */
  readonly next = new Column();
  readonly onSale = new SlotSet();
  readonly inStock = new SlotSet();
  readonly bySize = new Map<string, SlotSet>();
  private readonly byStore = new Map<string, SlotSet>();
  private sources = new Set<string>();

  constructor(private readonly promotions: Promotions) {}

  add(row: VariantRow, productSlot: number, sizeCode: number, next: number): Variant {
    const { id, size, price: basePrice, oldPrice } = row;
    const variant = { id, slot: this.slots.take(), productSlot, size, basePrice, oldPrice };
    this.byId.set(id, variant);
    this.sizeCode.set(variant.slot, sizeCode);
    this.next.set(variant.slot, next);
    if (size) entryOf(this.bySize, size, () => new SlotSet()).add(variant.slot);
    this.stock(variant, row.storeIds);
    this.reprice(variant);
    return variant;
  }

  delete(variant: Variant): void {
    const { id, slot, size } = variant;
    // One that has moved to another product may already be there under the same id.
    if (this.byId.get(id) === variant) this.byId.delete(id);
    if (size) this.bySize.get(size)?.delete(slot);
    for (const promotion of this.promotions.of(id)) promotion.slots.delete(slot);
    this.unstock(variant);
    this.slots.giveBack(slot);
  }

  reprice(variant: Variant): void {
    const { id, slot, basePrice } = variant;
    for (const promotion of this.promotions.of(id)) promotion.slots.add(slot);
    const percent = this.promotions.bestFor(id)?.discountPercent ?? null;
    this.price.set(slot, effectivePrice(basePrice, percent));
    this.onSale.toggle(slot, this.crossedOut(variant) !== null);
  }

  priceOf({ slot }: Variant): Kopecks {
    return this.price.values[slot] ?? 0;
  }

  crossedOut(variant: Variant): Kopecks | null {
    return crossedOutPrice(variant.basePrice, variant.oldPrice, this.priceOf(variant));
  }

  unstock({ slot }: Variant): void {
    for (const slots of this.byStore.values()) slots.delete(slot);
  }

  stock({ slot }: Variant, storeIds: string[] | null): void {
    for (const id of storeIds ?? []) entryOf(this.byStore, id, () => new SlotSet()).add(slot);
    this.inStock.toggle(slot, storeIds?.some((id) => this.sources.has(id)) ?? false);
  }

  /** The variants available at an open store. */
  availableAt(storeId: string): SlotSet | undefined {
    return this.sources.has(storeId) ? this.byStore.get(storeId) : undefined;
  }

  /** Returns the variants that this has put in or out of stock. */
  setSources(ids: string[]): Variant[] {
    this.sources = new Set(ids);
    releaseScratch();
    const available = unionOf(
      ids.map((id) => this.availableAt(id)),
      this.slots.count
    );
    const switched = [...this.byId.values()].filter(
      ({ slot }) => hasBit(available, slot) !== this.inStock.has(slot)
    );
    for (const { slot } of switched) this.inStock.toggle(slot, hasBit(available, slot));
    return switched;
  }
}
