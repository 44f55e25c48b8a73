import type { SpokenLanguage } from '@/api';
import { getNow } from '@/utils/clock';
import { capitalize } from '@/utils/text';
import { addDays, MS_PER_MINUTE, TIME_ZONES, toWallClock } from '@/utils/time';

import { i18n } from './instance';
import { LOCALES, type Language } from './languages';

// Positions are rounded to a grid for privacy, so a smaller distance would claim false precision.
const MIN_DISTANCE_KM = 0.5;
const CURRENCY_SUFFIX = /\s€$/;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** A `date` is a wall-clock `YYYY-MM-DD`; an `instant` is a `Date` or an ISO 8601 string. */
export type Formatters = {
  /** "€48", "€48.50" */
  formatPrice: (cents: number) => string;
  /** "€45–€65", in Greek "45–65 €", and one price for equal bounds */
  formatPriceRange: (lowCents: number, highCents: number) => string;
  /** True where the euro sign follows the amount, as in Greek. */
  isCurrencySuffix: boolean;
  formatNumber: (value: number) => string;
  /** "4.7", "5.0" */
  formatRating: (rating: number) => string;
  /** "< 500 m", "850 m", "1.2 km" */
  formatDistance: (distanceKm: number) => string;
  /** "1 h 45 min" */
  formatDuration: (totalMinutes: number) => string;
  /** "Sat 16 Jan", and in another year "Sat 19 Dec 2026" */
  formatDate: (date: string) => string;
  /** "Saturday 16 January", and in another year "Saturday 19 December 2026" */
  formatLongDate: (date: string) => string;
  /** "Sat" */
  formatWeekday: (date: string) => string;
  /** "Greek, English" */
  formatLanguages: (codes: SpokenLanguage[]) => string;
  /** "Jan" */
  formatShortMonth: (date: string) => string;
  /** "January 2027" */
  formatMonthYear: (date: string) => string;
  /** "Today", "Tomorrow", "Sat 16 Jan" */
  formatRelativeDate: (date: string, today: string) => string;
  /** "19:00" */
  formatTime: (instant: Date | string, timeZone: string) => string;
  /** "Sat 16 Jan, 19:00", in the zone of `country` */
  formatInstant: (instant: Date | string, country: keyof typeof TIME_ZONES) => string;
  /** "Just now", "12 min", "1 h", "3 d"; Greek and Dutch need "ago": "πριν από 12 λεπτά" */
  formatTimeAgo: (instant: Date | string, now: Date) => string;
};

function createDateFormatter(locale: string, options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  return (date: string): string => format.format(new Date(`${date}T00:00:00Z`));
}

function createDayMonthFormatter(locale: string, month: 'short' | 'long') {
  const formatWithoutYear = createDateFormatter(locale, { day: 'numeric', month });
  const formatWithYear = createDateFormatter(locale, { day: 'numeric', month, year: 'numeric' });
  return (date: string): string =>
    date.startsWith(`${getNow().getFullYear()}-`) ? formatWithoutYear(date) : formatWithYear(date);
}

function createNumberFormat(locale: string, digits: number, options?: Intl.NumberFormatOptions) {
  return new Intl.NumberFormat(locale, {
    ...options,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

function createFormatters(language: Language): Formatters {
  const locale = LOCALES[language];
  const t = i18n.getFixedT(language, 'formats');

  const wholePrice = createNumberFormat(locale, 0, { style: 'currency', currency: 'EUR' });
  const exactPrice = createNumberFormat(locale, 2, { style: 'currency', currency: 'EUR' });
  const oneDecimal = createNumberFormat(locale, 1);
  const plainNumber = new Intl.NumberFormat(locale);

  // The weekday is formatted separately because CLDR versions disagree about a comma after it.
  const formatWeekday = createDateFormatter(locale, { weekday: 'short' });
  const formatLongWeekday = createDateFormatter(locale, { weekday: 'long' });
  const formatDayMonth = createDayMonthFormatter(locale, 'short');
  const formatLongDayMonth = createDayMonthFormatter(locale, 'long');
  const formatDate = (date: string): string => `${formatWeekday(date)} ${formatDayMonth(date)}`;

  const formatPrice = (cents: number): string =>
    (cents % 100 === 0 ? wholePrice : exactPrice).format(cents / 100);

  return {
    formatPrice,
    formatPriceRange: (lowCents, highCents) =>
      lowCents === highCents
        ? formatPrice(lowCents)
        : `${formatPrice(lowCents).replace(CURRENCY_SUFFIX, '')}–${formatPrice(highCents)}`,
    isCurrencySuffix: CURRENCY_SUFFIX.test(formatPrice(0)),
    formatNumber: (value) => plainNumber.format(value),
    formatRating: (rating) => oneDecimal.format(rating),
    formatDistance: (distanceKm) => {
      if (distanceKm < MIN_DISTANCE_KM) return t('shortDistance');
      const meters = Math.round(distanceKm * 100) * 10;
      return meters < 1000
        ? t('meters', { value: plainNumber.format(meters) })
        : t('kilometers', { value: plainNumber.format(Math.round(distanceKm * 10) / 10) });
    },
    formatDuration: (totalMinutes) => {
      const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
      const minutes = totalMinutes % MINUTES_PER_HOUR;
      if (hours === 0) return t('minutes', { count: minutes });
      if (minutes === 0) return t('hours', { count: hours });
      return t('hoursAndMinutes', { count: hours, minutes });
    },
    formatDate,
    formatLongDate: (date) => capitalize(`${formatLongWeekday(date)} ${formatLongDayMonth(date)}`),
    formatWeekday,
    formatLanguages: (codes) =>
      codes.map((code) => i18n.t(`professionals:languages.${code}`, { lng: language })).join(', '),
    formatShortMonth: createDateFormatter(locale, { month: 'short' }),
    formatMonthYear: createDateFormatter(locale, { month: 'long', year: 'numeric' }),
    formatRelativeDate: (date, today) => {
      if (date === today) return t('today');
      if (date === addDays(today, 1)) return t('tomorrow');
      return formatDate(date);
    },
    formatTime: (instant, timeZone) => toWallClock(instant, timeZone).time,
    formatInstant: (instant, country) => {
      const { date, time } = toWallClock(instant, TIME_ZONES[country]);
      return `${formatDate(date)}, ${time}`;
    },
    formatTimeAgo: (instant, now) => {
      const minutes = Math.floor((now.getTime() - new Date(instant).getTime()) / MS_PER_MINUTE);
      if (minutes < 1) return t('age.justNow');
      if (minutes < MINUTES_PER_HOUR) return t('age.minutes', { count: minutes });
      if (minutes < MINUTES_PER_DAY) {
        return t('age.hours', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
      }
      return t('age.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
    },
  };
}

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

/** Returns the same object for each `language`, because Intl instances are slow to create. */
export function getFormatters(language: Language): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language));
}
