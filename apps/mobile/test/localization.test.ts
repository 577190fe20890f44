import { en } from '~/localization/en';
import { ru } from '~/localization/ru';

const PLURAL = /_(one|few|many|other)$/;

const keysOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : keysOf(value, `${prefix}${key}.`)
  );
const stems = (keys) => [...new Set(keys.map((key) => key.replace(PLURAL, '')))].sort();

test('both languages have the same strings', () => {
  expect(stems(keysOf(ru))).toEqual(stems(keysOf(en)));
});

test('every Russian plural has its three forms', () => {
  const keys = keysOf(ru);
  const needed = stems(keysOf(en).filter((key) => PLURAL.test(key))).flatMap((stem) =>
    ['one', 'few', 'many'].map((form) => `${stem}_${form}`)
  );
  expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
});
