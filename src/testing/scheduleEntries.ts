/** Builds the entries of 14 January 2027 in Athens, from wall-clock times. */
import type { ScheduledAppointmentEntry, BusyPeriodEntry, GapEntry, ScheduleDay } from '@/api';

const DATE = '2027-01-14';

export function toInstantText(time: string) {
  return new Date(`${DATE}T${time}+02:00`).toISOString();
}

function buildSpan(timeFrom: string, timeTo: string) {
  return { start: toInstantText(timeFrom), end: toInstantText(timeTo) };
}

export function buildAppointmentEntry(timeFrom: string, timeTo: string): ScheduledAppointmentEntry {
  return {
    ...buildSpan(timeFrom, timeTo),
    kind: 'appointment',
    id: 'appointment',
    serviceType: 'cut',
    priceCents: 2600,
    placeType: 'client',
    locality: 'Pangrati',
    clientName: 'Katerina D.',
    isReturningClient: false,
    travel: null,
  };
}

export function buildBusyPeriodEntry(timeFrom: string, timeTo: string): BusyPeriodEntry {
  return {
    ...buildSpan(timeFrom, timeTo),
    kind: 'busy_period',
    id: 'busyPeriod',
    label: 'Own client',
    place: null,
    travel: null,
  };
}

export function buildGapEntry(timeFrom: string, timeTo: string): GapEntry {
  return { ...buildSpan(timeFrom, timeTo), kind: 'gap', requests: [] };
}

export function buildDay(entries: ScheduleDay['entries']): ScheduleDay {
  const span = buildSpan('00:00', '24:00');
  return { ...span, date: DATE, isOff: false, appointmentCount: 0, totalCents: 0, entries };
}
