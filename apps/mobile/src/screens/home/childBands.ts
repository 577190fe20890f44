import { ageBandsOf, type AgeBand } from '@kids-store/core';

const ADULT_YEARS = 18;

/** The bands that the children may be in. Only the year is known, so a child can span two. */
export function childBands(birthYears: number[], today: Date): Set<AgeBand> {
  const bands = birthYears
    .map((year) => today.getFullYear() - year)
    .filter((years) => years <= ADULT_YEARS)
    .flatMap((years) => {
      const bornInJanuary = Math.max(0, years * 12 + today.getMonth());
      return ageBandsOf(Math.max(0, bornInJanuary - 11), bornInJanuary);
    });
  return new Set(bands);
}
