import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useAction, type AppointmentDetail } from '@/api';
import { ActionRow, Button, PermissionDialog, type ButtonProps } from '@/components';
import { useFormatters } from '@/i18n';
import { useAccount, useToast } from '@/store';
import { TIME_ZONES } from '@/utils/time';

import { formatAddress, formatTitle } from './appointmentText';

type AddToCalendarButtonProps = {
  appointment: AppointmentDetail;
  variant?: ButtonProps['variant'] | 'row';
};

export function AddToCalendarButton({
  appointment,
  variant,
}: AddToCalendarButtonProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatPrice } = useFormatters();
  const { calendar } = useAdapters();
  const { role } = useAccount();
  const showToast = useToast();
  const [isDenied, setIsDenied] = useState(false);

  const [addEvent, isAdding] = useAction(async () => {
    const outcome = await calendar.addEvent({
      title: formatTitle(appointment, role),
      start: new Date(appointment.start),
      end: new Date(appointment.end),
      timeZone: TIME_ZONES[appointment.country],
      location: formatAddress(appointment),
      // Contact details are omitted, because the app could not erase them after a cancellation.
      notes: t('deviceCalendar.notes', { price: formatPrice(appointment.priceCents) }),
    });
    if (outcome === 'saved') showToast(t('deviceCalendar.saved'));
    setIsDenied(outcome === 'denied');
  });

  return (
    <>
      {variant === 'row' ? (
        <ActionRow icon="calendar-plus" label={t('deviceCalendar.add')} onPress={addEvent} />
      ) : (
        <Button
          variant={variant}
          icon="calendar-plus"
          label={t('deviceCalendar.add')}
          isLoading={isAdding}
          onPress={addEvent}
        />
      )}
      {isDenied && (
        <PermissionDialog
          title={t('deviceCalendar.deniedTitle')}
          message={t('deviceCalendar.deniedMessage')}
          onDismiss={() => setIsDenied(false)}
        />
      )}
    </>
  );
}
