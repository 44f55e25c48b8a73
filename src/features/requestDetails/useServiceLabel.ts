import { useTranslation } from 'react-i18next';

import type { RequestSummary } from '@/api';

/** Returns "Cut", or "Cut · 3 people" for more than one person. */
export function useServiceLabel({
  serviceType,
  personCount,
}: Pick<RequestSummary, 'serviceType' | 'personCount'>): string {
  const { t } = useTranslation(['common', 'rebooking']);
  const service = t(`services.${serviceType}`);
  if (personCount === null || personCount === 1) return service;
  return `${service} · ${t('rebooking:personCount', { count: personCount })}`;
}
