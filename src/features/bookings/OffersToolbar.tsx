import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReceivedOffer } from '@/api';
import { Button, FilterChips, SectionHeader } from '@/components';

import {
  listAcceptableOffers,
  MIN_COMPARED_COUNT,
  OFFER_SORTS,
  type OfferSort,
} from './offerRanking';

type OffersToolbarProps = {
  requestId: string;
  offers: ReceivedOffer[];
  sort: OfferSort;
  onSortChange: (sort: OfferSort) => void;
};

export const OffersToolbar = memo(function OffersToolbar({
  requestId,
  offers,
  sort,
  onSortChange,
}: OffersToolbarProps): ReactElement | null {
  const { t } = useTranslation(['requests', 'common']);
  if (offers.length === 0) return null;
  const title = t('common:offerCount', { count: offers.length });
  if (listAcceptableOffers(offers).length < MIN_COMPARED_COUNT) {
    return <SectionHeader title={title} />;
  }
  return (
    <View className="-my-1">
      <SectionHeader
        title={title}
        action={
          <Button
            variant="text"
            size="small"
            icon="compare-horizontal"
            label={t('compare.action')}
            onPress={() => router.push(`/requests/${requestId}/compare`)}
            className="-mr-2 shrink"
          />
        }
      />
      <FilterChips
        accessibilityLabel={t('sortLabel')}
        options={OFFER_SORTS.map((value) => ({ value, label: t(`metrics.${value}`) }))}
        value={sort}
        onChange={onSortChange}
      />
    </View>
  );
});
