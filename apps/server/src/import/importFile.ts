import type { FileNote, ImportOptions, ImportReport } from '@kids-store/core/back-office/import';
import { WAREHOUSE } from '@kids-store/core/back-office/stock';
import { sql } from 'kysely';
import type { Tx } from '../db/database';
import { ShopError } from '../errors';
import type { Shop } from '../shop';
import { WAREHOUSE_ID } from '../stock/tables';
import { entriesOf, type Entry } from './entries';
import { FileError } from './items';
import { LIMITS } from './limits';
import { planOf } from './plan';
import { readApart } from './readApart';
import { loadStored } from './stored';
import { writePlan } from './write';

const listed = (notes: FileNote[]) =>
  notes.sort((a, b) => a.row - b.row).slice(0, LIMITS.notesListed);

function refused(errors: FileNote[], details: object = {}): ShopError {
  const [first] = listed(errors);
  const where = first?.row ? `Row ${first.row}: ` : '';
  const more = errors.length > 1 ? ` (and ${errors.length - 1} more)` : '';
  return new ShopError(400, 'bad_file', `Nothing was loaded. ${where}${first?.message}${more}`, {
    errors: listed(errors),
    errorCount: errors.length,
    ...details,
  });
}

/** The file's shelves that hold less than is reserved, whether or not it changed them. */
async function shortfallsOf(tx: Tx, entries: Entry[]): Promise<ImportReport['shortfalls']> {
  const stock = new Map(entries.filter((e) => e.stock.size > 0).map((e) => [e.item.sku, e.stock]));
  if (stock.size === 0) return [];
  const reservations = await tx
    .selectFrom('stockLevels')
    .innerJoin('variants', 'variants.id', 'variantId')
    .select(['sku', 'storeId', 'reserved'])
    .where('reserved', '>', 0)
    .orderBy('sku')
    .execute();
  return reservations.flatMap(({ sku, storeId, reserved }) => {
    const qty = stock.get(sku)?.get(storeId)?.qty ?? reserved;
    return qty < reserved
      ? [{ sku, storeId: storeId === WAREHOUSE_ID ? WAREHOUSE : storeId, qty, reserved }]
      : [];
  });
}

/** Loads a catalogue, price or stock file in one transaction. */
export async function importFile(
  shop: Shop,
  bytes: Buffer,
  options: ImportOptions
): Promise<ImportReport> {
  const file = await readApart({ bytes, choices: options.column ?? [] }).catch((error: unknown) => {
    throw error instanceof FileError
      ? refused([{ row: error.row, message: error.message }])
      : error;
  });
  const { errors, warnings, ignoredColumns } = file;

  return shop.db.transaction().execute(async (tx) => {
    // Two files at once would both find a SKU or a category new.
    await sql`select pg_advisory_xact_lock(hashtext('catalogue import'))`.execute(tx);
    const stored = await loadStored(tx, file.items);
    const entries = await entriesOf(file, stored);
    if (errors.length > 0 && !options.skipBad) throw refused(errors, { ignoredColumns });

    const { defaultBonusRate } = shop.settings;
    const plan = await planOf(entries, { stored, options, defaultBonusRate, warnings });
    if (!options.dryRun) await writePlan(tx, plan, stored.categories.added, shop.clock.now());
    return {
      variants: plan.counts,
      categoriesCreated: stored.categories.added.length,
      errors: listed(errors),
      errorCount: errors.length,
      warnings: listed(warnings),
      ignoredColumns,
      shortfalls: await shortfallsOf(tx, entries),
    };
  });
}
