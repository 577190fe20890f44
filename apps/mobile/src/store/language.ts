import { i18n, phoneLanguage, type Language } from '~/localization/i18n';
import { persistedStore } from './persisted';

/** Null follows the phone. */
export const useLanguageChoice = persistedStore<{ language: Language | null }>('language', {
  language: null,
});

useLanguageChoice.subscribe(
  ({ language }) => void i18n.changeLanguage(language ?? phoneLanguage())
);
