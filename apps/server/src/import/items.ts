import type { BasisPoints, Gender, Kopecks, Section } from '@kids-store/core';
import type { FileNote } from '@kids-store/core/back-office/import';

/** In these two, a field that the file does not speak of is absent, and null empties it. */
export interface ProductFields {
  title?: string;
  brand?: string | null;
  description?: string;
  gender?: Gender;
  ageMinMonths?: number | null;
  ageMaxMonths?: number | null;
}

export interface VariantFields {
  price?: Kopecks;
  oldPrice?: Kopecks | null;
  size?: string | null;
  bonusRate?: BasisPoints;
  active?: boolean;
}

/** One good row of a file. */
export interface Item {
  row: number;
  sku: string;
  group?: string;
  section?: Section;
  /** Category names from the root down. */
  path: string[];
  product: ProductFields;
  variant: VariantFields;
  /** An empty `store` is the warehouse. */
  stock?: { store: string; qty: number };
}

export interface FileNotes {
  errors: FileNote[];
  warnings: FileNote[];
  ignoredColumns: string[];
}

export interface FileContents extends FileNotes {
  items: Item[];
}

/** A fault of the whole file, which `skipBad` cannot pass over. */
export class FileError extends Error {
  constructor(
    message: string,
    readonly row = 0
  ) {
    super(message);
  }
}

/** A fault of one row. */
export class RowError extends Error {}

/** Runs `work` for one row, and notes its fault if it has one. */
export function tryRow(errors: FileNote[], row: number, work: () => void): void {
  try {
    work();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    errors.push({ row, message: error.message });
  }
}

export const quoted = (value: string) =>
  `"${value.length > 60 ? `${value.slice(0, 60)}…` : value}"`;
