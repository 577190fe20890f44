import { price, SECTIONS, text, toBasisPoints, toKopecks, type Kopecks } from '@kids-store/core';
import { addVariant, createCategory, createProduct } from '@kids-store/core/back-office/catalogue';
import { MAX_SHELF_QTY } from '@kids-store/core/back-office/stock';
import * as z from 'zod';
import { quoted, RowError, type Item, type ProductFields, type VariantFields } from '../items';
import { nameKey, tidyLine, tidyText } from '../words';
import { readAges, readGender } from './audience';
import { readNumber } from './numbers';
import type { RawRow } from './rows';

type Cells = RawRow['cells'];
type Warn = (message: string) => void;

// A file is held to the same bounds as the admin API.
const FIELDS = {
  ...createProduct.body.shape,
  ...addVariant.body.shape,
  category: createCategory.body.shape.name,
  group: text(100),
  qty: z.int('Must be a whole number').max(MAX_SHELF_QTY),
};

function checked<T>(field: string, schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new RowError(`${field}: ${quoted(String(value))}: ${result.error.issues[0]?.message}`);
}

type TextField = 'sku' | 'title' | 'brand' | 'size' | 'description' | 'category' | 'group';

const valid = (field: TextField, value: string): string =>
  value && (checked(field, FIELDS[field], value) ?? '');

const kopecks = (field: string, cell: string): Kopecks =>
  toKopecks(checked(field, price, readNumber(field, cell)));

/** An empty cell, a dash and 0 all mean that there is no such price. */
const kopecksIfAny = (field: string, cell: string) =>
  /^[-–—]?$/.test(cell) || readNumber(field, cell) === 0 ? null : kopecks(field, cell);

function pricesOf(cells: Cells, warn: Warn): VariantFields {
  const regular = cells.price ? kopecks('price', cells.price) : undefined;
  const old = cells.oldPrice === undefined ? undefined : kopecksIfAny('oldPrice', cells.oldPrice);
  if (cells.promoPrice === undefined) return { price: regular, oldPrice: old };

  const promo = kopecksIfAny('promoPrice', cells.promoPrice);
  if (regular === undefined) {
    if (promo) throw new RowError('promoPrice: it needs the usual price beside it');
    return { oldPrice: old };
  }
  if (promo && promo < regular) return { price: promo, oldPrice: regular };
  if (promo && promo > regular) warn('promoPrice is above the price, and was left out');
  return { price: regular, oldPrice: old ?? null };
}

function bonusRateOf(cell: string) {
  const percent = cell.endsWith('%');
  const rate = readNumber('bonusRate', cell.replace(/ ?%$/, '')) / (percent ? 100 : 1);
  if (!FIELDS.bonusRate.safeParse(Number(rate.toPrecision(12))).success) {
    throw new RowError(
      `bonusRate: ${quoted(cell)} must be from 0 to 0.1, or from 0% to 10% in steps of 0.01%`
    );
  }
  return toBasisPoints(rate);
}

const YES_OR_NO = z.stringbool({
  truthy: ['true', '1', 'yes', 'да', 'истина'],
  falsy: ['false', '0', 'no', 'нет', 'ложь'],
});

function variantOf(cells: Cells, warn: Warn): VariantFields {
  const variant = pricesOf(cells, warn);
  if (cells.size !== undefined) variant.size = valid('size', cells.size) || null;
  if (cells.bonusRate) variant.bonusRate = bonusRateOf(cells.bonusRate);
  if (cells.active) variant.active = checked('active', YES_OR_NO, cells.active);
  return variant;
}

function productOf({ title, brand, description, gender, age }: Cells, warn: Warn): ProductFields {
  const product: ProductFields = { ...(age !== undefined && readAges(age)) };
  if (age && !('ageMinMonths' in product)) {
    warn(`age: ${quoted(age)} does not say months or years plainly, and was left out`);
  }
  if (gender !== undefined) product.gender = readGender(gender);
  if (gender && !product.gender) warn(`gender: ${quoted(gender)} is not known, and was left out`);
  if (title) product.title = valid('title', title);
  if (brand !== undefined) product.brand = valid('brand', brand) || null;
  if (description !== undefined) product.description = valid('description', description);
  return product;
}

function skuOf(cell = ''): string {
  if (!cell) throw new RowError('sku: it is missing');
  if (/^\d([.,]\d+)?e\+\d+$/i.test(cell)) {
    throw new RowError(
      `sku: a spreadsheet has rounded it to ${quoted(cell)}. Format the column as text`
    );
  }
  return valid('sku', cell);
}

/** Reads one row's text as values, or throws the first thing that is wrong with it. */
export function itemOf({ row, cells: raw, path }: RawRow, warn: Warn): Item {
  const cells: Cells = {};
  for (const [field, cell] of Object.entries(raw) as [keyof Cells, string | undefined][]) {
    if (cell !== undefined)
      cells[field] = field === 'description' ? tidyText(cell) : tidyLine(cell);
  }
  const { group, section, qty, store = '' } = cells;
  return {
    row,
    sku: skuOf(cells.sku),
    group: group ? valid('group', group) : undefined,
    section: section ? checked('section', z.enum(SECTIONS), nameKey(section)) : undefined,
    path: path.map((name) => valid('category', tidyLine(name))).filter(Boolean),
    product: productOf(cells, warn),
    variant: variantOf(cells, warn),
    stock: qty ? { store, qty: checked('qty', FIELDS.qty, readNumber('qty', qty)) } : undefined,
  };
}
