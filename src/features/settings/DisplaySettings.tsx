import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, TAGS, useSettingsWrite } from '@/api';
import { LanguageSheet, ListGroup, ListRow, OptionSheet } from '@/components';
import { LANGUAGE_NAMES, useLanguage } from '@/i18n';
import { preferencesChanged, useAppDispatch, useAppSelector } from '@/store';

const APPEARANCES = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(null);
  const [updateAccount] = api.useUpdateAccountMutation();

  const [{ language }, saveChanges] = useSettingsWrite({
    label: t('common:language'),
    queueName: 'account',
    savedValues: { language: useLanguage() },
    send: async (accountUpdate) => {
      await updateAccount({ accountUpdate }).unwrap();
      // The server writes localities, notifications and emails in the account's language.
      dispatch(api.util.invalidateTags([...TAGS]));
    },
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="web"
          label={t('common:language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="theme-light-dark"
          label={t('appearance.title')}
          value={t(`appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
      </ListGroup>
      {openSheet === 'language' && (
        <LanguageSheet
          onChange={(value) => saveChanges({ language: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('appearance.title')}
          options={APPEARANCES.map((option) => ({
            ...option,
            label: t(`appearance.${option.value}`),
          }))}
          value={appearance}
          onChange={(value) => dispatch(preferencesChanged({ appearance: value }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
