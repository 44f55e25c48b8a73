import { getLocales } from 'expo-localization';

export const LANGUAGES = ['en', 'el', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own language, so it is readable whatever the current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  el: 'Ελληνικά',
  nl: 'Nederlands',
};

export const LOCALES: Record<Language, string> = { en: 'en-GB', el: 'el-GR', nl: 'nl-NL' };

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language among the device's preferences. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
