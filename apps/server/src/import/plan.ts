import type { BasisPoints } from '@kids-store/core';
import { MAX_CATEGORY_LEVELS } from '@kids-store/core/back-office/catalogue';
import type { FileNote, ImportOptions, ImportReport } from '@kids-store/core/back-office/import';
import { randomUUID } from 'node:crypto';
import type { Shelf } from '../stock/shelves';
import type { Entry } from './entries';
import type { Item, ProductFields } from './items';
import { shelfKey, type ProductRow, type Stored, type VariantRow } from './stored';
import { batchesOf } from './turns';
import { tidyLine, tidyText } from './words';

/** The rows that a file adds or changes. */
export interface Plan {
  products: ProductRow[];
  variants: VariantRow[];
  shelves: Shelf[];
  counts: ImportReport['variants'];
}

interface Context {
  stored: Stored;
  options: ImportOptions;
  defaultBonusRate: BasisPoints;
  warnings: FileNote[];
}

const BLANK_PRODUCT = {
  groupKey: null,
  brand: null,
  title: '',
  description: '',
  gender: 'none',
  ageMinMonths: null,
  ageMaxMonths: null,
} as const;

/** `row` with the fields that are given, or `row` itself when they change nothing. */
function edited<Row extends object>(row: Row, fields: Partial<Row>): Row {
  const changes = Object.entries(fields).filter(([field, value]) => {
    const now: unknown = row[field as keyof Row];
    if (value === undefined || value === now) return false;
    // Reading tidies white space, which alone is no change.
    return (
      typeof now !== 'string' || value !== (field === 'description' ? tidyText : tidyLine)(now)
    );
  });
  return changes.length > 0 ? { ...row, ...Object.fromEntries(changes) } : row;
}

const says = (value: unknown) => value != null && value !== '' && value !== 'none';

/** Sheets often fill a product's own columns in only one of its rows: the first value stands. */
function productFieldsOf(items: Item[]): ProductFields {
  const pick = <F extends keyof ProductFields>(field: F) => {
    const values = items.map(({ product }) => product[field]);
    return values.find(says) ?? values.find((value) => value !== undefined);
  };
  const products = items.map(({ product }) => product);
  const ages =
    products.find((p) => says(p.ageMinMonths ?? p.ageMaxMonths)) ??
    products.find((p) => p.ageMinMonths !== undefined);
  return {
    title: pick('title'),
    brand: pick('brand'),
    description: pick('description'),
    gender: pick('gender'),
    ageMinMonths: ages?.ageMinMonths,
    ageMaxMonths: ages?.ageMaxMonths,
  };
}

/** The entries of each product. A group takes over the product of a member that had no group. */
async function productsOf(entries: Entry[], stored: Stored) {
  const products = new Map<
    string | Entry,
    { members: Entry[]; before?: ProductRow; group?: string }
  >();
  const named = new Set(entries.map(({ item }) => item.group));
  const groups = new Map(stored.groups);
  const taken = new Set<string>();
  const formerOf = ({ item }: Entry) =>
    stored.products.get(stored.variantsBySku.get(item.sku)?.productId ?? '');

  for await (const batch of batchesOf(entries)) {
    for (const entry of batch) {
      const { group } = entry.item;
      const former = formerOf(entry);
      if (!group || groups.has(group) || !former || former.groupKey) continue;
      if (!named.has(former.id) && !taken.has(former.id)) {
        groups.set(group, former);
        taken.add(former.id);
      }
    }
  }
  for await (const batch of batchesOf(entries)) {
    for (const entry of batch) {
      const { group } = entry.item;
      const before = group ? groups.get(group) : formerOf(entry);
      const key = before?.id ?? (group ? `new ${group}` : entry);
      const product = products.get(key) ?? { members: [], before };
      product.members.push(entry);
      if (group !== before?.id) product.group ??= group;
      products.set(key, product);
    }
  }
  return [...products.values()].map((product) => ({
    ...product,
    /** What a product that is split off starts from. */
    origin: product.before ?? product.members.map(formerOf).find(Boolean),
  }));
}

function categoryChooser(entries: Entry[], { stored: { categories }, options, warnings }: Context) {
  const russian = entries.some(({ item }) => /[а-я]/i.test(item.product.title ?? ''));
  const usualPath = categories.pathNamed(
    options.category ?? (russian ? 'Разное' : 'Other'),
    options.section
  );
  const cut = new Set<string>();

  return (items: Item[], currentId: string | undefined): string => {
    const placed = items.find(({ path }) => path.length > 0);
    const section = (placed ?? items[0])?.section ?? options.section;
    if (!placed) return currentId ?? categories.idAt(usualPath, section);

    const path = placed.path.slice(0, MAX_CATEGORY_LEVELS);
    const whole = placed.path.join(' / ');
    if (placed.path.length > MAX_CATEGORY_LEVELS && !cut.has(whole)) {
      cut.add(whole);
      const message = `category: ${whole} is deeper than ${MAX_CATEGORY_LEVELS} levels, so its goods go to ${path.at(-1)}`;
      warnings.push({ row: placed.row, message });
    }
    return currentId && categories.isAt(currentId, path, section)
      ? currentId
      : categories.idAt(path, section);
  };
}

export async function planOf(entries: Entry[], context: Context): Promise<Plan> {
  const { stored, defaultBonusRate } = context;
  const plan: Plan = {
    products: [],
    variants: [],
    shelves: [],
    counts: { created: 0, updated: 0, unchanged: 0 },
  };
  const categoryIdOf = categoryChooser(entries, context);

  function planVariant({ item, stock }: Entry, productId: string, productChanged: boolean) {
    const before = stored.variantsBySku.get(item.sku);
    const variant = edited(
      before ?? {
        id: randomUUID(),
        productId,
        sku: item.sku,
        size: null,
        price: 0,
        oldPrice: null,
        bonusRate: defaultBonusRate,
        active: true,
      },
      { ...item.variant, productId }
    );
    const shelves = Array.from(stock, ([storeId, { qty }]) => ({
      variantId: variant.id,
      storeId,
      qty,
    })).filter(
      ({ storeId, qty }) => (stored.shelves.get(shelfKey(variant.id, storeId)) ?? 0) !== qty
    );
    if (variant !== before) plan.variants.push(variant);
    plan.shelves.push(...shelves);
    const changed = productChanged || variant !== before || shelves.length > 0;
    plan.counts[!before ? 'created' : changed ? 'updated' : 'unchanged']++;
  }

  for await (const batch of batchesOf(await productsOf(entries, stored))) {
    for (const { members, before, origin, group } of batch) {
      const items = members.map(({ item }) => item);
      const categoryId = categoryIdOf(items, origin?.categoryId);
      const product = edited<ProductRow>(
        before ?? { ...BLANK_PRODUCT, ...origin, id: randomUUID(), categoryId },
        { ...productFieldsOf(items), categoryId, groupKey: group }
      );
      if (product !== before) plan.products.push(product);
      for (const entry of members) planVariant(entry, product.id, product !== before);
    }
  }
  return plan;
}
