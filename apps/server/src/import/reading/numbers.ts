import { quoted, RowError } from '../items';

const UNIT = /^₽ ?| ?(₽|руб(л(ь|я|ей))?|р|rub|rur|шт|pcs)\.?$/i;

/** Each way of writing a number, with the mark that it puts between thousands. */
const FORMS: [RegExp, string][] = [
  [/^\d+([.,]\d+)?(e[+-]?\d+)?$/i, ' '],
  [/^\d{1,3}( \d{3})+([.,]\d+)?$/, ' '],
  [/^\d{1,3}(,\d{3})+(\.\d+)?$/, ','],
  [/^\d{1,3}(\.\d{3})+(,\d+)?$/, '.'],
];

/** A number of 0 or more as people write it: `1299.5`, `1 299,50 ₽`, `1,299.50`. */
export function readNumber(field: string, cell: string): number {
  const text = cell.normalize('NFKC').replace(UNIT, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const [whole, fraction] = [text.replace(/[.,]/, ''), Number(text.replace(',', '.'))];
    throw new RowError(
      `${field}: ${quoted(cell)} may mean ${whole} or ${fraction}. Write it as one of those`
    );
  }
  const thousands = FORMS.find(([form]) => form.test(text))?.[1];
  if (!thousands) throw new RowError(`${field}: ${quoted(cell)} is not a number of 0 or more`);
  return Number(text.replaceAll(thousands, '').replace(',', '.'));
}
