import { WAREHOUSE_ID } from '../stock/tables';
import { quoted, RowError, tryRow, type FileContents, type Item } from './items';
import type { Stored } from './stored';
import { batchesOf } from './turns';
import { nameKey } from './words';

/** One SKU of a file: its first row, and the stock that all its rows give, by store id. */
export interface Entry {
  item: Item;
  stock: Map<string, { qty: number; row: number }>;
}

function storeFinder(stores: Stored['stores']) {
  const names = new Map(['', 'warehouse', 'склад'].map((name) => [name, [WAREHOUSE_ID]]));
  for (const { id, name } of stores.filter(({ kind }) => kind === 'store')) {
    for (const key of [id, nameKey(name)]) names.set(key, [...(names.get(key) ?? []), id]);
  }
  return (name: string): string => {
    const [id, other] = names.get(nameKey(name)) ?? [];
    if (!id) throw new RowError(`store: no store is called ${quoted(name)}`);
    if (other) throw new RowError(`store: several are called ${quoted(name)}. Give its id`);
    return id;
  };
}

function checkRepeat({ sku, variant }: Item, first: Item) {
  if (variant.price === undefined) return;
  if (variant.price !== first.variant.price || variant.oldPrice !== first.variant.oldPrice) {
    throw new RowError(`sku: ${quoted(sku)} is also in row ${first.row}, with other prices`);
  }
}

/** Joins the rows of each SKU, and notes the rows that clash with the shop or with each other. */
export async function entriesOf({ items, errors }: FileContents, stored: Stored): Promise<Entry[]> {
  const entries = new Map<string, Entry>();
  const titledGroups = new Set(stored.groups.keys());
  const storeIdOf = storeFinder(stored.stores);

  function checkNew({ sku, group, product, variant }: Item) {
    const missing = [
      ...(product.title || titledGroups.has(group ?? '') ? [] : ['a title']),
      ...(variant.price ? [] : ['a price']),
    ];
    if (missing.length > 0) {
      throw new RowError(
        `sku: ${quoted(sku)} is new to the shop, so it needs ${missing.join(' and ')}`
      );
    }
  }

  function take(item: Item) {
    const entry: Entry = entries.get(item.sku) ?? { item, stock: new Map() };
    if (entry.item !== item) checkRepeat(item, entry.item);
    else if (!stored.variantsBySku.has(item.sku)) checkNew(item);

    if (item.stock) {
      const storeId = storeIdOf(item.stock.store);
      const earlier = entry.stock.get(storeId);
      if (earlier && earlier.qty !== item.stock.qty) {
        throw new RowError(`qty: row ${earlier.row} gives ${earlier.qty} for this SKU and store`);
      }
      entry.stock.set(storeId, { qty: item.stock.qty, row: item.row });
    }
    entries.set(item.sku, entry);
    if (item.group && item.product.title) titledGroups.add(item.group);
  }

  for await (const batch of batchesOf(items)) {
    for (const item of batch) tryRow(errors, item.row, () => take(item));
  }
  return [...entries.values()];
}
