import type { OfferStatus, OwnOffer } from '@/api';
import type { CardAccent, IconName, Tone } from '@/components';

export const OFFER_STATUSES: OfferStatus[] = ['pending', 'accepted', 'declined', 'withdrawn'];

/** The status, with `pending` split by the time and `isSeen`, and `accepted` by the appointment's status. */
export type OfferDisplayStatus =
  OfferStatus | 'seen' | 'startPassed' | 'appointmentCompleted' | 'appointmentCancelled';

export const OFFER_STATUS_STYLES: Record<
  OfferDisplayStatus,
  { accent?: CardAccent; tone: Tone; icon: IconName }
> = {
  pending: { tone: 'neutral', icon: 'clock-outline' },
  seen: { tone: 'info', icon: 'eye-outline' },
  startPassed: { accent: 'error', tone: 'error', icon: 'clock-alert-outline' },
  accepted: { accent: 'success', tone: 'success', icon: 'check-circle-outline' },
  appointmentCompleted: { tone: 'neutral', icon: 'check-all' },
  appointmentCancelled: { tone: 'neutral', icon: 'calendar-remove-outline' },
  declined: { tone: 'neutral', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
};

/** An offer stays pending after `proposedStart`, but cannot be accepted until that is edited. */
export function hasStartPassed({ status, proposedStart }: OwnOffer, now: Date): boolean {
  return status === 'pending' && new Date(proposedStart) <= now;
}

export function getOfferDisplayStatus(offer: OwnOffer, now: Date): OfferDisplayStatus {
  if (hasStartPassed(offer, now)) return 'startPassed';
  if (offer.appointmentStatus === 'completed') return 'appointmentCompleted';
  if (offer.appointmentStatus === 'cancelled') return 'appointmentCancelled';
  return offer.status === 'pending' && offer.isSeen ? 'seen' : offer.status;
}
