import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfessionalRequest } from '@/api';
import { Badge, HeroCard, Text } from '@/components';
import { useRequestLabels } from '@/features/requestDetails/useRequestLabels';
import { useServiceLabel } from '@/features/requestDetails/useServiceLabel';
import { capitalize } from '@/utils/text';

import { InvitationBadges } from './InvitationBadges';

/** `offerCount` includes the professional's own offer unless it was withdrawn. */
function countOtherOffers({ offerCount, ownOffer }: ProfessionalRequest): number {
  return ownOffer && ownOffer.status !== 'withdrawn' ? offerCount - 1 : offerCount;
}

/** What is asked for, when and where, and how many others have answered. */
export function RequestHero({ request }: { request: ProfessionalRequest }): ReactElement {
  const { t } = useTranslation('nearby');
  const { scheduleLabel, locationLabel } = useRequestLabels(request);
  const serviceLabel = useServiceLabel(request);
  const count = countOtherOffers(request);
  return (
    <HeroCard className="gap-2 p-4">
      <InvitationBadges request={request} />
      <View>
        <Text role="heading" variant="subheading" color="onSecondary">
          {serviceLabel}
        </Text>
        <Text variant="title" color="onSecondary">
          {capitalize(scheduleLabel)}
        </Text>
        <Text variant="bodyLarge" color="onSecondary">
          {locationLabel}
        </Text>
      </View>
      {(request.hasScheduleFit || !request.isDirect) && (
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          {request.hasScheduleFit && (
            <Badge tone="success" icon="calendar-check-outline" label={t('scheduleFit')} />
          )}
          {!request.isDirect && (
            <Text color="onSecondaryMuted">
              {count > 0 ? t('request.otherOfferCount', { count }) : t('request.noOtherOffers')}
            </Text>
          )}
        </View>
      )}
    </HeroCard>
  );
}
