import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { LIMITS, useFormWrite, type DecisionReason, type WriteOptions } from '@/api';
import { Button, FormTextField, RadioGroup, Sheet, Text } from '@/components';
import { i18n } from '@/i18n';
import { createTextSchema } from '@/utils/validation';

const REASON_LIMITS = LIMITS.DecisionInput.reason;

const schema = z.object({ preset: z.string(), reason: createTextSchema(REASON_LIMITS) }).check(
  z.refine(({ preset, reason }) => Boolean(preset || reason.trim()), {
    path: ['reason'],
    error: () => i18n.t('moderation:reason.required'),
  }),
);

export type ReasonInput<Code> = { reasonCode: Code | undefined; reason: string };

type ReasonSheetProps<Code> = {
  /** A sheet that is reopened with the same id restores the input of a failed write. */
  writeId: string;
  title: string;
  /** Describes the effect of submitting, and the recipient of the reason. */
  message: string;
  presets: Code[];
  detailsHint?: string;
  submitLabel: string;
  isDestructive?: boolean;
  successMessage: string;
  /** The sheet closes when this resolves, and keeps its input when it rejects. */
  onSubmit: WriteOptions<ReasonInput<Code>, unknown>['send'];
  onClose: () => void;
};

/** A form for a reason: one of `presets`, free text, or both. */
export function ReasonSheet<Code extends DecisionReason>({
  writeId,
  title,
  message,
  presets,
  detailsHint,
  submitLabel,
  isDestructive = false,
  successMessage,
  onSubmit,
  onClose,
}: ReasonSheetProps<Code>): ReactElement {
  const { t } = useTranslation('moderation');
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { preset: '', reason: '' },
  });
  const { field } = useController({
    control: form.control,
    name: 'preset',
    rules: { deps: 'reason' },
  });
  const { dirtyFields } = form.formState;

  const submission = useFormWrite(form, {
    id: writeId,
    label: submitLabel,
    successMessage,
    send: ({ preset, reason }, idempotencyKey) =>
      onSubmit({ reasonCode: presets.find((code) => code === preset), reason }, idempotencyKey),
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={dirtyFields.reason && !submission.isRunning}
      onClose={onClose}
    >
      <Text color="textSecondary">{message}</Text>
      <RadioGroup
        accessibilityLabel={t('reason.label')}
        options={presets.map((value: DecisionReason) => ({ value, label: t(`reasons.${value}`) }))}
        value={field.value}
        onSelect={(preset) => field.onChange(preset === field.value ? '' : preset)}
      />
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('reason.details')}
        hint={detailsHint}
        characterLimit={REASON_LIMITS.maxLength}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </Sheet>
  );
}
