import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotNeighbor, StartSlot } from '@/api';
import { Notice } from '@/components';
import { useFormatters } from '@/i18n';

type SlotNoticeProps = { slot: StartSlot; timeZone: string; travelSpeedKmh: number };

/** The travel warning, short-notice warning or schedule fit of the selected start. */
export function SlotNotice({
  slot,
  timeZone,
  travelSpeedKmh,
}: SlotNoticeProps): ReactElement | null {
  const { t } = useTranslation('offers');
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const { previous, next } = slot;
  const time = formatTime(slot.start, timeZone);

  const describeAppointment = ({ start, serviceType }: SlotNeighbor): string =>
    t(`slot.appointments.${serviceType}`, { time: formatTime(start, timeZone) });
  const getValues = (neighbor: SlotNeighbor) => ({
    time,
    appointment: describeAppointment(neighbor),
    distance: formatDistance(neighbor.distanceKm),
    travelTime: formatDuration(neighbor.travelMin),
    speed: travelSpeedKmh,
  });

  function getTravelWarning(): string {
    const sentences = [
      previous?.isReachable === false && t('slot.lateFromPrevious', getValues(previous)),
      next?.isReachable === false && t('slot.lateForNext', getValues(next)),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  function getFitMessage(): string | null {
    if (previous && next) {
      return t('slot.fitsBetween', { ...getValues(previous), next: describeAppointment(next) });
    }
    if (previous) return t('slot.fitsAfter', getValues(previous));
    return next && t('slot.fitsBefore', getValues(next));
  }

  if (slot.status === 'unreachable') {
    return <Notice tone="warning" icon="car-clock" message={getTravelWarning()} />;
  }
  if (slot.isShortNotice) {
    return <Notice tone="warning" icon="timer-sand" message={t('slot.shortNotice', { time })} />;
  }
  const fitMessage = slot.hasScheduleFit && getFitMessage();
  return fitMessage ? <Notice tone="success" icon="calendar-check" message={fitMessage} /> : null;
}
