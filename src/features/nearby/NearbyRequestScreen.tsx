import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode, type ProfessionalRequest } from '@/api';
import {
  Badge,
  Card,
  Header,
  Notice,
  QueryContent,
  Screen,
  ScreenScrollView,
  Text,
} from '@/components';
import { OwnOfferCard } from '@/features/offers/OwnOfferCard';
import { RequestAge } from '@/features/requestDetails/NearbyRequestSummary';
import { RequestDetails } from '@/features/requestDetails/RequestDetails';
import { useProfessionalRequest } from '@/features/requestDetails/useProfessionalRequest';

import { ApproximateArea } from './ApproximateArea';
import { PhotoCarousel } from './PhotoCarousel';
import { RequestFooter } from './RequestFooter';
import { RequestMenu } from './RequestMenu';

/** `offerCount` includes the professional's own offer unless it was withdrawn. */
function countOtherOffers({ offerCount, ownOffer }: ProfessionalRequest): number {
  return ownOffer && ownOffer.status !== 'withdrawn' ? offerCount - 1 : offerCount;
}

function RequestCard({ request }: { request: ProfessionalRequest }): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const otherOfferCount = countOtherOffers(request);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="title">
          {t(`common:services.${request.serviceType}`)}
        </Text>
        <RequestAge createdAt={request.createdAt} />
      </View>
      <RequestDetails request={request} />
      <View className="flex-row flex-wrap gap-1.5">
        {request.hasScheduleFit && (
          <Badge tone="success" icon="calendar-check-outline" label={t('scheduleFit')} />
        )}
        <Badge
          icon="tag-multiple-outline"
          label={
            otherOfferCount > 0
              ? t('request.otherOfferCount', { count: otherOfferCount })
              : t('request.noOtherOffers')
          }
        />
      </View>
    </Card>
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
      <QueryContent query={query}>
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
              {request.ownOffer && <OwnOfferCard offer={request.ownOffer} request={request} />}
              <PhotoCarousel photos={request.photos} />
              <RequestCard request={request} />
              <ApproximateArea request={request} />
            </ScreenScrollView>
            <RequestFooter request={request} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
