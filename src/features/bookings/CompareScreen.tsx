import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest, ReceivedOffer } from '@/api';
import {
  Button,
  Header,
  QueryContent,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
} from '@/components';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';

import { AcceptButton } from './AcceptButton';
import { AcceptOfferDialog } from './AcceptOfferDialog';
import { ComparedMessages } from './ComparedMessages';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonSkeleton } from './ComparisonSkeleton';
import { ComparisonTable } from './ComparisonTable';
import { EmptyComparison } from './EmptyComparison';
import { OfferPickerSheet } from './OfferPickerSheet';
import {
  listAcceptableOffers,
  MIN_COMPARED_COUNT,
  selectComparedOffers,
  sortOffers,
} from './offerRanking';
import { useReceivedOffers } from './useReceivedOffers';

type ComparisonProps = {
  request: ClientRequest;
  offers: ReceivedOffer[];
  onAccept: (offer: ReceivedOffer) => void;
  onRefresh: () => unknown;
};

function Comparison({ request, offers, onAccept, onRefresh }: ComparisonProps): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const comparedOffers = selectComparedOffers(offers, selectedIds);

  if (request.status !== 'open' || offers.length < MIN_COMPARED_COUNT) {
    return (
      <ScreenScrollView onRefresh={onRefresh}>
        <EmptyComparison request={request} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <View className="px-4 pt-3">
        <ComparisonHeader offers={comparedOffers} />
      </View>
      <ScreenScrollView onRefresh={onRefresh}>
        {offers.length > MIN_COMPARED_COUNT && (
          <View className="-my-2 flex-row items-center gap-2">
            <Text color="textSecondary" className="flex-1">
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
        <ComparedMessages offers={comparedOffers} />
        <ComparisonTable offers={comparedOffers} request={request} />
      </ScreenScrollView>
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

export function CompareScreen(): ReactElement {
  const { t } = useTranslation('requests');
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const requestQuery = useClientRequest(requestId);
  const { query: offersQuery, offers } = useReceivedOffers(requestId);
  const [offerToAccept, setOfferToAccept] = useState<ReceivedOffer | null>(null);
  const candidates = sortOffers(listAcceptableOffers(offers), 'price');

  return (
    <Screen
      header={<Header title={t('compare.title')} />}
      updatedAt={offersQuery.fulfilledTimeStamp}
    >
      <QueryContent query={requestQuery} skeleton={<ComparisonSkeleton />}>
        {(request) => (
          <>
            <QueryContent query={offersQuery} skeleton={<ComparisonSkeleton />}>
              {() => (
                <Comparison
                  request={request}
                  offers={candidates}
                  onAccept={setOfferToAccept}
                  onRefresh={offersQuery.refetch}
                />
              )}
            </QueryContent>
            {offerToAccept && (
              <AcceptOfferDialog
                initialOffer={offerToAccept}
                request={request}
                onClose={() => setOfferToAccept(null)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
