import { useTranslation } from 'react-i18next';

import type { Visit } from '@/api';
import { MS_PER_DAY } from '@/utils/time';
import { useNow } from '@/utils/useNow';

const MS_PER_WEEK = 7 * MS_PER_DAY;
const MAX_WEEK_COUNT = 12;
const WEEKS_PER_MONTH = 4.345;

/** Returns "Colour, 6 weeks ago", or null without a visit. */
export function useVisitLabel(visit: Visit | null): string | null {
  const { t } = useTranslation(['rebooking', 'common']);
  const now = useNow();
  if (!visit) return null;
  const service = t(`common:services.${visit.serviceType}`);
  const weekCount = Math.floor((now.getTime() - Date.parse(visit.start)) / MS_PER_WEEK);
  if (weekCount < 1) return t('visit.recent', { service });
  if (weekCount <= MAX_WEEK_COUNT) return t('visit.weeksAgo', { service, count: weekCount });
  return t('visit.monthsAgo', { service, count: Math.round(weekCount / WEEKS_PER_MONTH) });
}
