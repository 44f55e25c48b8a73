import { el } from './locales/el';
import { en } from './locales/en';
import { nl } from './locales/nl';

type Translations = { [key: string]: string | Translations };

function flattenTranslations(translations: Translations, prefix = ''): [string, string][] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function listKeys(translations: Translations): string[] {
  return flattenTranslations(translations)
    .map(([key]) => key)
    .sort();
}

function getVariablesByKey(translations: Translations): Record<string, string[]> {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );
}

describe.each(Object.entries({ el, nl }))('%s', (_language, translations) => {
  test('has the same keys as English', () => {
    expect(listKeys(translations)).toEqual(listKeys(en));
  });

  test('has the same interpolation variables as English', () => {
    expect(getVariablesByKey(translations)).toEqual(getVariablesByKey(en));
  });
});

test.each(Object.entries({ en, el, nl }))('%s has no blank string', (_language, translations) => {
  expect(flattenTranslations(translations).filter(([, text]) => text.trim() === '')).toEqual([]);
});
