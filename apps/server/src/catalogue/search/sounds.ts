import { entryOf } from '../../maps';
import type { Vocabulary } from './vocabulary';
import { isCyrillic, isLatin } from './words';

/** Latin letters, and the ways that Russians write their sound. `-` is silence. */
const SOUNDS = `
  a:а,э,е,ей,эй,я b:б c:к d:д e:е,э,и,- f:ф g:г,дж,ж h:х,г,- i:и,ай,й,ы j:дж,ж,й,дз,х k:к l:л,ль
  m:м n:н,нь o:о,оу p:п q:к r:р s:с,з t:т,ть u:у,ю,а,ью v:в w:в,у x:кс,з y:и,й,ай,ы z:з,ц,с
  ai:ей,эй,е,э ay:ей,эй,и au:о,ау aw:о,ау,оу ea:и,е ee:и ei:ай,ей ey:и,ей eu:ой ew:ью,ю
  ie:и,е,ай igh:ай oa:о,оу oo:у ou:у,ау,а ow:оу,ау,о ue:у,ю ui:у,ю,и ia:я,ия ja:я,дзя ju:ю
  ya:я yu:ю yo:е,йо ye:е iy:ий ir:ер ur:ер ar:ор or:ер le:л,ель
  ch:ч,ш,к,х cch:к,ч ck:к kh:х kn:н ph:ф qu:кв,к sch:ш,щ,ск sh:ш shch:щ tch:ч th:т,с,з,ф
  ce:с,се,це,си ci:си,ци,сай cy:си,ци,сай ts:ц tz:ц wh:в,у zh:ж tion:шн,шен ture:чер`;

const PAIRS = SOUNDS.trim()
  .split(/\s+/)
  .flatMap((entry) => {
    const [latin = '', spellings = ''] = entry.split(':');
    // A doubled letter is often written once.
    const doubled = /^[^aeiouy]$/.test(latin) && latin !== 'h' ? [latin + latin] : [];
    return spellings.split(',').flatMap((russian) => {
      return [latin, ...doubled].map((letters) => [letters, russian.replace('-', '')] as const);
    });
  });

type Step = readonly [typed: string, known: string];

/** The steps that can be taken at each typed letter. Those under '' take no letter. */
function stepsByLetter(steps: Step[]): Map<string, Step[]> {
  const found = new Map<string, Step[]>();
  for (const step of steps) entryOf(found, step[0].charAt(0), () => []).push(step);
  return found;
}

const FROM_RUSSIAN = stepsByLetter(PAIRS.map(([latin, russian]) => [russian, latin]));
const FROM_LATIN = stepsByLetter([...PAIRS.filter(([, russian]) => russian), ['', 'ь']]);

const SHORTEST = 3;
const MOST_STEPS = 500;

/**
 * Spells `typed` by sound in the other alphabet, in every way that begins some known word:
 * хаггис as huggies, or agusha as агуша.
 */
export function spellingsBySound(vocabulary: Vocabulary, typed: string): string[] {
  const steps = isCyrillic(typed) ? FROM_RUSSIAN : isLatin(typed) ? FROM_LATIN : null;
  if (!steps || typed.length < SHORTEST - 1) return [];
  const spellings: string[] = [];
  const tried = new Set<string>();

  const spell = (at: number, spelt: string, afterSilence: boolean) => {
    if (tried.size > MOST_STEPS || tried.size === tried.add(at + spelt).size) return;
    if (at === typed.length) spellings.push(spelt);
    const letter = typed.charAt(at);
    const doubled = letter === typed[at - 1] && letter !== typed[at - 2];
    if (at > 0 && (doubled || letter === 'ь')) spell(at + 1, spelt, afterSilence);
    for (const [from, to] of (letter && steps.get(letter)) || []) {
      if (typed.startsWith(from, at) && vocabulary.mayContinue(spelt + to)) {
        spell(at + from.length, spelt + to, false);
      }
    }
    if (afterSilence || at === 0) return;
    for (const [, to] of steps.get('') ?? []) {
      if (vocabulary.mayContinue(spelt + to)) spell(at, spelt + to, true);
    }
  };
  spell(0, '', false);
  return spellings;
}
