import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type EstimateRequestApiArg } from '@/api';
import { Button, Card, InfoTile, Notice, Skeleton, SkeletonBlock } from '@/components';
import { useFormatters } from '@/i18n';

export function EstimateCard(props: EstimateRequestApiArg): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const { formatPrice } = useFormatters();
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
        <Card className="gap-2 p-3">
          <SkeletonBlock className="h-[53px]" />
          <SkeletonBlock className="h-[53px]" />
        </Card>
      </Skeleton>
    );
  }
  const { matchingProfessionalCount: count, priceRange } = estimate;
  const prices = priceRange && new Set([priceRange.lowCents, priceRange.highCents]);
  return (
    <Card className="gap-2 p-3">
      <InfoTile
        icon="account-group-outline"
        label={t('estimate.coverage')}
        value={
          count > 0 ? t('estimate.professionalCount', { count }) : t('estimate.noProfessionals')
        }
        detail={count > 0 ? null : t('estimate.noProfessionalsAdvice')}
      />
      <InfoTile
        icon="tag-outline"
        label={t('estimate.price')}
        value={prices ? [...prices].map(formatPrice).join('–') : t('estimate.noPrice')}
        detail={prices && t('estimate.priceBasis')}
      />
    </Card>
  );
}
