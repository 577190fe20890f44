import { money } from '@kids-store/core';

const STEPS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8];

/** Round sums from `min` to `max`. They spread as prices do, so cheap goods get most of the track. */
export function priceStops(min: number, max: number): number[] {
  const [first, last] = [Math.floor(min), Math.ceil(max)];
  const stops = [first];
  for (let scale = 10; scale < last; scale *= 10) {
    const round = STEPS.map((step) => Math.round(step * scale));
    stops.push(...round.filter((sum) => sum > first && sum < last));
  }
  return [...stops, last];
}

export const nearestStop = (stops: number[], sum: number): number => {
  const gaps = stops.map((stop) => Math.abs(stop - sum));
  return gaps.indexOf(Math.min(...gaps));
};

/** A sum as people type it ("1 500", "1,500", "99,90"): undefined when blank, null when unreadable. */
export function readSum(typed: string): number | null | undefined {
  const text = typed.replace(/[\s₽]|,(?=\d{3})/g, '').replace(',', '.');
  if (text === '') return undefined;
  return /^\d+\.?\d*$/.test(text) ? (money.safeParse(Number(text)).data ?? null) : null;
}
