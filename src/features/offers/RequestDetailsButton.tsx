import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalRequest } from '@/api';
import { IconButton, PhotoStrip, Sheet } from '@/components';
import { RequestDetails } from '@/features/requestDetails/RequestDetails';

/** Opens the request's details in a sheet, so that the offer form stays mounted. */
export function RequestDetailsButton({ request }: { request: ProfessionalRequest }): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-outline"
        accessibilityLabel={t('form.showRequest')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={`${t(`common:services.${request.serviceType}`)} · ${request.locality}`}
          onClose={() => setIsSheetOpen(false)}
        >
          <PhotoStrip photos={request.photos} size={96} />
          <RequestDetails request={request} />
        </Sheet>
      )}
    </>
  );
}
