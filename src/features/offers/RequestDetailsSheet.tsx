import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalRequest } from '@/api';
import { PhotoStrip, Sheet } from '@/components';
import { RequestDetails } from '@/features/requestDetails/RequestDetails';

type RequestDetailsSheetProps = { request: ProfessionalRequest; onClose: () => void };

export function RequestDetailsSheet({ request, onClose }: RequestDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={`${t(`services.${request.serviceType}`)} · ${request.locality}`}
      onClose={onClose}
    >
      <PhotoStrip photos={request.photos} size={96} />
      <RequestDetails request={request} />
    </Sheet>
  );
}
