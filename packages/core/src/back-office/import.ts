import * as z from 'zod';
import { SECTIONS } from '../contract/catalogue';
import { queryFlag, queryList, text } from '../contract/fields';
import { defineRoute } from '../contract/route';

export const FILE_FIELDS = [
  'sku',
  'title',
  'price',
  'promoPrice',
  'oldPrice',
  'brand',
  'section',
  'category',
  'group',
  'size',
  'gender',
  'age',
  'description',
  'bonusRate',
  'active',
  'store',
  'qty',
] as const;
export type FileField = (typeof FILE_FIELDS)[number];

/** On when it is given with no value, as in `?dryRun`. */
const option = z
  .preprocess((value: boolean | string) => value === '' || value, queryFlag)
  .optional();

const columnChoice = text(300).regex(
  new RegExp(`^(${FILE_FIELDS.join('|')}):.`),
  `Must be FIELD:HEADER, where FIELD is one of ${FILE_FIELDS.join(', ')}`
);

export const importOptions = z.object({
  dryRun: option.describe('Report what would change, and change nothing'),
  skipBad: option.describe('Load the good rows of a file that has bad ones'),
  section: z.enum(SECTIONS).optional().describe('Of rows that name none'),
  category: text(100).optional().describe('The name of the category of new items with none'),
  column: queryList(columnChoice).optional().describe('FIELD:HEADER reads a column as a field'),
});
export type ImportOptions = z.infer<typeof importOptions>;

const note = z.object({
  row: z.int().describe("The file's own row or line; 0 for the file as a whole"),
  message: z.string(),
});
export type FileNote = z.infer<typeof note>;

export const importReport = z.object({
  variants: z.object({ created: z.int(), updated: z.int(), unchanged: z.int() }),
  categoriesCreated: z.int(),
  errors: z.array(note).describe('The first 10,000'),
  errorCount: z.int(),
  warnings: z.array(note).describe('The first 10,000'),
  ignoredColumns: z.array(z.string()),
  shortfalls: z
    .array(z.object({ sku: z.string(), storeId: z.string(), qty: z.int(), reserved: z.int() }))
    .describe('Shelves that now hold less than open orders have reserved'),
});
export type ImportReport = z.infer<typeof importReport>;

export const importCatalogue = defineRoute({
  method: 'POST',
  path: '/admin/import',
  access: 'admin',
  tag: 'Catalogue files',
  summary: 'Load a CSV, XLSX or YML file, sent as application/octet-stream. 400 has `errors`',
  query: importOptions,
  reply: importReport,
});

export const exportCatalogue = defineRoute({
  method: 'GET',
  path: '/admin/export',
  access: 'admin',
  tag: 'Catalogue files',
  summary: 'The catalogue as a CSV file that imports back unchanged',
});
