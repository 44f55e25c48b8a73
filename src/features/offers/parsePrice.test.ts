import fc from 'fast-check';

import { getFormatters } from '@/i18n';

import { parsePrice } from './parsePrice';

const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };

test.each([
  ['25,50', 2550],
  ['25.5', 2550],
  ['€ 25,50', 2550],
  ['19.99', 1999],
  ['45,-', 4500],
  ['€45,–', 4500],
  ['1.250', 125000],
  ['1,250', 125000],
  ['1 250', 125000],
  ['1.250,50', 125050],
  ['1,250.5', 125050],
  ['1.250,-', 125000],
  ['25,50\u00a0€', 2550],
  ['EUR 30', 3000],
  ['30 euro', 3000],
  ['30 ΕΥΡΩ', 3000],
  ['\u200b 48\n', 4800],
])('%j is %i cents', (text, expectedCents) => {
  expect(parsePrice(text)).toBe(expectedCents);
});

test.each([
  '',
  '€',
  'free',
  '-25',
  '25-30',
  '25 50',
  '25,',
  ',50',
  '0.250',
  '1.2500',
  '1250.000',
  '1.250.50',
  '1,250,50',
  '12,34,56',
  '1e3',
  '0x10',
  '25²',
  '$25',
  '25€50',
])('%j is rejected', (text) => {
  expect(parsePrice(text)).toBeNull();
});

test('a price formatted in any language parses to its cents', () => {
  const languages = fc.constantFrom('en' as const, 'el' as const, 'nl' as const);
  fc.assert(
    fc.property(fc.nat(99_999_999), languages, (cents, language) => {
      expect(parsePrice(getFormatters(language).formatPrice(cents))).toBe(cents);
    }),
    RUN_OPTIONS,
  );
});

test('a separator before three digits groups thousands', () => {
  const separators = fc.constantFrom('.', ',', ' ');
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 999_999 }), separators, (euros, separator) => {
      expect(parsePrice(String(euros).replace(/\d{3}$/, `${separator}$&`))).toBe(euros * 100);
    }),
    RUN_OPTIONS,
  );
});

test('swapping commas and full stops never changes the result', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'01259.,'), maxLength: 9 });
  fc.assert(
    fc.property(texts, (text) => {
      const swappedText = text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
      expect(parsePrice(swappedText)).toBe(parsePrice(text));
    }),
    RUN_OPTIONS,
  );
});

test('a letter between digits is rejected', () => {
  fc.assert(
    fc.property(fc.nat(), fc.stringMatching(/^[a-z]$/), fc.nat(), (before, letter, after) => {
      expect(parsePrice(`${before}${letter}${after}`)).toBeNull();
    }),
    RUN_OPTIONS,
  );
});
