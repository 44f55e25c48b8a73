import { useTranslation } from 'react-i18next';

import type { OpenReport } from '@/api';

/** Returns the listed reason and the typed one, each on its own line. */
export function useReportReason({
  reasonCode,
  reason,
}: Pick<OpenReport, 'reasonCode' | 'reason'>): string {
  const { t } = useTranslation('moderation');
  const lines = [reasonCode && t(`reasons.${reasonCode}`), reason];
  return lines.filter(Boolean).join('\n') || t('erasedReason');
}
