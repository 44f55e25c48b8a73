import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, LanguageSheet, Text } from '@/components';
import { LANGUAGE_NAMES, useLanguage } from '@/i18n';
import { preferencesChanged, signInLanguageChosen, useAppDispatch } from '@/store';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('language')}: ${languageName}`}
        onPress={() => setIsOpen(true)}
        className="mr-4 min-h-11 flex-row items-center gap-1.5 self-end rounded-xl border border-on-secondary/30 px-3 active:opacity-60"
      >
        <Icon name="web" size={18} color="onSecondary" />
        <Text variant="label" color="onSecondary">
          {languageName}
        </Text>
      </Pressable>
      {isOpen && (
        <LanguageSheet
          onChange={(language) => {
            dispatch(preferencesChanged({ language }));
            dispatch(signInLanguageChosen(language));
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
