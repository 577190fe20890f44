import AsyncStorage from '@react-native-async-storage/async-storage';
import { onSessionEvent } from './sessionEvents';

// Android gives AsyncStorage 6 MB and a browser about 5, and the cart must always fit beside this.
export const CACHE_LIMITS = { pages: 300, characters: 1_500_000, pageCharacters: 400_000 };

const PREFIX = 'page:';
const BASIC_BONUS_MS = 7 * 24 * 3_600_000;

interface Page {
  /** The shopper whose page it is; null for a public one. */
  owner: string | null;
  address: string;
}

const keyOf = ({ owner, address }: Page) => `${PREFIX}${owner ?? ''}:${address}`;

// A page is stored as its rank, a space and its JSON. The lowest rank is evicted first.
const measure = (text: string) => ({ rank: parseInt(text), size: text.length });

type Index = Map<string, ReturnType<typeof measure>>;

let index: Index | undefined;
let changes = Promise.resolve();

const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

async function readIndex(): Promise<Index> {
  const rows = await AsyncStorage.multiGet(await keysUnder(PREFIX));
  return new Map(rows.map(([key, text]) => [key, measure(text ?? '0')]));
}

/** Changes run in order. One that fails costs only a copy, and the index is read again. */
function change(task: (pages: Index) => Promise<void>) {
  changes = changes
    .then(async () => task((index ??= await readIndex())))
    .catch(() => (index = undefined));
}

async function remove(pages: Index, keys: string[]) {
  for (const key of keys) pages.delete(key);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function overflowOf(pages: Index): string[] {
  let characters = 0;
  return [...pages]
    .sort(([, a], [, b]) => b.rank - a.rank)
    .filter(
      ([, { size }], i) => (characters += size) > CACHE_LIMITS.characters || i >= CACHE_LIMITS.pages
    )
    .map(([key]) => key);
}

/** Saves a reply. A `basic` one, such as the category tree, outlasts a week of browsing. */
export function keepPage(page: Page, reply: unknown, { basic = false } = {}): void {
  const key = keyOf(page);
  const text = `${Date.now() + (basic ? BASIC_BONUS_MS : 0)} ${JSON.stringify(reply)}`;
  change(async (pages) => {
    if (text.length > CACHE_LIMITS.pageCharacters) return remove(pages, [key]);
    await remove(pages, overflowOf(pages.set(key, measure(text))));
    if (pages.has(key)) await AsyncStorage.setItem(key, text);
  });
}

export async function keptPage<Reply>(page: Page): Promise<Reply | undefined> {
  try {
    await changes;
    const text = await AsyncStorage.getItem(keyOf(page));
    return text ? JSON.parse(text.slice(text.indexOf(' '))) : undefined;
  } catch {
    return undefined;
  }
}

onSessionEvent(({ kind, userId }) => {
  if (kind === 'signedIn') return;
  change(async (pages) => remove(pages, await keysUnder(keyOf({ owner: userId, address: '' }))));
});
