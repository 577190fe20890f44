import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { finished } from 'node:stream/promises';
import { fromBufferPromise } from 'yauzl';
import { FileError, quoted, type FileNotes } from '../items';
import { inMegabytes, LIMITS } from '../limits';
import { noHeader } from './columns';
import { tooManyColumns, tooManyRows, type RawRow } from './rows';
import { DATE_MARK, findHeader, rowsOf, type Table } from './table';

/** Refuses an archive that unpacks past the limit. Reading an entry proves its stated size. */
async function checkArchive(bytes: Buffer): Promise<void> {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > LIMITS.zipEntries) throw new FileError('The workbook has too many parts');
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > LIMITS.unpackedBytes) {
      throw new FileError(`The workbook unpacks to more than ${inMegabytes(LIMITS.unpackedBytes)}`);
    }
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

async function openWorkbook(bytes: Buffer): Promise<WorkBook> {
  try {
    await checkArchive(bytes);
    return read(bytes, { dense: true, cellNF: true, cellHTML: false, sheetStubs: true });
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError(`This is not a whole XLSX workbook: ${(error as Error).message}`);
  }
}

function numberText(value: number, format: string, shown: string): string {
  if (SSF.is_date(format)) return DATE_MARK + shown;
  // A code that the format pads with zeros, such as 007.
  if (/^0[-0\\ ]+$/.test(format)) return shown;
  // Sums that a formula left with more decimals than the sheet shows.
  if (/\.00(?![0#%])/.test(format)) return SSF.format('0.00', value);
  return String(Number(value.toPrecision(15)));
}

function textOf(cell: CellObject | undefined): string {
  if (!cell) return '';
  // A formula that no spreadsheet has calculated has no value in the file.
  if (cell.t === 'z' || cell.v === undefined) return cell.f ? '#N/A' : '';
  if (cell.t === 'e') return cell.w ?? '#N/A';
  if (typeof cell.v !== 'number') return String(cell.v);
  return numberText(cell.v, String(cell.z ?? ''), cell.w ?? '');
}

function tableOf(sheet: WorkSheet): Table {
  const cells: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  // Formatting alone can reach the sheet's last row and column, so only values count.
  const table = Array.from(cells, (row = []) => {
    const texts: string[] = [];
    row.forEach((cell, at) => {
      const text = textOf(cell);
      if (text && at >= LIMITS.columns) throw tooManyColumns();
      if (text) texts[at] = text;
    });
    return texts;
  });
  table.length = table.findLastIndex((row) => row.length > 0) + 1;
  if (table.length > LIMITS.rows + LIMITS.headerRow) throw tooManyRows();

  // A cell merged down a column speaks for each of its rows.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = table[start.r]?.[start.c];
    if (text) for (const row of table.slice(start.r + 1, end.r + 1)) row[start.c] = text;
  }
  return table;
}

const filled = (row: string[], width: number) =>
  row.length === 0 ? row : Array.from({ length: width }, (_, at) => row[at] ?? '');

export async function readXlsx(
  bytes: Buffer,
  choices: string[],
  notes: FileNotes
): Promise<RawRow[]> {
  const book = await openWorkbook(bytes);
  const [first, ...others] = book.SheetNames.flatMap((name, i) => {
    if (book.Workbook?.Sheets?.[i]?.Hidden) return [];
    const sparse = tableOf(book.Sheets[name] ?? {});
    const width = sparse.reduce((widest, row) => Math.max(widest, row.length), 0);
    const table = sparse.map((row) => filled(row, width));
    const header = findHeader(table, choices);
    return header ? [{ name, table, header }] : [];
  });
  if (!first) throw noHeader(choices);
  if (others.length > 0) {
    const names = [first, ...others].map(({ name }) => quoted(name)).join(', ');
    throw new FileError(
      `The sheets ${names} each hold goods. Hide all but one, and load them in turn`
    );
  }
  return rowsOf(first.table, first.header, notes);
}
