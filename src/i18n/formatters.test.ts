import { act, renderHook } from '@testing-library/react-native';

import { getFormatters, i18n, useFormatters } from '.';

const english = getFormatters('en');

beforeAll(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-14T12:00:00Z'));
});

test.each([
  ['en', 4800, '€48'],
  ['en', 4850, '€48.50'],
  ['el', 4850, '48,50\u00a0€'],
  ['nl', 120000, '€\u00a01.200'],
] as const)('formatPrice in %s shows %i cents as %s', (language, cents, expected) => {
  expect(getFormatters(language).formatPrice(cents)).toBe(expected);
});

test.each([
  ['en', 6500, '€45–€65'],
  ['el', 6500, '45–65\u00a0€'],
  ['el', 4500, '45\u00a0€'],
] as const)('formatPriceRange in %s shows 4500 to %i cents as %s', (language, cents, expected) => {
  expect(getFormatters(language).formatPriceRange(4500, cents)).toBe(expected);
});

test('formatRating always shows one decimal', () => {
  expect(getFormatters('nl').formatRating(5)).toBe('5,0');
});

test.each([
  [0, '<\u00a0500\u00a0m'],
  [0.853, '850\u00a0m'],
  [0.999, '1\u00a0km'],
  [1.24, '1.2\u00a0km'],
])('formatDistance shows %d km as %s', (distanceKm, expected) => {
  expect(english.formatDistance(distanceKm)).toBe(expected);
});

test.each([
  ['en', 45, '45 min'],
  ['en', 105, '1 h 45 min'],
  ['el', 60, '1 ώρα'],
  ['el', 120, '2 ώρες'],
  ['el', 45, '45 λεπτά'],
  ['el', 105, '1 ώρα 45′'],
  ['el', 150, '2 ώρες 30′'],
] as const)('formatDuration in %s shows %i minutes as %s', (language, minutes, expected) => {
  expect(getFormatters(language).formatDuration(minutes)).toBe(expected);
});

test.each([
  ['formatDate', 'en', 'Sat 16 Jan'],
  ['formatDate', 'nl', 'za 16 jan'],
  ['formatLongDate', 'en', 'Saturday 16 January'],
  ['formatLongDate', 'el', 'Σάββατο 16 Ιανουαρίου'],
  ['formatLongDate', 'nl', 'Zaterdag 16 januari'],
  ['formatMonthYear', 'el', 'Ιανουάριος 2027'],
] as const)('%s in %s shows %s', (formatterName, language, expected) => {
  expect(getFormatters(language)[formatterName]('2027-01-16')).toBe(expected);
});

test.each([
  ['formatDate', 'en', 'Sat 19 Dec 2026'],
  ['formatLongDate', 'el', 'Σάββατο 19 Δεκεμβρίου 2026'],
  ['formatLongDate', 'nl', 'Zaterdag 19 december 2026'],
] as const)('%s in %s shows a date of another year as %s', (formatterName, language, expected) => {
  expect(getFormatters(language)[formatterName]('2026-12-19')).toBe(expected);
});

test.each([
  ['2027-01-14', 'Today'],
  ['2027-01-15', 'Tomorrow'],
  ['2027-01-16', 'Sat 16 Jan'],
])('formatRelativeDate shows %s as %s', (date, expected) => {
  expect(english.formatRelativeDate(date, '2027-01-14')).toBe(expected);
});

test("formatTime uses the given zone rather than the device's", () => {
  expect(english.formatTime('2027-01-16T17:00:00Z', 'Europe/Athens')).toBe('19:00');
});

test.each([
  ['2027-01-16T12:00:30Z', 'Just now'],
  ['2027-01-16T11:48:00Z', '12 min ago'],
  ['2027-01-16T10:30:00Z', '1 h ago'],
  ['2027-01-13T11:00:00Z', '3 d ago'],
])('formatTimeAgo shows %s as %s', (instant, expected) => {
  expect(english.formatTimeAgo(instant, new Date('2027-01-16T12:00:00Z'))).toBe(expected);
});

test.each([
  ['el', '2027-01-16T11:51:00Z', 'πριν από 9 λεπτά'],
  ['el', '2027-01-16T11:00:00Z', 'πριν από 1 ώρα'],
  ['nl', '2027-01-13T11:00:00Z', '3 dagen geleden'],
] as const)('formatTimeAgo in %s shows %s as %s', (language, instant, expected) => {
  const now = new Date('2027-01-16T12:00:00Z');

  expect(getFormatters(language).formatTimeAgo(instant, now)).toBe(expected);
});

test('useFormatters follows a change of language', async () => {
  const { result } = renderHook(useFormatters);

  await act(() => i18n.changeLanguage('nl'));

  expect(result.current).toBe(getFormatters('nl'));
});
