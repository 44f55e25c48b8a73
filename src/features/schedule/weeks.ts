import { addDays } from '@/utils/time';

export const DAYS_PER_WEEK = 7;

/** Returns the Monday on or before `date`. */
function getWeekStart(date: string): string {
  const daysSinceMonday = (new Date(`${date}T00:00:00Z`).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

/** The argument of `getSchedule` for the week of `date`, which is also its key in the offline copy. */
export function getWeekArgument(date: string): { date: string; dayCount: number } {
  return { date: getWeekStart(date), dayCount: DAYS_PER_WEEK };
}
