import { AGE_BANDS, ageBandsOf, GENDERS, type Category } from '@kids-store/core';
import { TextIndex, type IndexedText } from '../search/textIndex';
import { collator, compareSizes } from '../sizes';
import type { ProductRow, PromotionRow, StockRow } from '../sync/rows';
import { Tree, type CategoryRow } from '../tree';
import { releaseScratch } from './bits';
import { Facet, keyOfValues, valuesInKey } from './facet';
import { Promotions, type KnownPromotion } from './promotions';
import { Column, Slots, SlotSet } from './slotSet';
import { NONE, Variants, type Variant } from './variants';

export const FACETS = ['category', 'brand', 'gender', 'age', 'size'] as const;
export type FacetName = (typeof FACETS)[number];

export interface ListedProduct {
  id: string;
  slot: number;
  title: string;
  brand: string | null;
  imageKey: string | null;
  variants: Variant[];
  text: IndexedText;
  /** Its card over all its variants, `encoded` when first shown. */
  card: string | null;
}

const inOrderOf = (values: readonly string[]) => (a: string, b: string) =>
  values.indexOf(a) - values.indexOf(b);

/** The listed products and their indexes. Every change touches only the products that it names. */
export class ReadModel {
  tree = new Tree([]);
  readonly promotions = new Promotions();
  readonly variants = new Variants(this.promotions);
  readonly text = new TextIndex();
  readonly facets: Record<FacetName, Facet> = {
    category: new Facet(
      (id) => this.tree.lineOf(id),
      (a, b) => this.tree.placeOf(a) - this.tree.placeOf(b)
    ),
    brand: new Facet(valuesInKey, (a, b) => collator.compare(a, b) || (a < b ? -1 : 1)),
    gender: new Facet(valuesInKey, inOrderOf(GENDERS)),
    age: new Facet(valuesInKey, inOrderOf(AGE_BANDS)),
    size: new Facet(valuesInKey, compareSizes),
  };

  readonly slots = new Slots();
  readonly listed = new SlotSet();
  readonly byId = new Map<string, ListedProduct>();

  // By slot.
  readonly products: (ListedProduct | undefined)[] = [];
  readonly firstVariant = new Column();
  readonly lowestPrice = new Column();
  readonly highestPrice = new Column();
  readonly popularity = new Column();
  readonly createdAt: number[] = [];
  /** The start of the id as a number, which settles nearly every tie without reading the id. */
  readonly idRank = new Column();

  categories(): Category[] {
    releaseScratch();
    const counts = this.facets.category.counted(this.facets.category.count(null));
    return this.tree.rows.map(({ id, parentId, section, name, imageKey }) => {
      return { id, parentId, section, name, imageKey, productCount: counts.get(id) ?? 0 };
    });
  }

  /** Brings prices to this moment. It costs nothing unless a promotion has started or ended. */
  pricedAt(now: Date): this {
    this.repriceMembers(this.promotions.moveTo(now));
    return this;
  }

  setCategories(rows: CategoryRow[]): void {
    this.tree = new Tree(rows);
    this.facets.category.relink();
    this.text.setCategories(rows);
  }

  setSources(storeIds: string[]): void {
    for (const variant of this.variants.setSources(storeIds)) this.summarise(variant.productSlot);
  }

  setPromotions(rows: PromotionRow[], replacedIds?: string[]): void {
    const gone = this.promotions.replace(rows, replacedIds);
    this.repriceMembers(gone.filter((promotion) => promotion.running));
  }

  setStock({ id, storeIds }: StockRow): void {
    const variant = this.variants.byId.get(id);
    if (!variant) return;
    this.variants.unstock(variant);
    this.variants.stock(variant, storeIds);
    this.summarise(variant.productSlot);
  }

  setProduct(id: string, row: ProductRow | null): void {
    const earlier = this.byId.get(id);
    if (earlier) this.unlist(earlier);
    if (!row?.variants) return;

    const slot = this.slots.take();
    const { title, brand, imageKey } = row;
    const sizes = new Set(row.variants.flatMap((variant) => variant.size || []));
    const keys: Record<FacetName, string> = {
      category: row.categoryId,
      brand: brand ?? '',
      gender: row.gender,
      age: keyOfValues(ageBandsOf(row.ageMinMonths, row.ageMaxMonths)),
      size: keyOfValues([...sizes].sort()),
    };
    for (const name of FACETS) this.facets[name].add(slot, keys[name]);

    let first = NONE;
    const variants = row.variants.map((one) => {
      const sizeCode = one.size ? this.facets.size.codeOf(one.size) : NONE;
      const variant = this.variants.add(one, slot, sizeCode, first);
      first = variant.slot;
      return variant;
    });
    const text = this.text.add(slot, row);
    const product = { id, slot, title, brand, imageKey, variants, text, card: null };
    this.byId.set(id, product);
    this.listed.add(slot);
    this.products[slot] = product;
    this.firstVariant.set(slot, first);
    this.popularity.set(slot, row.popularity);
    this.createdAt[slot] = row.createdAt;
    this.idRank.set(slot, parseInt(id.slice(0, 7), 16));
    this.summarise(slot);
  }

  private unlist({ id, slot, variants, text }: ListedProduct) {
    for (const name of FACETS) this.facets[name].delete(slot);
    for (const variant of variants) this.variants.delete(variant);
    this.text.delete(slot, text);
    this.byId.delete(id);
    this.listed.delete(slot);
    this.products[slot] = undefined;
    this.slots.giveBack(slot);
  }

  private repriceMembers(promotions: readonly KnownPromotion[]) {
    for (const { variantIds } of promotions) {
      for (const id of variantIds ?? []) {
        const variant = this.variants.byId.get(id);
        if (!variant) continue;
        this.variants.reprice(variant);
        this.summarise(variant.productSlot);
      }
    }
  }

  /** Takes in a change to a product's variants. */
  private summarise(slot: number) {
    const product = this.products[slot];
    if (!product) return;
    const prices = product.variants.map((variant) => this.variants.priceOf(variant));
    this.lowestPrice.set(
      slot,
      prices.reduce((a, b) => Math.min(a, b))
    );
    this.highestPrice.set(
      slot,
      prices.reduce((a, b) => Math.max(a, b))
    );
    product.card = null;
  }
}
