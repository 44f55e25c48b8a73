import { useTranslation } from 'react-i18next';

import type { OwnOffer, RequestSummary } from '@/api';
import { useScheduleLabel } from '@/features/requestDetails/useRequestLabels';
import { TIME_ZONES } from '@/utils/time';

import { formatTimeSpan } from './timeSpan';

/** Returns "Sat 16 Jan, 11:00–12:45", and a sentence that explains the offer's status. */
export function useOfferLabels(
  offer: OwnOffer,
  { country, date }: RequestSummary,
): { scheduleLabel: string; statusMessage: string } {
  const { t } = useTranslation('offers');
  const { proposedStart, durationMin, closeReason, status } = offer;
  const timeSpan = formatTimeSpan(new Date(proposedStart), durationMin, TIME_ZONES[country]);
  const reason = closeReason ?? (status === 'accepted' ? 'accepted' : 'pending');
  return {
    scheduleLabel: useScheduleLabel(country, date, timeSpan),
    statusMessage: t(`statusMessages.${reason}`),
  };
}
