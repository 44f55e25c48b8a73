import type { ClientRequest, RequestStatus } from '@/api';
import type { CardAccent, IconName, Tone } from '@/components';

type DisplayStatus = RequestStatus | 'appointmentCancelled';

export const STATUS_STYLES: Record<
  DisplayStatus,
  { accent: CardAccent; tone: Tone; icon?: IconName }
> = {
  open: { accent: 'primary', tone: 'warning', icon: 'timer-sand' },
  booked: { accent: 'success', tone: 'success', icon: 'check' },
  cancelled: { accent: 'neutral', tone: 'neutral' },
  expired: { accent: 'neutral', tone: 'neutral' },
  appointmentCancelled: { accent: 'neutral', tone: 'neutral' },
};

/** A request keeps the status `booked` after its appointment is cancelled. */
export function getDisplayStatus({ status, booking }: ClientRequest): DisplayStatus {
  return booking?.isCancelled ? 'appointmentCancelled' : status;
}
