import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { api, LIMITS, useFormWrite } from '@/api';
import { Button, FormTextField, Sheet, Text } from '@/components';
import { createRequiredTextSchema } from '@/utils/validation';

const schema = z.object({ text: createRequiredTextSchema(LIMITS.DisputeInput.text) });

type DisputeSheetProps = { appointmentId: string; onClose: () => void };

export function DisputeSheet({ appointmentId, onClose }: DisputeSheetProps): ReactElement {
  const { t } = useTranslation('disputes');
  const [createDispute] = api.useCreateDisputeMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { text: '' } });
  const submission = useFormWrite(form, {
    id: `dispute:${appointmentId}`,
    label: t('sheet.submit'),
    send: (disputeInput, idempotencyKey) =>
      createDispute({ appointmentId, disputeInput, 'Idempotency-Key': idempotencyKey }).unwrap(),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t('sheet.title')}
      hasUnsavedChanges={form.formState.isDirty && !submission.isRunning}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('sheet.message')}</Text>
      <FormTextField
        control={form.control}
        name="text"
        label={t('sheet.text')}
        characterLimit={LIMITS.DisputeInput.text.maxLength}
        multiline
      />
      <Button label={t('sheet.submit')} isLoading={submission.isRunning} onPress={submission.run} />
    </Sheet>
  );
}
