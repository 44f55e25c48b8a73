import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalRequest } from '@/api';
import { Card, Icon, PhotoStrip, Sheet } from '@/components';
import { RequestDetails } from '@/features/requestDetails/RequestDetails';
import { useRequestLabels } from '@/features/requestDetails/useRequestLabels';
import { useFormatters } from '@/i18n';

import { RequestRow } from './RequestRow';

/** The request's summary row. Its details open in a sheet, so that the form stays mounted. */
export function RequestPreview({ request }: { request: ProfessionalRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { scheduleLabel } = useRequestLabels(request);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { distanceKm } = request;
  const caption =
    distanceKm === null ? scheduleLabel : `${scheduleLabel} · ${formatDistance(distanceKm)}`;
  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)}>
        <RequestRow request={request} caption={caption} trailing={<Icon name="chevron-right" />} />
      </Card>
      {isSheetOpen && (
        <Sheet title={t(`services.${request.serviceType}`)} onClose={() => setIsSheetOpen(false)}>
          <PhotoStrip photos={request.photos} size={96} />
          <RequestDetails request={request} />
        </Sheet>
      )}
    </>
  );
}
