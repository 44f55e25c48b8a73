import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotNeighbor, StartSlot } from '@/api';
import { Notice } from '@/components';
import { useFormatters } from '@/i18n';

import { useNeighborText } from './useNeighborText';

type SlotNoticeProps = { slot: StartSlot; timeZone: string; travelSpeedKmh: number };

/** The travel warning or short-notice warning of the selected start. */
export function SlotNotice({
  slot,
  timeZone,
  travelSpeedKmh,
}: SlotNoticeProps): ReactElement | null {
  const { t } = useTranslation('offers');
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const describeNeighbor = useNeighborText(timeZone);
  const { previous, next } = slot;

  const getValues = (neighbor: SlotNeighbor) => ({
    appointment: describeNeighbor(neighbor),
    distance: formatDistance(neighbor.distanceKm),
    travelTime: formatDuration(neighbor.travelMin),
    speed: travelSpeedKmh,
  });

  if (slot.status === 'unreachable') {
    const sentences = [
      previous?.isReachable === false && t('slot.lateFromPrevious', getValues(previous)),
      next?.isReachable === false && t('slot.lateForNext', getValues(next)),
    ];
    return <Notice tone="warning" icon="car-clock" message={sentences.filter(Boolean).join(' ')} />;
  }
  if (!slot.isShortNotice) return null;
  const message = t('slot.shortNotice', { time: formatTime(slot.start, timeZone) });
  return <Notice tone="warning" icon="timer-sand" message={message} />;
}
