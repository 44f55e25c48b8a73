import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useAction, type AppointmentDetail } from '@/api';
import { OverflowMenu } from '@/components';
import { BlockDialog } from '@/features/moderation/BlockDialog';
import { useOpenReportSheet } from '@/features/moderation/useOpenReportSheet';
import { useUnblock } from '@/features/moderation/useUnblock';
import { useFormatters } from '@/i18n';

import { formatAddress, formatTitle, getOtherPartyName, getSchedule } from './appointmentText';
import { usePartyRole } from './usePartyRole';

export function AppointmentMenu({ appointment }: { appointment: AppointmentDetail }): ReactElement {
  const { t } = useTranslation(['appointments', 'common', 'moderation']);
  const { formatLongDate } = useFormatters();
  const role = usePartyRole();
  const [isBlocking, setIsBlocking] = useState(false);
  const unblocking = useUnblock();
  const openReportSheet = useOpenReportSheet();
  const { blockId } = appointment;
  const name = getOtherPartyName(appointment, role);
  const otherParty = role === 'client' ? appointment.professional : appointment.client;

  // The recipient's time zone is unknown, so the text always includes that of the appointment.
  const [shareAppointment] = useAction(() => {
    const { date, timeFrom, timeTo } = getSchedule(appointment);
    const timeZoneLabel = t(`common:timeZones.${appointment.country}`);
    const lines = [
      t('shareIntro'),
      formatTitle(appointment, role),
      `${formatLongDate(date)}, ${timeFrom}–${timeTo} (${timeZoneLabel})`,
      formatAddress(appointment),
    ];
    return Share.share({ message: lines.join('\n') });
  });

  return (
    <>
      <OverflowMenu
        items={[
          appointment.status === 'scheduled' && {
            icon: 'share-variant-outline',
            label: t('share'),
            onPress: shareAppointment,
          },
          otherParty.isActive && {
            icon: 'alert-circle-outline',
            label: t('moderation:report.problem'),
            onPress: () => openReportSheet('appointment', appointment.id),
          },
          otherParty.isActive && {
            icon: 'flag-outline',
            label: t('moderation:report.person'),
            onPress: () => openReportSheet('person', appointment.id),
          },
          blockId !== null && {
            icon: 'account-check-outline',
            label: t('moderation:unblock.namedLabel', { name }),
            onPress: () => unblocking.run(blockId),
          },
          blockId === null &&
            otherParty.isActive && {
              icon: 'account-cancel-outline',
              label: t('block', { name }),
              isDestructive: true,
              onPress: () => setIsBlocking(true),
            },
        ]}
      />
      {isBlocking && (
        <BlockDialog
          targetType="appointment"
          targetId={appointment.id}
          name={name}
          onClose={() => setIsBlocking(false)}
        />
      )}
    </>
  );
}
