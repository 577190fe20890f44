import { CsvError, parse } from 'csv-parse/sync';
import { FileError, type FileNotes } from '../items';
import { LIMITS } from '../limits';
import { noHeader } from './columns';
import { tooManyColumns, tooManyRows, type RawRow } from './rows';
import { findHeader, rowsOf, type Table } from './table';

const SEPARATORS = [';', ',', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 100_000;

/** With a space before the separator, the parser takes a cell's quotes for part of its text. */
const unpadded = (cell: string) => (cell.endsWith(' ') ? cell.replace(/^"(.*)" +$/s, '$1') : cell);

function tableOf(text: string, delimiter: string, lenient: boolean): Table {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    // Titles such as `Кукла "Маша"` are typed with no escaping.
    relax_quotes: true,
    ltrim: true,
    on_record: (cells: string[]) => cells.map(unpadded),
    skip_records_with_error: lenient,
    to: lenient ? LIMITS.headerRow : LIMITS.rows + LIMITS.headerRow + 1,
    ignore_last_delimiters: LIMITS.columns + 1,
  });
}

/** A quote that was left open takes in the rows below it, up to the next quote. */
const swallowedRows = (cell: string, separator: string, width: number) =>
  cell.startsWith('"') && cell.includes('\n') && cell.split(separator).length >= width;

const openQuote = (row: number) =>
  new FileError('A quote is opened and never closed. Close it, or double it', row);

function wholeTable(text: string, separator: string): Table {
  try {
    return tableOf(text, separator, false);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? openQuote(row)
      : new FileError(error.message, row);
  }
}

export function readCsv(text: string, choices: string[], notes: FileNotes): RawRow[] {
  // The separator is the one under which the file has a header.
  for (const separator of SEPARATORS) {
    const top = tableOf(text.slice(0, HEADER_SEARCH_CHARACTERS), separator, true);
    const header = findHeader(top, choices);
    if (!header) continue;

    const width = top[header.index]?.length ?? 0;
    if (width > LIMITS.columns) throw tooManyColumns();
    const table = wholeTable(text, separator);
    if (table.length - header.index - 1 > LIMITS.rows) throw tooManyRows();
    const open = table.findIndex((cells) => cells.some((c) => swallowedRows(c, separator, width)));
    if (open >= 0) throw openQuote(open + 1);
    return rowsOf(table, header, notes);
  }
  throw noHeader(choices);
}
