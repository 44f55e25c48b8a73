import type { ClientRequest, RequestStatus } from '@/api';

export type DisplayStatus = RequestStatus | 'appointmentCancelled' | 'appointmentEnded';

/** A request keeps the status `booked` after its appointment is cancelled or has ended. */
export function getDisplayStatus({ status, booking }: ClientRequest, now: Date): DisplayStatus {
  if (!booking) return status;
  if (booking.isCancelled) return 'appointmentCancelled';
  return new Date(booking.end) <= now ? 'appointmentEnded' : status;
}

/** Returns the requests whose appointment has not ended, the earliest start first. */
export function listUpcomingBookings(requests: ClientRequest[], now: Date): ClientRequest[] {
  const getStart = ({ booking }: ClientRequest): number => Date.parse(booking?.start ?? '');
  return requests
    .filter((request) => getDisplayStatus(request, now) === 'booked')
    .sort((a, b) => getStart(a) - getStart(b));
}

/** A request can be edited until its first offer, and after that only amended. */
export function findEditAction({ actions }: ClientRequest): 'edit' | 'amend' | undefined {
  return (['edit', 'amend'] as const).find((action) => actions.includes(action));
}

/** Whether the client still has something to decide: an offer, or a repost. */
export function needsDecision({ status, actions }: ClientRequest): boolean {
  return status === 'open' || actions.includes('repost');
}
