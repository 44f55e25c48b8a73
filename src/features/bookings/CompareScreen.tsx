import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceivedOffer } from '@/api';
import { Header, QueryContent, Screen } from '@/components';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';

import { AcceptOfferDialog } from './AcceptOfferDialog';
import { Comparison } from './Comparison';
import { ComparisonSkeleton } from './ComparisonSkeleton';
import { listAcceptableOffers, sortOffers } from './offerRanking';
import { useReceivedOffers } from './useReceivedOffers';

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
