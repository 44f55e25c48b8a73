import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode, type ReceivedOffer } from '@/api';
import { Header, PagedList, QueryContent, Screen } from '@/components';
import { AcceptOfferDialog } from '@/features/bookings/AcceptOfferDialog';
import { OfferCard } from '@/features/bookings/OfferCard';
import {
  findBestOffers,
  listAcceptableOffers,
  sortOffers,
  type OfferSort,
} from '@/features/bookings/offerRanking';
import { OffersToolbar } from '@/features/bookings/OffersToolbar';
import { useMarkOffersSeen } from '@/features/bookings/useMarkOffersSeen';
import { useReceivedOffers } from '@/features/bookings/useReceivedOffers';
import { RequestQuestions } from '@/features/messages/RequestQuestions';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';

import { InvitationCard } from './InvitationCard';
import { NoOffersAdvice } from './NoOffersAdvice';
import { RequestHeader } from './RequestHeader';
import { RequestOutcome } from './RequestOutcome';
import { RequestSummaryCard } from './RequestSummaryCard';
import { OffersSkeleton } from './skeletons';

export function RequestDetailScreen(): ReactElement {
  const { t } = useTranslation('requests');
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const requestQuery = useClientRequest(requestId);
  const { query: offersQuery, offers } = useReceivedOffers(requestId);
  useMarkOffersSeen(requestId, offers);
  const [sort, setSort] = useState<OfferSort>('price');
  const [offerToAccept, setOfferToAccept] = useState<ReceivedOffer | null>(null);
  const sortedOffers = useMemo(() => sortOffers(offers, sort), [offers, sort]);
  const cheapestOffers = findBestOffers(listAcceptableOffers(offers), 'price');
  const isUnavailable = getErrorCode(requestQuery.error) === 'not_found';
  const loadedRequest = isUnavailable ? undefined : requestQuery.currentData;
  const questions = <RequestQuestions requestId={requestId} />;

  return (
    <Screen
      updatedAt={requestQuery.fulfilledTimeStamp}
      header={
        loadedRequest ? <RequestHeader request={loadedRequest} /> : <Header title={t('request')} />
      }
    >
      <QueryContent query={requestQuery} skeleton={<OffersSkeleton hasSummary />}>
        {(request) => (
          <>
            <PagedList
              query={offersQuery}
              items={sortedOffers}
              onRefresh={() => Promise.all([requestQuery.refetch(), offersQuery.refetch()])}
              skeleton={<OffersSkeleton />}
              header={
                <View className="gap-2.5">
                  <RequestOutcome request={request} />
                  {request.invitation && (
                    <InvitationCard requestId={requestId} invitation={request.invitation} />
                  )}
                  <RequestSummaryCard request={request} />
                  {offers.length === 0 && questions}
                  <OffersToolbar
                    requestId={requestId}
                    offers={offers}
                    sort={sort}
                    onSortChange={setSort}
                  />
                </View>
              }
              footer={offers.length > 0 ? questions : undefined}
              renderItem={(offer) => (
                <OfferCard
                  offer={offer}
                  country={request.country}
                  isBookingCancelled={request.booking?.isCancelled}
                  isPrimary={offer === sortedOffers[0]}
                  isLowestPrice={cheapestOffers.includes(offer)}
                  onAccept={setOfferToAccept}
                />
              )}
              emptyState={
                request.actions.includes('edit') && !request.invitation ? (
                  <NoOffersAdvice request={request} />
                ) : (
                  <View />
                )
              }
            />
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
