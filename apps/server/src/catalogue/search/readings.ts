import { spellingsBySound } from './sounds';
import type { TextIndex } from './textIndex';
import { corrections } from './typos';
import { diminutivesOf, isFiller, stemOf, wordsOf } from './words';

const MOST_WORDS = 16;

/** Shorter words sound like too many others: сок, sock. */
const ALWAYS_BY_SOUND_FROM = 4;

/** One typed word, and what it may stand for. */
export interface Reading {
  /** Its own stem, the only one looked for in descriptions. */
  own: string;
  stems: Set<string>;
}

export interface Latitude {
  /** Which words may be unfinished: the last if it is unknown, the last anyway, or any. */
  unfinished: 'unknownLast' | 'last' | 'any';
  typos: boolean;
}

function readWord(index: TextIndex, word: string, unfinished: boolean, typos: boolean): Reading {
  const { vocabulary } = index;
  const own = stemOf(word);
  const known = index.isName(own);
  const found = unfinished ? vocabulary.startingWith(word) : [];

  if (!known || word.length >= ALWAYS_BY_SOUND_FROM) {
    const spellings = spellingsBySound(vocabulary, word);
    // A borrowed name takes Russian endings: памперсы.
    const inflected = !known && own !== word && own.length >= ALWAYS_BY_SOUND_FROM;
    const ofStem = inflected ? spellingsBySound(vocabulary, own) : [];
    const whole = [...spellings, ...ofStem].filter((spelling) => vocabulary.has(spelling));
    const begun = unfinished && !known && whole.length + found.length === 0;
    // A spelling that has lost most of its letters begins too many words.
    const starts = spellings.filter((start) => start.length * 3 >= word.length * 2);
    found.push(...(begun ? starts.flatMap((start) => vocabulary.startingWith(start)) : whole));
  }
  if (typos && !known && found.length === 0) found.push(...corrections(vocabulary, word));
  return { own, stems: new Set([own, ...diminutivesOf(own), ...found.map(stemOf)]) };
}

/** Reads each word of a query but the fillers, which count only when there is nothing else. */
export function readingsOf(index: TextIndex, typed: string, latitude: Latitude): Reading[] {
  const all = wordsOf(typed).slice(0, MOST_WORDS);
  const beingTyped = latitude.unfinished === 'last' ? all.length - 1 : -1;
  const meaningful = all.filter((word, i) => i === beingTyped || !isFiller(word));
  return (meaningful.length > 0 ? meaningful : all).map((word) => {
    const whole = index.vocabulary.has(word) && !isFiller(word);
    const unfinished =
      latitude.unfinished === 'any'
        ? !/^\d/.test(word)
        : word === all.at(-1) && (latitude.unfinished === 'last' || !whole);
    return readWord(index, word, unfinished, latitude.typos);
  });
}
