import distance from 'damerau-levenshtein';
import { areNeighbours } from './keyboard';
import type { Vocabulary } from './vocabulary';
import { isCyrillic, isLatin, stemOf } from './words';

const SHORTEST = 4;
/** Below this length, one letter changed too often gives another real word: миска, маска. */
const ANY_LETTER_FROM = 6;
const TWO_SLIPS_FROM = 9;

/** Letters that are mixed up because they sound alike. */
const SOUND_ALIKE = ['ао', 'еи', 'еэ', 'ия', 'зс', 'шщ', 'ck', 'sz', 'iy', 'ei'];

const isLikelySlip = (a: string, b: string) =>
  areNeighbours(a, b) || SOUND_ALIKE.some((pair) => pair.includes(a) && pair.includes(b));

/** A cheap lower bound on the slips between two words: the letters of `a` that `b` lacks. */
function lettersMissing(a: string, b: string): number {
  let missing = 0;
  for (const letter of a) if (!b.includes(letter)) missing++;
  return missing;
}

/** How many slips turn `known` into `typed`, or Infinity if that is too many to be likely. */
function slipsBetween(typed: string, known: string): number {
  const most = typed.length >= TWO_SLIPS_FROM ? 2 : 1;
  if (Math.abs(typed.length - known.length) > most || known.length < SHORTEST) return Infinity;
  if (lettersMissing(typed, known) > most) return Infinity;
  const { steps } = distance(typed, known);
  if (steps > most) return Infinity;
  if (typed.length < ANY_LETTER_FROM && typed.length === known.length) {
    const [at = 0, second] = [...typed].flatMap((letter, i) => (letter === known[i] ? [] : i));
    if (second === undefined && !isLikelySlip(typed.charAt(at), known.charAt(at))) return Infinity;
  }
  return steps;
}

/** The known words that are fewest slips away from a mistyped one, in any of their forms. */
export function corrections(vocabulary: Vocabulary, typed: string): string[] {
  if (typed.length < SHORTEST - 1 || !(isCyrillic(typed) || isLatin(typed))) return [];
  const stem = stemOf(typed);
  const alphabet = isLatin(typed) ? 'abcdefghijklmnopqrstuvwxyz' : 'абвгдежзийклмнопрстуфхцчшщэюя';
  // The first letter is right, or is the slip and is followed by right ones.
  const starts = [...alphabet].flatMap((letter) =>
    typed.slice(0, 2).includes(letter)
      ? letter
      : [letter + typed.slice(0, 2), letter + typed.slice(1, 3)]
  );
  const candidates = starts.flatMap((start) => vocabulary.startingWith(start));

  const closest = (slipsTo: (known: string) => number) => {
    const slips = candidates.map(slipsTo);
    const fewest = slips.reduce((a, b) => Math.min(a, b), Infinity);
    return fewest < Infinity ? candidates.filter((_, i) => slips[i] === fewest) : null;
  };
  const long = stem.length >= ANY_LETTER_FROM;
  return (
    closest((known) => slipsBetween(typed, known)) ??
    (long ? closest((known) => slipsBetween(stem, stemOf(known))) : null) ??
    (long ? closest((known) => slipsBetween(typed, known.slice(0, typed.length))) : null) ??
    []
  );
}
