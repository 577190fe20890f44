import snowball from 'snowball-stemmers';

const LONGEST_WORD = 40;
const STEMS_REMEMBERED = 20_000;

/** What follows one of these in a title is what the thing is for or comes with. */
export const PREPOSITIONS = new Set(
  'для с со на в во из к по от под без for with of in on to'.split(' ')
);
const CONJUNCTIONS = new Set('и или and or the a an'.split(' '));

export const isFiller = (word: string): boolean => PREPOSITIONS.has(word) || CONJUNCTIONS.has(word);
export const isCyrillic = (word: string): boolean => /^[а-я]+$/.test(word);
export const isLatin = (word: string): boolean => /^[a-z]+$/.test(word);

const LATIN_TWINS = 'aceopxykmthb';
const CYRILLIC_TWINS = 'асеорхукмтнв';

/** Lower case, with no accents (so ё is е, while й stays) and no apostrophes. */
function fold(text: string): string {
  const lower = text.toLowerCase();
  if (/^[ -&(-~а-я]*$/.test(lower)) return lower;
  return lower
    .replace(/['’\u00ad™®]/g, '')
    .normalize('NFKD')
    .replace(/и\u0306/g, 'й')
    .replace(/\p{M}/gu, '')
    .toLowerCase();
}

/** Real titles hold Russian words with a Latin letter of the same shape in them. */
function unmixed(word: string): string {
  if (!/[a-z][а-я]|[а-я][a-z]/.test(word)) return word;
  return word.replace(/[a-z]/g, (letter) => CYRILLIC_TWINS[LATIN_TWINS.indexOf(letter)] ?? letter);
}

/** The sign in 48x188, which is typed in either alphabet, as × or as a star. */
const TIMES = /(?<=\d ?)[xх](?= ?\d)/g;

/** Runs of letters and runs of digits, so `400г` and `400 г` are the same. */
export function wordsOf(text: string): string[] {
  const words =
    fold(text)
      .replace(TIMES, ' ')
      .match(/\p{L}+|\p{N}+/gu) ?? [];
  return words.map((word) => unmixed(word.slice(0, LONGEST_WORD)));
}

/** Play-Doh is also typed as one word. */
export const joinedWordsOf = (text: string): string[] =>
  text.includes('-')
    ? (text.match(/(?<!\p{L})\p{L}+(?:-\p{L}+)+/gu) ?? []).flatMap((word) =>
        wordsOf(word.replaceAll('-', ''))
      )
    : [];

const RUSSIAN_ENDING = /(?<=...)(?:[ое]го|[ое]му|[ое]в|[аяоеыи]м|[аяыи]х|[аеиоуыэюяйь])$/;

/**
 * Takes off the endings of nouns and adjectives. Snowball also takes off those of verbs, which
 * parts пенал from пеналы and кровать from кровати.
 */
function russianStem(word: string): string {
  const shorter = word.replace(RUSSIAN_ENDING, '');
  if (shorter !== word) return russianStem(shorter);
  return (
    word
      // The fleeting vowel: маек and майка, кукол and кукла, конек and коньки.
      .replace(/(?<=[аеиоуя])е(?=[кц]$)/, 'й')
      .replace(/(?<=[аеиоуыэюя].*[^аеиоуыэюя])[оеь](?=[клцн]$)/, '')
      // The young of animals: котенок and котята.
      .replace(/(?<=...)енк$/, 'ят')
  );
}

const english = snowball.newStemmer('english');
const stems = new Map<string, string>();

export function stemOf(word: string): string {
  let stem = stems.get(word);
  if (stem === undefined) {
    if (stems.size >= STEMS_REMEMBERED) stems.clear();
    stem = isCyrillic(word) ? russianStem(word) : isLatin(word) ? english.stem(word) : word;
    stems.set(word, stem);
  }
  return stem;
}

/** The stems of мячик and стульчик, for мяч and стул. */
export const diminutivesOf = (stem: string): string[] =>
  isCyrillic(stem) ? ['ик', 'чик', 'ьчик'].map((suffix) => stem + suffix) : [];
