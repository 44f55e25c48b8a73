import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '@/api';
import {
  Header,
  QueryContent,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import { useProfessionalRequest } from '@/features/requestDetails/useProfessionalRequest';

import { OfferForm } from './OfferForm';
import { RequestClosedState } from './RequestClosedState';

function OfferFormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[74px]" />
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-[58px] flex-[2]" />
        <SkeletonBlock className="h-[58px] flex-[3]" />
      </View>
      <SkeletonBlock className="mt-6 h-4 w-1/3" />
      <SkeletonBlock className="h-24" />
      <SkeletonBlock className="mt-2 h-4 w-1/4" />
      <SkeletonBlock className="h-[70px]" />
    </Skeleton>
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
  return (
    <Screen header={<Header navigation="close" title={title} />}>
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
