import type { Gender } from '@kids-store/core';
import { nameKey } from '../words';

const BOYS = /(?<!\p{L})(муж|мальч|д\/м|м$|boy|male|men)/u;
const GIRLS = /(?<!\p{L})(жен|дев|д\/д|ж$|girl|female|women)/u;
const BOTH = /унисекс|универс|для всех|любой|unisex|^[мж][ /,+и-]+[мж]$/;

/** Undefined when the words say nothing that we know. */
export function readGender(cell: string): Gender | undefined {
  const text = nameKey(cell);
  if (/^(none|нет|-|—|)$/.test(text)) return 'none';
  const [boys, girls] = [BOYS.test(text), GIRLS.test(text)];
  if (BOTH.test(text) || (boys && girls)) return 'unisex';
  if (boys || girls) return boys ? 'boy' : 'girl';
}

export interface Ages {
  ageMinMonths: number | null;
  ageMaxMonths: number | null;
}

const MAX_MONTHS = 1500;

// `от 3-х лет` has a case ending between the number and its unit.
const AMOUNT = /(\d+(?:[.,]\d+)?)(?:-?(?:х|ти|ми|го)(?!\p{L}))?[ +]*(?:([мm])|([гy]|ле))?/gu;

// `не старше` is an upper end too, and `не младше` is not.
const UPPER_END =
  /(?<!\p{L}|не )(до|младше|менее|меньше|не (старше|более|больше)|up to|under)(?!\p{L})|[<≤]/u;

/** Undefined when the words give no range in months or years, as a bare `6+` does not. */
export function readAges(cell: string): Ages | undefined {
  const text = nameKey(cell)
    .replace(/рождения|birth|новорожд\p{L}*|newborn/u, '0')
    .replace(/(от|с|c|до) года/g, '$1 1 года');
  if (/^(-|—|)$/.test(text)) return { ageMinMonths: null, ageMaxMonths: null };

  const amounts = Array.from(text.matchAll(AMOUNT), ([, digits = '', months, years]) => ({
    value: Number(digits.replace(',', '.')),
    unit: months ? 1 : years ? 12 : undefined,
  }));
  const lastUnit = amounts.at(-1)?.unit;
  const [first, second, third] = amounts.map(({ value, unit = lastUnit }) =>
    value === 0 ? 0 : Math.round(value * (unit ?? NaN))
  );
  if (first === undefined || third !== undefined) return undefined;
  if (!(first <= (second ?? first) && (second ?? first) <= MAX_MONTHS)) return undefined;
  if (second !== undefined) return { ageMinMonths: first, ageMaxMonths: second };
  return UPPER_END.test(text)
    ? { ageMinMonths: null, ageMaxMonths: first }
    : { ageMinMonths: first, ageMaxMonths: null };
}
