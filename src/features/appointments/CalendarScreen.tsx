import type { ReactElement } from 'react';

import { InboxButton } from '@/features/notifications/InboxButton';

import { AppointmentList } from './AppointmentList';

/** The client's Calendar tab. */
export function CalendarScreen(): ReactElement {
  return <AppointmentList initialPeriod="upcoming" headerAction={<InboxButton />} />;
}
