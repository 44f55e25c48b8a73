import { useTranslation } from 'react-i18next';

import { getFormatters, type Formatters } from './formatters';
import { DEFAULT_LANGUAGE, isLanguage, type Language } from './languages';

export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : DEFAULT_LANGUAGE;
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
