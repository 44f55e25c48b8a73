import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SpokenLanguage } from '@/api';
import { Button, Chip, Text } from '@/components';

const COMMON_LANGUAGES: SpokenLanguage[] = ['el', 'nl', 'en'];
const OTHER_LANGUAGES: SpokenLanguage[] = [
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'sq',
  'bg',
  'ro',
  'pl',
  'ru',
  'uk',
  'tr',
  'ar',
];

type SpokenLanguagesFieldProps = {
  value: SpokenLanguage[];
  onChange: (value: SpokenLanguage[]) => void;
};

export function SpokenLanguagesField({ value, onChange }: SpokenLanguagesFieldProps): ReactElement {
  const { t } = useTranslation(['profileEditor', 'professionals']);
  const [isExpanded, setIsExpanded] = useState(() =>
    OTHER_LANGUAGES.some((language) => value.includes(language)),
  );
  const languages = isExpanded ? [...COMMON_LANGUAGES, ...OTHER_LANGUAGES] : COMMON_LANGUAGES;

  function toggleLanguage(language: SpokenLanguage): void {
    onChange(
      value.includes(language) ? value.filter((item) => item !== language) : [...value, language],
    );
  }

  return (
    <View role="group" aria-label={t('about.languages')} className="gap-1">
      <Text variant="subheading">{t('about.languages')}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {languages.map((language) => (
          <Chip
            key={language}
            role="checkbox"
            label={t(`professionals:languages.${language}`)}
            isSelected={value.includes(language)}
            onPress={() => toggleLanguage(language)}
          />
        ))}
        {!isExpanded && (
          <Button
            variant="text"
            size="small"
            icon="plus"
            label={t('about.moreLanguages')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </View>
  );
}
