import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { isUtf8 } from 'node:buffer';
import { FileError, tryRow, type FileContents, type FileNotes } from '../items';
import { readCsv } from './csv';
import { itemOf } from './item';
import type { RawRow } from './rows';
import { readXlsx } from './xlsx';
import { readYml } from './yml';

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

function readRows(
  bytes: Buffer,
  choices: string[],
  notes: FileNotes
): RawRow[] | Promise<RawRow[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP) return readXlsx(bytes, choices, notes);
  if (signature === OLD_OFFICE) {
    throw new FileError('This is an old .xls workbook, or one with a password. Save it as XLSX');
  }
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1251');
  if (!text.trim()) throw new FileError('The file is empty');
  return text.trimStart().startsWith('<') ? readYml(text, notes) : readCsv(text, choices, notes);
}

/** The good rows of a CSV, XLSX or YML file, and what is wrong with the others. */
export async function readFile(bytes: Buffer, choices: string[]): Promise<FileContents> {
  const contents: FileContents = { items: [], errors: [], warnings: [], ignoredColumns: [] };
  const rows = await readRows(bytes, choices, contents);
  if (rows.length + contents.errors.length === 0) throw new FileError('The file holds no goods');
  for (const raw of rows) {
    const warn = (message: string) => contents.warnings.push({ row: raw.row, message });
    tryRow(contents.errors, raw.row, () => contents.items.push(itemOf(raw, warn)));
  }
  return contents;
}
