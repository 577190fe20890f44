import { quoted, RowError, tryRow, type FileNotes } from '../items';
import { LIMITS } from '../limits';
import { tidyLine, unguardFormula } from '../words';
import { columnsOf, noteOtherColumns, type Columns } from './columns';
import type { RawRow } from './rows';

/** A sheet or a CSV file as text. Row `i` is the file's row `i + 1`. */
export type Table = string[][];

export interface Header {
  index: number;
  columns: Columns;
}

/** What a spreadsheet writes in place of a value, and `#DATE` from our XLSX reader. */
const NO_VALUE = /^#(N\/A|Н\/Д|[A-ZА-Я/0]+[!?]|#+)$/;
export const DATE_MARK = '#DATE ';

const TOTALS = /^(итого|всего|total):?$/i;

/** A heading or a remark in the SKU column is words alone, and Russian ones or several. */
const WORDS = /^(?=.*[а-яё ])\D+$/i;

/** What a price list holds between its goods, if this row is such a thing. */
function asideOf(cells: string[], headers: string[], { fields }: Columns): string | undefined {
  const [head = '', second] = cells.filter((cell) => cell.trim());
  const first = tidyLine(head);
  const sku = tidyLine(cells[fields.get('sku') ?? 0] ?? '');
  if (TOTALS.test(first) && (!sku || sku === first)) return 'The row of totals';
  if (second === undefined && (sku ? WORDS.test(sku) : /\p{L}/u.test(first))) {
    return `The heading or remark ${quoted(first)}`;
  }
  if (headers.every((header, at) => header === cells[at])) return 'The repeated header';
}

export function findHeader(table: Table, choices: string[]): Header | undefined {
  for (const [index, cells] of table.slice(0, LIMITS.headerRow).entries()) {
    const columns = columnsOf(cells, choices);
    if (columns) return { index, columns };
  }
}

function valueOf(cell: string, header: string): string {
  const value = cell.trim();
  if (NO_VALUE.test(value)) {
    throw new RowError(`${header}: the cell holds the spreadsheet error ${value}`);
  }
  if (value.startsWith(DATE_MARK)) {
    const date = quoted(value.slice(DATE_MARK.length));
    throw new RowError(`${header}: the spreadsheet made the date ${date} of it. Retype it as text`);
  }
  // `="007"` is how an export keeps a spreadsheet from dropping leading zeros.
  return /^="([^"]*)"$/.exec(value)?.[1] ?? unguardFormula(value);
}

/** The rows under the header, by field. */
export function rowsOf(table: Table, { index, columns }: Header, notes: FileNotes): RawRow[] {
  const headers = table[index] ?? [];
  noteOtherColumns(headers, index + 1, columns, notes);
  const rows: RawRow[] = [];
  for (const [i, cells] of table.entries()) {
    if (i <= index || !cells.some(tidyLine)) continue;
    const aside = asideOf(cells, headers, columns);
    if (aside) {
      notes.warnings.push({ row: i + 1, message: `${aside} was left out` });
      continue;
    }
    tryRow(notes.errors, i + 1, () => {
      if (cells.slice(headers.length).some((cell) => cell.trim())) {
        throw new RowError(
          'More cells than the header has. Put quotes round a value that holds the separator'
        );
      }
      const read = (at: number) => valueOf(cells[at] ?? '', headers[at]?.trim() ?? '');
      const raw: RawRow = { row: i + 1, cells: {}, path: columns.path.map(read) };
      for (const [field, at] of columns.fields) {
        if (at < cells.length) raw.cells[field] = read(at);
      }
      rows.push(raw);
    });
  }
  return rows;
}
