import type { AppointmentDetail } from '@/api';
import type { CardAccent, IconName, Tone } from '@/components';
import { i18n, type Formatters } from '@/i18n';
import { MS_PER_DAY, MS_PER_MINUTE, TIME_ZONES, toWallClock } from '@/utils/time';

/** The status, with `scheduled` split by the time. For display only: `actions` lists the allowed actions. */
export type Phase = 'scheduled' | 'inProgress' | 'ended' | 'completed' | 'cancelled';

export const PHASE_STYLES: Record<Phase, { tone: Tone; icon: IconName; accent: CardAccent }> = {
  scheduled: { tone: 'success', icon: 'check-circle-outline', accent: 'success' },
  inProgress: { tone: 'success', icon: 'progress-clock', accent: 'success' },
  ended: { tone: 'warning', icon: 'clock-check-outline', accent: 'primary' },
  completed: { tone: 'neutral', icon: 'check-all', accent: 'neutral' },
  cancelled: { tone: 'error', icon: 'close-circle-outline', accent: 'error' },
};

export function getPhase(
  { status, start, end }: Pick<AppointmentDetail, 'status' | 'start' | 'end'>,
  now: Date,
): Phase {
  if (status !== 'scheduled') return status;
  if (now >= new Date(end)) return 'ended';
  return now >= new Date(start) ? 'inProgress' : 'scheduled';
}

/** "in 6 days", counting calendar days in the appointment's zone, or "in 2 h 15 min" on the day. */
export function formatCountdown(
  { start, country }: Pick<AppointmentDetail, 'start' | 'country'>,
  now: Date,
  { formatDuration }: Formatters,
): string {
  const startDate = toWallClock(start, TIME_ZONES[country]).date;
  const today = toWallClock(now, TIME_ZONES[country]).date;
  const dayCount = (Date.parse(startDate) - Date.parse(today)) / MS_PER_DAY;
  if (dayCount > 0) return i18n.t('appointments:startsInDays', { count: dayCount });
  const minutes = Math.ceil((Date.parse(start) - now.getTime()) / MS_PER_MINUTE);
  return i18n.t('appointments:startsIn', { duration: formatDuration(minutes) });
}
