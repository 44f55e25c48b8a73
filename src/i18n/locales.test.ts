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

function getVariablesByKey(
  translations: Translations,
  ignoredVariable?: string,
): Record<string, string[]> {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].filter((name) => name !== ignoredVariable).sort(),
    ]),
  );
}

test.each(Object.entries({ el, nl }))('%s has the keys of English', (_language, translations) => {
  expect(listKeys(translations)).toEqual(listKeys(en));
});

test('nl has the interpolation variables of English', () => {
  expect(getVariablesByKey(nl)).toEqual(getVariablesByKey(en));
});

// Greek omits a person's name wherever the sentence would need its gender or another case.
test('el has the interpolation variables of English, apart from {{name}}', () => {
  expect(getVariablesByKey(el, '{{name}}')).toEqual(getVariablesByKey(en, '{{name}}'));
});

test('el uses {{name}} only where English supplies it', () => {
  const englishTexts = Object.fromEntries(flattenTranslations(en));

  const unsuppliedEntries = flattenTranslations(el).filter(
    ([key, text]) => text.includes('{{name}}') && !englishTexts[key]?.includes('{{name}}'),
  );

  expect(unsuppliedEntries).toEqual([]);
});

test.each([
  ['el', /ο\/η|τον\/την|του\/της/i, el],
  ['nl', /aanbod|aanbieding|speld/i, nl],
])('%s has no text that matches %s', (_language, pattern, translations) => {
  expect(flattenTranslations(translations).filter(([, text]) => pattern.test(text))).toEqual([]);
});

test.each(Object.entries({ en, el, nl }))('%s has no blank string', (_language, translations) => {
  expect(flattenTranslations(translations).filter(([, text]) => text.trim() === '')).toEqual([]);
});
