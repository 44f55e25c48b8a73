import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalSummary } from '@/api';

import { Badge } from './Badge';

type ProfessionalBadgeProps = { professional: ProfessionalSummary };

export function LanguagesBadge({ professional }: ProfessionalBadgeProps): ReactElement | null {
  const { t } = useTranslation('professionals');
  const names = professional.spokenLanguages.map((language) => t(`languages.${language}`));
  return names.length > 0 ? <Badge icon="translate" label={names.join(', ')} /> : null;
}

// Below this share of clients who paid the agreed price, the badge is a warning.
const MIN_RELIABLE_SHARE = 0.8;

export function PriceRecordBadge({ professional }: ProfessionalBadgeProps): ReactElement | null {
  const { t } = useTranslation('professionals');
  const { priceRecord } = professional;
  if (priceRecord === null) return null;
  const isReliable = priceRecord.keptCount / priceRecord.answerCount >= MIN_RELIABLE_SHARE;
  return (
    <Badge
      tone={isReliable ? 'neutral' : 'warning'}
      icon={isReliable ? 'check' : 'alert-circle-outline'}
      label={t('priceRecord', priceRecord)}
    />
  );
}
