import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES, useLanguage, type Language } from '@/i18n';

import { OptionSheet } from './OptionSheet';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

type LanguageSheetProps = { onChange: (language: Language) => void; onClose: () => void };

export function LanguageSheet(props: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  return <OptionSheet title={t('language')} options={OPTIONS} value={useLanguage()} {...props} />;
}
