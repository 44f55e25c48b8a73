import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { api, getErrorMessage, LIMITS, useFormWrite, type AppointmentDetail } from '@/api';
import {
  Button,
  FieldError,
  FormTextField,
  Notice,
  Sheet,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/components';
import { i18n, useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';
import { createTextSchema } from '@/utils/validation';

import { getOtherPartyFirstName } from '../appointmentText';
import { useAppointment } from '../useAppointment';
import { usePartyRole } from '../usePartyRole';

import { StartChange } from './StartChange';
import { StartPicker } from './StartPicker';
import { useConflictMessage } from './useConflictMessage';

const schema = z.object({
  start: z.pipe(
    z.nullable(z.string()),
    z.string({ error: () => i18n.t('reschedules:sheet.startRequired') }),
  ),
  message: createTextSchema(LIMITS.ProposalInput.message),
});

function StartPickerSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="my-2 h-4 w-1/3" />
      <SkeletonBlock className="h-14" />
      <SkeletonBlock className="h-4 w-1/2" />
      <SkeletonBlock className="mb-8 h-11" />
    </Skeleton>
  );
}

type RescheduleSheetProps = { initialAppointment: AppointmentDetail; onClose: () => void };

export function RescheduleSheet({
  initialAppointment,
  onClose,
}: RescheduleSheetProps): ReactElement {
  const { t } = useTranslation(['reschedules', 'common']);
  const { formatInstant } = useFormatters();
  const role = usePartyRole();
  const appointmentId = initialAppointment.id;
  const appointment = useAppointment(appointmentId).currentData ?? initialAppointment;
  const isClosed =
    useNow() >= new Date(appointment.start) || !appointment.actions.includes('reschedule');
  const options = api.useGetRescheduleOptionsQuery({ appointmentId }, { skip: isClosed });
  const name = getOtherPartyFirstName(appointment, role);
  const [proposeReschedule] = api.useProposeRescheduleMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { start: null, message: '' },
  });
  const { dirtyFields } = form.formState;
  const { field, fieldState } = useController({ control: form.control, name: 'start' });
  const conflictMessage = useConflictMessage();
  const hasConflict = fieldState.error?.type === 'schedule_conflict';
  const proposal = useFormWrite(form, {
    id: `reschedule:${appointmentId}`,
    label: t('sheet.writeLabel'),
    send: (proposalInput, idempotencyKey) =>
      proposeReschedule({
        appointmentId,
        proposalInput,
        'Idempotency-Key': idempotencyKey,
      }).unwrap(),
    onSuccess: onClose,
  });

  function selectStart(start: string | null): void {
    // Unlike `field.onChange`, this does not report the empty value after each change of day.
    form.setValue('start', start);
    form.clearErrors('start');
  }

  function renderPicker(): ReactElement {
    if (isClosed) {
      return (
        <Notice isAlert tone="warning" icon="information-outline" message={t('sheet.closed')} />
      );
    }
    if (options.currentData) {
      const { days } = options.currentData;
      return (
        <StartPicker
          appointment={appointment}
          days={days}
          value={field.value}
          onChange={selectStart}
        />
      );
    }
    if (!options.error || options.isFetching) return <StartPickerSkeleton />;
    return (
      <Notice tone="error" icon="alert-circle-outline" message={getErrorMessage(options.error)}>
        <Button
          variant="secondary"
          size="small"
          label={t('common:retry')}
          onPress={options.refetch}
        />
      </Notice>
    );
  }

  const footer = (
    <View className="gap-2">
      <FieldError message={hasConflict ? conflictMessage : fieldState.error?.message} />
      {field.value && !isClosed && <StartChange appointment={appointment} newStart={field.value} />}
      <Button
        label={t('sheet.submit', { name })}
        isDisabled={isClosed || !options.currentData}
        isLoading={proposal.isRunning}
        onPress={proposal.run}
      />
    </View>
  );

  return (
    <Sheet
      footer={footer}
      title={t('sheet.title')}
      hasUnsavedChanges={dirtyFields.message && !proposal.isRunning}
      onClose={onClose}
    >
      {!isClosed && (
        <Text color="textSecondary" className="-mt-2">
          {t('sheet.message', {
            start: formatInstant(appointment.start, appointment.country),
          })}
        </Text>
      )}
      {renderPicker()}
      <FormTextField
        control={form.control}
        name="message"
        label={t('sheet.note')}
        characterLimit={LIMITS.ProposalInput.message.maxLength}
        multiline
      />
    </Sheet>
  );
}
