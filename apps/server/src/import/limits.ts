const MB = 2 ** 20;

export const LIMITS = {
  fileBytes: 200 * MB,
  unpackedBytes: 400 * MB,
  zipEntries: 1000,
  rows: 500_000,
  columns: 500,
  xmlDepth: 32,
  /** How far down a sheet the header may be. */
  headerRow: 50,
  notesListed: 10_000,
  readerHeapMb: 3072,
  readerMs: 300_000,
};

export const inMegabytes = (bytes: number) => `${bytes / MB} MB`;
