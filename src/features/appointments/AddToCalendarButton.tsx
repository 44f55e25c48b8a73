import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useAction, type AppointmentDetail } from '@/api';
import { ActionRow, Button, ConfirmDialog, PermissionDialog, type ButtonProps } from '@/components';
import { useFormatters } from '@/i18n';
import {
  getAccountStorageKey,
  readStoredJson,
  useAccount,
  useToast,
  writeStoredJson,
} from '@/store';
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
  const { id: accountId, role } = useAccount();
  const showToast = useToast();
  const [isDenied, setIsDenied] = useState(false);
  const [previousStart, setPreviousStart] = useState<string | null>(null);
  // The app cannot read the calendar, so it stores the start of each event that it has added.
  const storageKey = getAccountStorageKey(accountId, `calendarEvent:${appointment.id}`);

  async function openEditor(): Promise<void> {
    setPreviousStart(null);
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
    if (outcome === 'saved' || outcome === 'unknown') {
      await writeStoredJson(storageKey, appointment.start);
    }
  }

  const [addEventAgain] = useAction(openEditor);
  const [addEvent, isAdding] = useAction(async () => {
    const storedStart = await readStoredJson<string>(storageKey);
    if (storedStart) setPreviousStart(storedStart);
    else await openEditor();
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
      {previousStart && (
        <ConfirmDialog
          title={t('deviceCalendar.repeat.title')}
          message={t(
            `deviceCalendar.repeat.${previousStart === appointment.start ? 'sameTime' : 'movedTime'}`,
          )}
          confirmLabel={t('deviceCalendar.repeat.confirm')}
          dismissLabel={t('deviceCalendar.repeat.dismiss')}
          onConfirm={addEventAgain}
          onDismiss={() => setPreviousStart(null)}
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
