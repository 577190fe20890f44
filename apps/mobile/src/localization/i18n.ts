import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { en } from './en';
import { ru } from './ru';

export type Language = 'en' | 'ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the phone's languages that the app speaks. */
export function phoneLanguage(): Language {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code) => code === 'ru' || code === 'en') ?? 'en';
}

export const i18n = createInstance();

if (Platform.OS === 'web') {
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
}

void i18n.use(initReactI18next).init({
  lng: phoneLanguage(),
  resources: { en: { translation: en }, ru: { translation: ru } },
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});
