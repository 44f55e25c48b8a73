import { useTranslation } from 'react-i18next';

import type { SlotNeighbor } from '@/api';
import { useFormatters } from '@/i18n';

/** Returns a function that names a neighbour within a sentence, as in "your 09:30 cut". */
export function useNeighborText(timeZone: string): (neighbor: SlotNeighbor) => string {
  const { t } = useTranslation('offers');
  const { formatTime } = useFormatters();
  return ({ start, serviceType, isBusyPeriod, label }) => {
    if (isBusyPeriod) return label ? t('slot.labelledBusyPeriod', { label }) : t('slot.busyPeriod');
    return t(`slot.appointments.${serviceType}`, { time: formatTime(start, timeZone) });
  };
}
