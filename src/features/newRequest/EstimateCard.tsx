import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type EstimateRequestApiArg } from '@/api';
import { Button, Card, Notice, Skeleton, SkeletonBlock } from '@/components';
import { FactRow } from '@/features/requestDetails/FactRow';
import { useFormatters } from '@/i18n';

export function EstimateCard(props: EstimateRequestApiArg): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const { formatPriceRange } = useFormatters();
  const { currentData: estimate, isError, refetch } = api.useEstimateRequestQuery(props);

  if (!estimate && isError) {
    return (
      <Notice tone="neutral" icon="cloud-off-outline" message={t('estimate.unavailable')}>
        <Button variant="secondary" size="small" label={t('common:retry')} onPress={refetch} />
      </Notice>
    );
  }
  if (!estimate) {
    return (
      <Skeleton>
        <Card>
          <SkeletonBlock className="h-9" />
          <SkeletonBlock className="h-9" />
        </Card>
      </Skeleton>
    );
  }
  const { matchingProfessionalCount: count, priceRange } = estimate;
  return (
    <Card>
      <FactRow
        icon="account-group-outline"
        value={
          count > 0 ? t('estimate.professionalCount', { count }) : t('estimate.noProfessionals')
        }
        detail={t(count > 0 ? 'estimate.coverage' : 'estimate.noProfessionalsAdvice')}
      />
      <FactRow
        icon="tag-outline"
        value={
          priceRange
            ? formatPriceRange(priceRange.lowCents, priceRange.highCents)
            : t('estimate.noPrice')
        }
        detail={t(priceRange ? 'estimate.priceBasis' : 'estimate.price')}
      />
    </Card>
  );
}
