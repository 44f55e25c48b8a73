import { useSyncExternalStore } from 'react';

import { getFormatters, type Formatters } from './formatters';
import { i18n } from './instance';
import { DEFAULT_LANGUAGE, isLanguage, type Language } from './languages';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE;
}

/** Cheaper than `useTranslation`, which copies the i18next instance for each component. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
