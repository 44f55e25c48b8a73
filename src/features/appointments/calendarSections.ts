import type { AppointmentDetail } from '@/api';
import { addDays } from '@/utils/time';

import { getSchedule } from './appointmentText';

const MIN_STRIP_DAY_COUNT = 14;

/** `date` is null for the section of appointments that await an action. */
export type CalendarSection = {
  id: string;
  date: string | null;
  appointments: AppointmentDetail[];
};

export function isAwaitingAction({ actions }: AppointmentDetail): boolean {
  return actions.includes('complete') || actions.includes('review');
}

/** Sections keep the order of `appointments`. */
function groupByDay(appointments: AppointmentDetail[]): CalendarSection[] {
  const sections = new Map<string, CalendarSection>();
  for (const appointment of appointments) {
    const { date } = getSchedule(appointment);
    const section = sections.get(date) ?? { id: date, date, appointments: [] };
    section.appointments.push(appointment);
    sections.set(date, section);
  }
  return [...sections.values()];
}

/** Starts with a section for `firstDate`, even an empty one, and leaves out earlier days. */
export function buildUpcomingSections(
  appointments: AppointmentDetail[],
  firstDate: string,
): CalendarSection[] {
  const sections = groupByDay(appointments).filter(({ id }) => id >= firstDate);
  return sections.some(({ date }) => date === firstDate)
    ? sections
    : [{ id: firstDate, date: firstDate, appointments: [] }, ...sections];
}

export function buildPastSections(appointments: AppointmentDetail[]): CalendarSection[] {
  const pending = appointments.filter(isAwaitingAction);
  const sections = groupByDay(appointments.filter((item) => !isAwaitingAction(item)));
  return pending.length > 0
    ? [{ id: 'pending', date: null, appointments: pending }, ...sections]
    : sections;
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
