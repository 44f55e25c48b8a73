import { useTranslation } from 'react-i18next';

import type { OwnOffer, RequestSummary } from '@/api';
import { useScheduleLabel } from '@/features/requestDetails/useRequestLabels';
import { TIME_ZONES, toWallClock } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { getOfferDisplayStatus, type OfferDisplayStatus } from './offerStatus';
import { formatTimeSpan } from './timeSpan';

type OfferLabels = {
  /** "Sat 16 Jan, 11:00–12:45" */
  scheduleLabel: string;
  status: OfferDisplayStatus;
  /** A sentence that explains `status`. */
  statusMessage: string;
};

export function useOfferLabels(offer: OwnOffer, { country }: RequestSummary): OfferLabels {
  const { t } = useTranslation('offers');
  const { proposedStart, durationMin, closeReason } = offer;
  // Not the request's date: an accepted offer follows its appointment to another day.
  const { date } = toWallClock(proposedStart, TIME_ZONES[country]);
  const timeSpan = formatTimeSpan(new Date(proposedStart), durationMin, TIME_ZONES[country]);
  const status = getOfferDisplayStatus(offer, useNow());
  const isClosed = status === 'declined' || status === 'withdrawn';
  const closedReason = offer.isHidden ? 'hidden_now' : (closeReason ?? 'unavailable');
  return {
    scheduleLabel: useScheduleLabel(country, date, timeSpan),
    status,
    statusMessage: t(`statusMessages.${isClosed ? closedReason : status}`),
  };
}
