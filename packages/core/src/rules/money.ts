/** Rules and the database count in whole kopecks; only the wire and the screen use roubles. */
export type Kopecks = number;

/** A bonus rate in hundredths of a percent: 500 is 5%. */
export type BasisPoints = number;

export const toKopecks = (roubles: number): Kopecks => Math.round(roubles * 100);
export const toRoubles = (kopecks: Kopecks): number => kopecks / 100;

export const toBasisPoints = (rate: number): BasisPoints => Math.round(rate * 10_000);
export const toRate = (points: BasisPoints): number => points / 10_000;

export function sumOf<T>(items: readonly T[], amount: (item: T) => number): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}
