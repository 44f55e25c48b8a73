import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest, ReceivedOffer } from '@/api';
import { Button, ScreenFooter, ScreenScrollView, Text } from '@/components';

import { AcceptButton } from './AcceptButton';
import { ComparedMessages } from './ComparedMessages';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonTable } from './ComparisonTable';
import { EmptyComparison } from './EmptyComparison';
import { OfferPickerSheet } from './OfferPickerSheet';
import { MIN_COMPARED_COUNT, selectComparedOffers } from './offerRanking';
import { StackedPrices } from './StackedPrices';
import { useIsComparisonStacked } from './useIsComparisonStacked';

type ComparisonProps = {
  request: ClientRequest;
  offers: ReceivedOffer[];
  onAccept: (offer: ReceivedOffer) => void;
  onRefresh: () => unknown;
};

export function Comparison({
  request,
  offers,
  onAccept,
  onRefresh,
}: ComparisonProps): ReactElement {
  const { t } = useTranslation('requests');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const comparedOffers = selectComparedOffers(offers, selectedIds);
  const isStacked = useIsComparisonStacked(comparedOffers.length);

  if (request.status !== 'open' || offers.length < MIN_COMPARED_COUNT) {
    return (
      <ScreenScrollView onRefresh={onRefresh}>
        <EmptyComparison request={request} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      {!isStacked && (
        <View className="px-4 pb-1.5 pt-3">
          <ComparisonHeader offers={comparedOffers} />
        </View>
      )}
      <ScreenScrollView onRefresh={onRefresh}>
        {offers.length > comparedOffers.length && (
          <View className="-my-2.5 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text color="textSecondary">
              {t('compare.shownCount', { shown: comparedOffers.length, total: offers.length })}
            </Text>
            <Button
              variant="text"
              size="small"
              icon="swap-horizontal"
              label={t('compare.choose')}
              onPress={() => setIsPicking(true)}
              className="-mr-2 shrink"
            />
          </View>
        )}
        {isStacked && <StackedPrices offers={comparedOffers} onAccept={onAccept} />}
        <ComparisonTable offers={comparedOffers} request={request} isStacked={isStacked} />
        <ComparedMessages offers={comparedOffers} />
      </ScreenScrollView>
      {!isStacked && (
        <ScreenFooter>
          <View className="flex-1 flex-row gap-1.5 px-[7px]">
            {comparedOffers.map((offer) => (
              <AcceptButton
                key={offer.id}
                offer={offer}
                variant="tonal"
                onAccept={onAccept}
                className="flex-1 pl-1 pr-1"
              />
            ))}
          </View>
        </ScreenFooter>
      )}
      {isPicking && (
        <OfferPickerSheet
          offers={offers}
          initialIds={comparedOffers.map(({ id }) => id)}
          onConfirm={setSelectedIds}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
