import type { AppointmentDetail } from '@/api';
import { addDays } from '@/utils/time';

import { getSchedule } from './appointmentText';

const MIN_STRIP_DAY_COUNT = 14;

type Section = { id: string; appointments: AppointmentDetail[] };
type DaySection = Section & { kind: 'day'; date: string };

export type CalendarSection =
  | DaySection
  | (Section & { kind: 'awaitingAction' })
  | (Section & { kind: 'cancelledAhead'; isOnlySection: boolean });

export function isAwaitingAction({ actions }: AppointmentDetail): boolean {
  return actions.includes('complete') || actions.includes('review');
}

/** Sections keep the order of `appointments`. */
function groupByDay(appointments: AppointmentDetail[]): DaySection[] {
  const sections = new Map<string, DaySection>();
  for (const appointment of appointments) {
    const { date } = getSchedule(appointment);
    const section = sections.get(date) ?? { kind: 'day', id: date, date, appointments: [] };
    section.appointments.push(appointment);
    sections.set(date, section);
  }
  return [...sections.values()];
}

/** Starts with a section for `firstDate`, even an empty one, and omits earlier days. */
export function buildUpcomingSections(
  appointments: AppointmentDetail[],
  firstDate: string,
): DaySection[] {
  const sections = groupByDay(appointments).filter(({ id }) => id >= firstDate);
  return sections.some(({ date }) => date === firstDate)
    ? sections
    : [{ kind: 'day', id: firstDate, date: firstDate, appointments: [] }, ...sections];
}

/** The server's `past` period includes cancelled appointments on dates after `today`. */
export function buildPastSections(
  appointments: AppointmentDetail[],
  today: string,
): CalendarSection[] {
  const isAhead = (item: AppointmentDetail): boolean => getSchedule(item).date > today;
  const cancelledAhead = appointments.filter(isAhead).reverse();
  const elapsed = appointments.filter((item) => !isAhead(item));
  const sections: CalendarSection[] = [
    {
      kind: 'awaitingAction',
      id: 'awaitingAction',
      appointments: elapsed.filter(isAwaitingAction),
    },
    {
      kind: 'cancelledAhead',
      id: 'cancelledAhead',
      appointments: cancelledAhead,
      isOnlySection: elapsed.length === 0,
    },
    ...groupByDay(elapsed.filter((item) => !isAwaitingAction(item))),
  ];
  return sections.filter((section) => section.appointments.length > 0);
}

/** Returns consecutive dates that cover two weeks from `today` and all of `bookedDates`. */
export function listStripDates(bookedDates: string[], today: string): string[] {
  const requiredDates = [...bookedDates, today, addDays(today, MIN_STRIP_DAY_COUNT - 1)];
  const firstDate = requiredDates.reduce((a, b) => (a < b ? a : b));
  const lastDate = requiredDates.reduce((a, b) => (a > b ? a : b));
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}
