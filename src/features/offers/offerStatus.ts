import type { OfferStatus } from '@/api';
import type { CardAccent, IconName, Tone } from '@/components';

export const OFFER_STATUS_STYLES: Record<
  OfferStatus,
  { accent: CardAccent; tone: Tone; icon: IconName }
> = {
  pending: { accent: 'primary', tone: 'warning', icon: 'clock-outline' },
  accepted: { accent: 'success', tone: 'success', icon: 'check-circle-outline' },
  declined: { accent: 'neutral', tone: 'neutral', icon: 'close-circle-outline' },
  withdrawn: { accent: 'neutral', tone: 'neutral', icon: 'undo-variant' },
};

export const OFFER_STATUSES = Object.keys(OFFER_STATUS_STYLES) as OfferStatus[];
