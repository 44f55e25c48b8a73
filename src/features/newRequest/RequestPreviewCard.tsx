import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '@/api';
import { Badge, Card, PLACE_PREFERENCE_ICONS, ServiceThumbnail, Text } from '@/components';
import { HairBadges } from '@/features/requestDetails/HairBadges';
import {
  NearbyRequestSummary,
  SUMMARY_THUMBNAIL_SIZE,
} from '@/features/requestDetails/NearbyRequestSummary';
import { useFormatters } from '@/i18n';

import { toRequestInput, type ValidDraft } from './draft';
import { DraftPhotoImage } from './DraftPhotoImage';

/** The draft as professionals will see it, with the whole description, which a summary truncates. */
export function RequestPreviewCard({ draft }: { draft: ValidDraft }): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const { formatDistance } = useFormatters();
  const request = toRequestInput(draft);
  const { lat, lng, serviceType } = request;
  const description = request.description.trim();
  const locality = api.useEstimateRequestQuery({ lat, lng, serviceType }).currentData?.locality;
  return (
    <Card>
      <NearbyRequestSummary
        {...request}
        description=""
        country={draft.country}
        locality={locality ?? t(`common:countries.${draft.country}`)}
        thumbnail={<ServiceThumbnail serviceType={serviceType} size={SUMMARY_THUMBNAIL_SIZE} />}
      />
      {description !== '' && <Text>{description}</Text>}
      {draft.photos.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {draft.photos.map((photo) => (
            <DraftPhotoImage key={photo.id} photo={photo} size={SUMMARY_THUMBNAIL_SIZE} />
          ))}
        </View>
      )}
      <HairBadges request={request} />
      <View className="flex-row flex-wrap gap-1.5">
        <Badge
          icon={PLACE_PREFERENCE_ICONS[request.placePreference]}
          label={t(`review.preferences.${request.placePreference}`)}
        />
        {request.travelRadiusKm !== null && (
          <Badge
            icon="map-marker-radius-outline"
            label={t('review.travelRadius', { distance: formatDistance(request.travelRadiusKm) })}
          />
        )}
      </View>
    </Card>
  );
}
