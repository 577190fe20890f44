import { persistedStore } from './persisted';
import { onSessionEvent } from './sessionEvents';

const KEPT = 8;

export const useRecentSearches = persistedStore<{ texts: string[] }>('recentSearches', {
  texts: [],
});

export const rememberSearch = (text: string) =>
  useRecentSearches.setState(({ texts }) => ({
    texts: [text, ...texts.filter((old) => old.toLowerCase() !== text.toLowerCase())].slice(
      0,
      KEPT
    ),
  }));

export const forgetSearches = () => useRecentSearches.setState({ texts: [] });

onSessionEvent(({ kind }) => {
  if (kind !== 'signedIn') forgetSearches();
});
