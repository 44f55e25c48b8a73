import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfessionalRequest } from '@/api';
import { Card, Icon, PhotoStrip, ServiceThumbnail, Sheet, Text } from '@/components';
import { RequestDetails } from '@/features/nearby/RequestDetails';
import { useRequestLabels } from '@/features/nearby/useRequestLabels';

/** The request above the offer form. It opens in a sheet, so that the form keeps its input. */
export function RequestPreview({ request }: { request: ProfessionalRequest }): ReactElement {
  const { t } = useTranslation();
  const { scheduleLabel, locationLabel } = useRequestLabels(request);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const serviceName = t(`services.${request.serviceType}`);
  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)} className="flex-row items-center gap-2.5 p-3">
        <ServiceThumbnail serviceType={request.serviceType} photo={request.photos[0]} />
        <View className="flex-1">
          <Text variant="subheading">
            {serviceName} · {scheduleLabel}
          </Text>
          <Text variant="caption" color="textSecondary">
            {locationLabel}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Card>
      {isSheetOpen && (
        <Sheet title={serviceName} onClose={() => setIsSheetOpen(false)}>
          <PhotoStrip photos={request.photos} size={96} />
          <RequestDetails request={request} />
        </Sheet>
      )}
    </>
  );
}
