import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientRequest } from '@/api';
import { Badge, type Tone } from '@/components';
import { useNow } from '@/utils/useNow';

import { getDisplayStatus, type DisplayStatus } from './requestStatus';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  open: 'warning',
  booked: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
  appointmentCancelled: 'neutral',
  appointmentEnded: 'neutral',
};

export function RequestStatusBadge({ request }: { request: ClientRequest }): ReactElement {
  const { t } = useTranslation('requests');
  const status = getDisplayStatus(request, useNow());
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
