import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { api, LIMITS, useFormWrite, type AppointmentDetail } from '@/api';
import { Button, FieldError, FormTextField, Notice, Sheet, Text } from '@/components';
import { useNow } from '@/utils/useNow';
import { createTextSchema } from '@/utils/validation';

import { usePartyRole } from '../usePartyRole';

import { isPostStartReason, POST_START_REASONS, PRE_START_REASONS } from './reasonCodes';
import { PostStartReasons, PreStartReasons } from './ReasonFields';

const schema = z.object({
  reasonCode: z.nullable(z.enum([...PRE_START_REASONS, ...POST_START_REASONS])),
  reason: createTextSchema(LIMITS.CancellationInput.reason),
});

type CancelSheetProps = { appointment: AppointmentDetail; onClose: () => void };

/** Takes an optional reason before the start, and from then on asks what happened. */
export function CancelSheet({ appointment, onClose }: CancelSheetProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common', 'disputes']);
  const role = usePartyRole();
  const hasStarted = useNow() >= new Date(appointment.start);
  const [cancelAppointment] = api.useCancelAppointmentMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reasonCode: null, reason: '' },
  });
  const { dirtyFields } = form.formState;
  const { field, fieldState } = useController({ control: form.control, name: 'reasonCode' });
  const cancellation = useFormWrite(form, {
    id: `cancellation:${appointment.id}`,
    label: t('cancel.action'),
    successMessage: t('cancel.done'),
    send: (body, idempotencyKey) =>
      cancelAppointment({
        appointmentId: appointment.id,
        body,
        'Idempotency-Key': idempotencyKey,
      }).unwrap(),
    onSuccess: onClose,
  });
  const canCancel = appointment.actions.includes('cancel');
  const isAllowed = canCancel || appointment.actions.includes('report_no_show');
  const isClosed = !isAllowed && !cancellation.isRunning && !cancellation.hasSucceeded;

  function submitCancellation(): void {
    if (hasStarted && !isPostStartReason(field.value)) {
      form.setError('reasonCode', { message: t('disputes:question.required') });
    } else {
      void cancellation.run();
    }
  }

  const dismissKey = hasStarted ? 'common:notNow' : 'cancel.keep';
  return (
    <Sheet
      title={t(hasStarted ? 'disputes:question.title' : 'cancel.title')}
      hasUnsavedChanges={dirtyFields.reason && !cancellation.isRunning}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {t(hasStarted ? `disputes:question.message.${role}` : `cancel.message.${role}`)}
      </Text>
      {hasStarted ? (
        <PostStartReasons
          codes={isAllowed && !canCancel ? ['no_show'] : POST_START_REASONS}
          value={field.value}
          onChange={(code) => {
            form.clearErrors('reasonCode');
            field.onChange(code);
          }}
        />
      ) : (
        <PreStartReasons value={field.value} onChange={field.onChange} />
      )}
      <FieldError message={fieldState.error?.message} />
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
          label={t(hasStarted ? 'disputes:question.confirm' : 'cancel.confirm')}
          isDisabled={isClosed}
          isLoading={cancellation.isRunning}
          onPress={submitCancellation}
        />
        <Button
          variant="text"
          label={t(isClosed ? 'common:close' : dismissKey)}
          isDisabled={cancellation.isRunning}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
