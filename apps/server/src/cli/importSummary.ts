import type { FileNote, ImportReport } from '@kids-store/core/back-office/import';
import { entryOf } from '../maps';

const CAUSES_SHOWN = 30;
const SPANS_SHOWN = 12;

/** `rows 2-4, 9` for rows 2, 3, 4 and 9. */
function rowsText(rows: number[]): string {
  const spans: [number, number][] = [];
  for (const row of rows) {
    const last = spans.at(-1);
    if (last && row <= last[1] + 1) last[1] = row;
    else spans.push([row, row]);
  }
  const shown = spans
    .slice(0, SPANS_SHOWN)
    .map(([from, to]) => (from < to ? `${from}-${to}` : from));
  const more = spans.length > SPANS_SHOWN ? ` and more, ${rows.length} in all` : '';
  return `${rows.length > 1 ? 'rows' : 'row'} ${shown.join(', ')}${more}`;
}

/** One line for each cause, with the rows that have it. */
export function noteLines(heading: string, notes: FileNote[], count = notes.length): string[] {
  if (count === 0) return [];
  const causes = new Map<string, number[]>();
  for (const { row, message } of notes) {
    entryOf(causes, message, () => []).push(row);
  }
  const lines = [...causes]
    .slice(0, CAUSES_SHOWN)
    .map(([message, rows]) => `  ${rows[0] ? `${rowsText(rows)}: ` : ''}${message}`);
  if (causes.size > CAUSES_SHOWN) lines.push(`  and ${causes.size - CAUSES_SHOWN} more`);
  return [`${heading} (${count}):`, ...lines];
}

export function summaryOf(report: ImportReport, dryRun = false): string {
  const { created, updated, unchanged } = report.variants;
  const shortfalls = report.shortfalls.map(({ sku, storeId, qty, reserved }) => ({
    row: 0,
    message: `${sku} at ${storeId}: ${qty} on the shelf, ${reserved} reserved`,
  }));
  return [
    ...(dryRun ? ['Dry run: nothing was changed.'] : []),
    `Variants: ${created} created, ${updated} updated, ${unchanged} unchanged`,
    `New categories: ${report.categoriesCreated}`,
    ...(report.ignoredColumns.length > 0
      ? [`Ignored columns: ${report.ignoredColumns.join(', ')}`]
      : []),
    ...noteLines('Skipped rows', report.errors, report.errorCount),
    ...noteLines('Warnings', report.warnings),
    ...noteLines('Less stock than is reserved', shortfalls),
  ].join('\n');
}
