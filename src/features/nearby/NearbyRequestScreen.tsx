import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api';
import {
  Card,
  Header,
  Notice,
  QueryContent,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import { OwnOfferCard } from '@/features/offers/OwnOfferCard';
import { RequestDetails } from '@/features/requestDetails/RequestDetails';
import { useProfessionalRequest } from '@/features/requestDetails/useProfessionalRequest';

import { ApproximateArea } from './ApproximateArea';
import { DeclineRow } from './DeclineRow';
import { PhotoCarousel } from './PhotoCarousel';
import { RequestFooter } from './RequestFooter';
import { RequestHero } from './RequestHero';
import { RequestMenu } from './RequestMenu';

function RequestSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-32" />
      <Card>
        <SkeletonBlock className="h-3.5" />
        <SkeletonBlock className="h-3.5 w-2/3" />
        <SkeletonBlock className="h-6 w-1/2" />
      </Card>
      <SkeletonBlock className="h-52" />
    </Skeleton>
  );
}

/** The professional's view of a request. */
export function NearbyRequestScreen(): ReactElement {
  const { t } = useTranslation('nearby');
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const query = useProfessionalRequest(requestId);
  const isAvailable = query.currentData && getErrorCode(query.error) !== 'not_found';
  const menu = isAvailable && <RequestMenu requestId={requestId} />;
  return (
    <Screen
      header={<Header title={t('request.title')} action={menu} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <QueryContent query={query} skeleton={<RequestSkeleton />}>
        {(request) => (
          <>
            <ScreenScrollView onRefresh={query.refetch}>
              {request.status !== 'open' && request.ownOffer?.status !== 'accepted' && (
                <Notice
                  tone="info"
                  icon="lock-outline"
                  message={t(`request.closed.${request.status}`)}
                />
              )}
              <RequestHero request={request} />
              {request.ownOffer && <OwnOfferCard offer={request.ownOffer} request={request} />}
              <PhotoCarousel photos={request.photos} />
              <Card>
                <RequestDetails request={request} showsSummary={false} />
              </Card>
              <ApproximateArea request={request} />
              {request.actions.includes('decline') && <DeclineRow requestId={request.id} />}
            </ScreenScrollView>
            <RequestFooter request={request} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
