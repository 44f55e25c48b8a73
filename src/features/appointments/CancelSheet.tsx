import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { api, LIMITS, useFormWrite, type AppointmentDetail } from '@/api';
import { Button, Chip, FormTextField, Notice, Sheet, Text } from '@/components';
import { createTextSchema } from '@/utils/validation';

import { usePartyRole } from './usePartyRole';

const REASON_CODES = ['plans_changed', 'illness', 'no_show'] as const;

const schema = z.object({
  reasonCode: z.nullable(z.enum(REASON_CODES)),
  reason: createTextSchema(LIMITS.CancellationInput.reason),
});

type CancelSheetProps = { appointment: AppointmentDetail; onClose: () => void };

export function CancelSheet({ appointment, onClose }: CancelSheetProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const role = usePartyRole();
  const [cancelAppointment] = api.useCancelAppointmentMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reasonCode: null, reason: '' },
  });
  const { dirtyFields } = form.formState;
  const reasonCodes = REASON_CODES.filter(
    (code) => code !== 'no_show' || appointment.actions.includes('report_no_show'),
  );
  const cancellation = useFormWrite(form, {
    id: `cancellation:${appointment.id}`,
    label: t('cancel.action'),
    successMessage: t('cancel.done'),
    send: (body) => cancelAppointment({ appointmentId: appointment.id, body }).unwrap(),
    onSuccess: onClose,
  });
  const isClosed =
    !appointment.actions.includes('cancel') &&
    !cancellation.isRunning &&
    !cancellation.hasSucceeded;
  return (
    <Sheet title={t('cancel.title')} hasUnsavedChanges={dirtyFields.reason} onClose={onClose}>
      <Text color="textSecondary">{t(`cancel.message.${role}`)}</Text>
      <View>
        <Text variant="label">{t('cancel.reason')}</Text>
        <Controller
          control={form.control}
          name="reasonCode"
          render={({ field }) => (
            <View
              role="radiogroup"
              aria-label={t('cancel.reason')}
              className="flex-row flex-wrap gap-x-2"
            >
              {reasonCodes.map((code) => (
                <Chip
                  key={code}
                  label={t(`reasons.${code}`)}
                  isSelected={field.value === code}
                  onPress={() => field.onChange(field.value === code ? null : code)}
                />
              ))}
            </View>
          )}
        />
      </View>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('cancel.note')}
        characterLimit={LIMITS.CancellationInput.reason.maxLength}
        multiline
      />
      {isClosed && (
        <Notice
          isAlert
          tone="warning"
          icon="information-outline"
          message={t(
            `cancel.closed.${appointment.status === 'cancelled' ? 'cancelled' : 'completed'}`,
          )}
        />
      )}
      <View className="gap-1">
        <Button
          variant="danger"
          label={t('cancel.confirm')}
          isDisabled={isClosed}
          isLoading={cancellation.isRunning}
          onPress={cancellation.run}
        />
        <Button
          variant="text"
          label={t(isClosed ? 'common:close' : 'cancel.keep')}
          isDisabled={cancellation.isRunning}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
