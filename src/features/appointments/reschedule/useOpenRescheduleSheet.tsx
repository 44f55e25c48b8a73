import { useTranslation } from 'react-i18next';

import { useOnlineGuard, type AppointmentDetail } from '@/api';
import { useOpenSheet } from '@/components';

import { RescheduleSheet } from './RescheduleSheet';

/** For an appointment whose `actions` include `reschedule`. Offline, it shows a toast instead. */
export function useOpenRescheduleSheet(): (appointment: AppointmentDetail) => void {
  const { t } = useTranslation('errors');
  const guardOnline = useOnlineGuard();
  const openSheet = useOpenSheet();
  return (appointment) =>
    guardOnline(t('codes.offline'), () =>
      openSheet((onClose) => (
        <RescheduleSheet initialAppointment={appointment} onClose={onClose} />
      )),
    );
}
