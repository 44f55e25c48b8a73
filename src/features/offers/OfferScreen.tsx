import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type ProfessionalRequest } from '@/api';
import {
  Header,
  QueryContent,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import { useProfessionalRequest } from '@/features/requestDetails/useProfessionalRequest';
import { useRequestLabels } from '@/features/requestDetails/useRequestLabels';
import { useServiceLabel } from '@/features/requestDetails/useServiceLabel';
import { useFormatters } from '@/i18n';

import { OfferForm } from './OfferForm';
import { RequestClosedState } from './RequestClosedState';
import { RequestDetailsButton } from './RequestDetailsButton';

function OfferFormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-36" />
      <SkeletonBlock className="h-5 w-1/4" />
      <View className="gap-2">
        <SkeletonBlock className="h-11" />
        <SkeletonBlock className="h-11" />
        <SkeletonBlock className="h-11" />
      </View>
      <SkeletonBlock className="h-11" />
      <SkeletonBlock className="h-[72px]" />
    </Skeleton>
  );
}

type RequestHeaderProps = { title: string; request: ProfessionalRequest };

function RequestHeader({ title, request }: RequestHeaderProps): ReactElement {
  const { formatDistance } = useFormatters();
  const serviceLabel = useServiceLabel(request);
  const { scheduleLabel } = useRequestLabels(request);
  const { distanceKm, personCount } = request;
  const summary =
    distanceKm === null ? serviceLabel : `${serviceLabel} · ${formatDistance(distanceKm)}`;
  // With a number of people, the text exceeds one line and would wrap inside the date.
  const separator = personCount !== null && personCount > 1 ? '\n' : ' · ';
  return (
    <Header
      navigation="close"
      title={title}
      subtitle={summary + separator + scheduleLabel}
      action={<RequestDetailsButton request={request} />}
    />
  );
}

/** The form that creates an offer, or updates the pending one. */
export function OfferScreen(): ReactElement {
  const { t } = useTranslation('offers');
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const requestQuery = useProfessionalRequest(requestId);
  const optionsQuery = api.useGetOfferOptionsQuery({ requestId });
  const ownOffer = requestQuery.currentData?.ownOffer;
  const editedOffer = ownOffer?.actions.includes('edit') ? ownOffer : null;
  const defaultTitle = t(ownOffer?.appointmentId ? 'yourOffer' : 'form.title');
  const title = editedOffer ? t('edit') : defaultTitle;
  const header = requestQuery.currentData ? (
    <RequestHeader title={title} request={requestQuery.currentData} />
  ) : (
    <Header navigation="close" title={title} />
  );
  return (
    <Screen header={header}>
      <QueryContent query={requestQuery} skeleton={<OfferFormSkeleton />}>
        {(request) =>
          editedOffer || request.actions.includes('offer') ? (
            <QueryContent query={optionsQuery} skeleton={<OfferFormSkeleton />}>
              {(options) => (
                <OfferForm request={request} options={options} editedOffer={editedOffer} />
              )}
            </QueryContent>
          ) : (
            <ScreenScrollView>
              <RequestClosedState request={request} />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}
