import { entryOf } from '../../maps';
import { SlotSet } from '../model/slotSet';
import type { ProductRow } from '../sync/rows';
import type { CategoryRow } from '../tree';
import { Vocabulary } from './vocabulary';
import { joinedWordsOf, PREPOSITIONS, stemOf, wordsOf } from './words';

/**
 * `lead` is a title's first word, `subject` the rest up to its first preposition, and `details` the
 * description and sizes.
 */
export type Field = 'lead' | 'subject' | 'title' | 'brand' | 'details';

/** What it takes to remove a product from the index again. */
export interface IndexedText {
  title: string;
  brand: string | null;
  detailStems: string[];
  skus: string[];
}

export const skuKey = (sku: string): string => sku.toLowerCase();

const namingWords = (text: string) => [...wordsOf(text), ...joinedWordsOf(text)];

/** Calls `visit` with each word of a product's title and brand. */
function eachName({ title, brand }: IndexedText, visit: (field: Field, word: string) => void) {
  let field: Field = 'subject';
  for (const [i, word] of wordsOf(title).entries()) {
    if (PREPOSITIONS.has(word)) field = 'title';
    visit(i === 0 ? 'lead' : field, word);
  }
  for (const word of joinedWordsOf(title)) visit(field, word);
  for (const word of namingWords(brand ?? '')) visit('brand', word);
}

/** Which products and categories hold each stem. */
export class TextIndex {
  readonly vocabulary = new Vocabulary();
  readonly products: Record<Field, Map<string, SlotSet>> = {
    lead: new Map(),
    subject: new Map(),
    title: new Map(),
    brand: new Map(),
    details: new Map(),
  };
  readonly categories = new Map<string, string[]>();
  readonly bySku = new Map<string, number[]>();
  private categoryWords: string[] = [];

  add(slot: number, { title, brand, description, variants }: ProductRow): IndexedText {
    const details = [description, ...(variants ?? []).map((variant) => variant.size)].join(' ');
    const text = {
      title,
      brand,
      detailStems: [...new Set(wordsOf(details).map(stemOf))],
      skus: (variants ?? []).map((variant) => skuKey(variant.sku)),
    };
    eachName(text, (field, word) => {
      this.vocabulary.add(word);
      this.post(field, stemOf(word), slot);
    });
    for (const stem of text.detailStems) this.post('details', stem, slot);
    for (const sku of text.skus) this.bySku.set(sku, [slot].concat(this.bySku.get(sku) ?? []));
    return text;
  }

  delete(slot: number, text: IndexedText): void {
    eachName(text, (field, word) => {
      this.vocabulary.delete(word);
      this.unpost(field, stemOf(word), slot);
    });
    for (const stem of text.detailStems) this.unpost('details', stem, slot);
    for (const sku of text.skus) {
      const others = this.bySku.get(sku)?.filter((other) => other !== slot);
      if (others?.length) this.bySku.set(sku, others);
      else this.bySku.delete(sku);
    }
  }

  setCategories(rows: CategoryRow[]): void {
    for (const word of this.categoryWords) this.vocabulary.delete(word);
    this.categories.clear();
    this.categoryWords = rows.flatMap(({ id, name }) => {
      const words = namingWords(name);
      for (const word of words) entryOf(this.categories, stemOf(word), () => []).push(id);
      return words;
    });
    for (const word of this.categoryWords) this.vocabulary.add(word);
  }

  /** Whether a title, a brand or a category holds the stem. */
  isName(stem: string): boolean {
    const { lead, subject, title, brand } = this.products;
    return [lead, subject, title, brand, this.categories].some((names) => names.has(stem));
  }

  private post(field: Field, stem: string, slot: number) {
    entryOf(this.products[field], stem, () => new SlotSet()).add(slot);
  }

  private unpost(field: Field, stem: string, slot: number) {
    const slots = this.products[field].get(stem);
    slots?.delete(slot);
    if (slots?.size === 0) this.products[field].delete(stem);
  }
}
