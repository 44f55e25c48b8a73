import type { DateTimePickerProps } from '../types';

// The system pickers exchange `Date` objects in the device's zone. Only their wall-clock fields are
// used, since `timeZoneName` together with `minimumDate` has crashed on iOS.

type PickerMode = DateTimePickerProps['mode'];

/** No zone has a daylight saving transition on this day, so every time exists on it. */
const TIME_PICKER_DATE = '2001-01-10';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function createLocalDate(date: string, time: string): Date {
  return new Date(`${date}T${time}:00`);
}

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return mode === 'date'
    ? createLocalDate(value, '12:00')
    : createLocalDate(TIME_PICKER_DATE, value);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return mode === 'date'
    ? `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`
    : `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

export function getPickerLimits({ mode, minimumDate, maximumDate }: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  if (mode === 'time') return {};
  return {
    minimumDate: minimumDate ? createLocalDate(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? createLocalDate(maximumDate, '23:59') : undefined,
  };
}
