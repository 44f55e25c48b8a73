import type { ClientRequest, RequestStatus } from '@/api';
import type { CardAccent, IconName, Tone } from '@/components';

type DisplayStatus = RequestStatus | 'appointmentCancelled' | 'appointmentEnded';

export const STATUS_STYLES: Record<
  DisplayStatus,
  { accent: CardAccent; tone: Tone; icon?: IconName }
> = {
  open: { accent: 'primary', tone: 'warning', icon: 'timer-sand' },
  booked: { accent: 'success', tone: 'success', icon: 'check' },
  cancelled: { accent: 'neutral', tone: 'neutral' },
  expired: { accent: 'neutral', tone: 'neutral' },
  appointmentCancelled: { accent: 'neutral', tone: 'neutral' },
  appointmentEnded: { accent: 'neutral', tone: 'neutral', icon: 'history' },
};

/** A request keeps the status `booked` after its appointment is cancelled or has ended. */
export function getDisplayStatus({ status, booking }: ClientRequest, now: Date): DisplayStatus {
  if (!booking) return status;
  if (booking.isCancelled) return 'appointmentCancelled';
  return new Date(booking.end) <= now ? 'appointmentEnded' : status;
}
