const LETTER_SIZE = /^(?:(\d)x|(x*))([sml])(?![\p{L}\d])/u;
const LEADING_NUMBER =
  /^(\d{1,3}(?: \d{3})+|\d+)(?:[.,](\d+))?\s*(?:[-–]\s*[\d.,]+\s*|\+\s*)?(\p{L}*)/u;

/** Kinds of size in display order, each with its units and their worth in the smallest one. */
const SCALES: Record<string, number>[] = [
  { мес: 1, месяц: 1, месяца: 1, месяцев: 1, m: 1, mo: 1, month: 1, months: 1 },
  { мг: 0.001, mg: 0.001, г: 1, гр: 1, g: 1, кг: 1000, kg: 1000 },
  { мл: 1, ml: 1, л: 1000, l: 1000 },
  { шт: 1, pcs: 1 },
];
const YEARS = new Set(['год', 'года', 'лет', 'y', 'yr', 'yrs', 'year', 'years']);

const UNITS = new Map(
  SCALES.flatMap((units, scale) =>
    Object.entries(units).map(([unit, worth]) => [unit, { scale, worth }] as const)
  )
);

const [PLAIN_NUMBER, LETTERS, FIRST_SCALE, OTHER] = [0, 1, 2, 99];

/** The kind of a size, and its place among those of that kind. */
function measureOf(size: string): [kind: number, amount: number] {
  const plain = size.toLowerCase().replace(/\s/g, ' ');
  const letters = LETTER_SIZE.exec(plain);
  if (letters) {
    const [, times, extras = '', letter = 'm'] = letters;
    return [LETTERS, ('sml'.indexOf(letter) - 1) * (1 + Number(times ?? extras.length))];
  }
  if (/^(nb|newborn)\b/.test(plain)) return [PLAIN_NUMBER, -1];

  const [, whole, fraction = '0', word = ''] = LEADING_NUMBER.exec(plain) ?? [];
  if (!whole) return [OTHER, 0];
  const amount = Number(`${whole.replaceAll(' ', '')}.${fraction}`);
  const unit = YEARS.has(word) ? { scale: 0, worth: 12 } : UNITS.get(word);
  return unit ? [FIRST_SCALE + unit.scale, amount * unit.worth] : [PLAIN_NUMBER, amount];
}

export const collator = new Intl.Collator('ru', { numeric: true });

/** 92, 98, 104; S, M, L; 400 g, 2 kg. No size comes first. */
export function compareSizes(a: string | null, b: string | null): number {
  if (a === b) return 0;
  if (a === null || b === null) return a === null ? -1 : 1;
  const [kindA, amountA] = measureOf(a);
  const [kindB, amountB] = measureOf(b);
  return kindA - kindB || amountA - amountB || collator.compare(a, b) || (a < b ? -1 : 1);
}

export const bySize = <T extends { size: string | null; sku: string }>(a: T, b: T): number =>
  compareSizes(a.size, b.size) || collator.compare(a.sku, b.sku);
