import type { FileField } from '@kids-store/core/back-office/import';
import { FileError } from '../items';
import { LIMITS } from '../limits';

/** A row of a table or an offer of a feed, still as text. */
export interface RawRow {
  row: number;
  cells: Partial<Record<Exclude<FileField, 'category'>, string>>;
  path: string[];
}

export const tooManyRows = () =>
  new FileError(`The file has more than ${LIMITS.rows} rows. Split it`);

export const tooManyColumns = () =>
  new FileError(`The file has more than ${LIMITS.columns} columns`);
