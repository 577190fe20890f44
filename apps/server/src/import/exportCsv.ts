import { toRate, toRoubles } from '@kids-store/core';
import { stringify } from 'csv-stringify/sync';
import type { Db } from '../db/database';
import { CategoryTree } from './categories';
import { batchesOf } from './turns';
import { guardFormula } from './words';

const HEADER = [
  'sku',
  'title',
  'price',
  'oldPrice',
  'brand',
  'section',
  'category',
  'subcategory 1',
  'subcategory 2',
  'group',
  'size',
  'gender',
  'age',
  'description',
  'bonusRate',
  'active',
];

function ageText(min: number | null, max: number | null): string {
  if (min === null) return max === null ? '' : `up to ${max} months`;
  return max === null ? `from ${min} months` : `${min}-${max} months`;
}

/** Semicolons, decimal commas and a byte-order mark are what a Russian Excel opens unaided. */
const linesOf = (rows: unknown[][], bom = false) =>
  Buffer.from(
    stringify(rows, {
      bom,
      delimiter: ';',
      record_delimiter: 'windows',
      quoted_match: /[,\t\r\n]/,
      cast: {
        string: guardFormula,
        number: (value) => String(value).replace('.', ','),
        boolean: String,
      },
    })
  );

/** Stock is left out: loading an older export must not bring back goods that were sold since. */
export function exportCsv(db: Db): Promise<Buffer> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const tree = await CategoryTree.load(tx);
      const order = ['products.createdAt', 'products.id'] as const;
      const ids = await tx
        .selectFrom('products')
        .select('id')
        .orderBy(order[0])
        .orderBy(order[1])
        .execute();
      const parts = [linesOf([HEADER], true)];
      for await (const batch of batchesOf(ids.map(({ id }) => id))) {
        const rows = await tx
          .selectFrom('variants')
          .innerJoin('products', 'products.id', 'productId')
          .selectAll()
          .where('productId', 'in', batch)
          .orderBy(order[0])
          .orderBy(order[1])
          .orderBy('sku')
          .execute();
        const cells = rows.map((row) => {
          const line = tree.lineOf(row.categoryId);
          return [
            row.sku,
            row.title,
            toRoubles(row.price),
            row.oldPrice && toRoubles(row.oldPrice),
            row.brand,
            line[0]?.section,
            line[0]?.name,
            line[1]?.name,
            line[2]?.name,
            row.groupKey ?? row.productId,
            row.size,
            row.gender,
            ageText(row.ageMinMonths, row.ageMaxMonths),
            row.description,
            toRate(row.bonusRate),
            row.active,
          ];
        });
        parts.push(linesOf(cells));
      }
      return Buffer.concat(parts);
    });
}
