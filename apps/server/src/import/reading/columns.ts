import type { FileField } from '@kids-store/core/back-office/import';
import { FileError, quoted, type FileNotes } from '../items';
import { nameKey, tidyLine } from '../words';

/** Besides its own name, each field is known by these headers. The earlier one wins. */
const HEADERS: Record<FileField, string[]> = {
  sku: ['Артикул', 'Код товара', 'id'],
  title: ['Наименование', 'Название', 'Наименование товара', 'Название товара', 'name'],
  price: ['Цена'],
  promoPrice: ['Цена по акции'],
  oldPrice: ['Старая цена'],
  brand: ['Бренд', 'vendor'],
  section: [],
  category: ['Категория', 'Основная категория'],
  group: ['group id'],
  size: ['Размер'],
  gender: ['Пол'],
  age: ['Возраст'],
  description: ['Описание'],
  bonusRate: [],
  active: [],
  store: ['Магазин', 'store id'],
  qty: ['Остаток', 'Количество', 'quantity', 'stock'],
};

const SUBCATEGORY = /^(?:подкатегория|subcategory)(\d*)$/;
const UNIT = /([,(\s]+(руб|в рублях|р|₽|rub|rur|шт|с ндс)\.?\)?)+$/;

/** `Цена, руб.` and `цена`, or `promo_price` and `Promo price`, are one header. */
const headerKey = (header: string) =>
  nameKey(header.slice(0, 300))
    .replace(UNIT, '')
    .replace(/[^\p{L}\d]/gu, '');

const KNOWN = Object.entries(HEADERS).map(([field, headers]) => ({
  field: field as FileField,
  keys: [field, ...headers].map(headerKey),
}));

export interface Columns {
  /** The index of each field's column. */
  fields: Map<Exclude<FileField, 'category'>, number>;
  /** The category columns, from the root down. */
  path: number[];
}

const splitChoice = (choice: string) => {
  const colon = choice.indexOf(':');
  return { field: choice.slice(0, colon) as FileField, header: choice.slice(colon + 1) };
};

/** The columns that this row names, or null if it is not the header: that needs a SKU and more. */
export function columnsOf(cells: string[], choices: string[]): Columns | null {
  const chosen = choices
    .map(splitChoice)
    .map(({ field, header }) => ({ field, at: cells.map(nameKey).indexOf(nameKey(header)) }));
  if (chosen.some(({ at }) => at < 0)) return null;

  const keys = cells.map((cell, i) => (chosen.some(({ at }) => at === i) ? '' : headerKey(cell)));
  const columns: Columns = { fields: new Map(), path: [] };
  for (const { field, keys: known } of KNOWN) {
    const own = chosen.filter((choice) => choice.field === field).map(({ at }) => at);
    const first = own[0] ?? known.map((key) => keys.indexOf(key)).find((at) => at >= 0);
    if (first === undefined) continue;
    if (field === 'category') columns.path.push(first, ...own.slice(1));
    else columns.fields.set(field, first);
  }
  const levels = keys.flatMap((key, at) => {
    const level = SUBCATEGORY.exec(key)?.[1];
    return level === undefined ? [] : [{ at, level: Number(level) }];
  });
  columns.path.push(...levels.sort((a, b) => a.level - b.level).map(({ at }) => at));
  return columns.fields.has('sku') && columns.fields.size + columns.path.length > 1
    ? columns
    : null;
}

/** Notes the headers that no field reads, and refuses one that stands twice. */
export function noteOtherColumns(cells: string[], row: number, columns: Columns, notes: FileNotes) {
  const used = [...columns.fields.values(), ...columns.path];
  for (const [at, header] of cells.map(tidyLine).entries()) {
    if (used.includes(at) || !header) continue;
    if (used.some((other) => nameKey(cells[other] ?? '') === nameKey(header))) {
      throw new FileError(`Two columns are named ${quoted(header)}. Rename one`, row);
    }
    notes.ignoredColumns.push(header);
  }
}

export function noHeader(choices: string[]): FileError {
  const chosen = choices.map((choice) => ` and a column ${quoted(splitChoice(choice).header)}`);
  return new FileError(
    `No header row was found. It needs a SKU column (sku, Артикул or Код товара)` +
      `${chosen.join('') || ' and one more known column'}. Name other headers with ` +
      `column=FIELD:HEADER. The file must be CSV (UTF-8 or windows-1251), XLSX or YML`
  );
}
