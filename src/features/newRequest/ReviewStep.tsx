import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { Card, SectionHeader, Text } from '@/components';
import { FactRow } from '@/features/requestDetails/FactRow';

import { EstimateCard } from './EstimateCard';
import { FailedUploads } from './FailedUploads';
import { RequestPreviewCard } from './RequestPreviewCard';
import type { DraftPhotos } from './useDraftPhotos';
import type { RequestForm } from './validation';

type ReviewStepProps = { form: RequestForm; draftPhotos: DraftPhotos };

export function ReviewStep({ form, draftPhotos }: ReviewStepProps): ReactElement | null {
  const { t } = useTranslation(['newRequest', 'places']);
  const { Map } = useAdapters();
  const draft = useWatch({ control: form.control, compute: (values) => values });
  const { serviceType, date, location } = draft;
  const { pin } = location;
  if (!serviceType || !date || !pin) return null;
  const isApproximate = pin.isExact === false;
  return (
    <>
      <FailedUploads form={form} draftPhotos={draftPhotos} />
      <SectionHeader size="small" title={t('review.preview')} />
      <RequestPreviewCard draft={{ ...draft, serviceType, date, location: { ...location, pin } }} />
      <SectionHeader size="small" title={t('estimate.title')} />
      <EstimateCard lat={pin.lat} lng={pin.lng} serviceType={serviceType} />
      <SectionHeader size="small" title={t('review.private')} />
      <Card>
        <FactRow
          icon="lock-outline"
          value={location.addressText}
          detail={location.addressDetails}
        />
        <View className="h-28 overflow-hidden rounded-tile">
          <Map
            showsPin
            isApproximate={isApproximate}
            position={pin}
            accessibilityLabel={t('review.map')}
          />
        </View>
        {isApproximate && draft.placePreference !== 'premises' && (
          <Text color="info">{t('places:map.approximate')}</Text>
        )}
        <Text color="textSecondary">{t('review.privacy')}</Text>
      </Card>
    </>
  );
}
