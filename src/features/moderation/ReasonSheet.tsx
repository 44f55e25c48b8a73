import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { LIMITS, useFormSubmit } from '@/api';
import { Button, FormTextField, ListRow, Sheet, Text } from '@/components';
import { i18n } from '@/i18n';
import { createTextSchema } from '@/utils/validation';

import type { ReasonCode } from './reasonCodes';

// A decision sends the preset and the details as one text, so the details leave room for the preset.
const MAX_PRESET_LENGTH = 100;
const MAX_DETAILS_LENGTH = LIMITS.DecisionInput.reason.maxLength - MAX_PRESET_LENGTH;

const schema = z
  .object({ preset: z.string(), details: createTextSchema({ maxLength: MAX_DETAILS_LENGTH }) })
  .check(
    z.refine(({ preset, details }) => Boolean(preset || details.trim()), {
      path: ['details'],
      error: () => i18n.t('moderation:reason.required'),
    }),
  );

type ReasonSheetProps<Code> = {
  title: string;
  /** Says what will happen, and who reads the reason. */
  message: string;
  presets: Code[];
  detailsHint?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and keeps its input when it rejects. */
  onSubmit: (preset: Code | undefined, details: string) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for a reason: one of `presets`, free text, or both. */
export function ReasonSheet<Code extends ReasonCode>({
  title,
  message,
  presets,
  detailsHint,
  submitLabel,
  isDestructive = false,
  onSubmit,
  onClose,
}: ReasonSheetProps<Code>): ReactElement {
  const { t } = useTranslation('moderation');
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { preset: '', details: '' },
  });
  const { field } = useController({
    control: form.control,
    name: 'preset',
    rules: { deps: 'details' },
  });
  const { dirtyFields, isSubmitting } = form.formState;

  const submitForm = useFormSubmit(
    form,
    async ({ preset, details }) => {
      await onSubmit(
        presets.find((code) => code === preset),
        details,
      );
      onClose();
    },
    { reason: 'details' },
  );

  return (
    <Sheet title={title} hasUnsavedChanges={dirtyFields.details} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <View role="radiogroup" aria-label={t('reason.label')}>
        {presets.map((preset: ReasonCode) => (
          <ListRow
            key={preset}
            label={t(`reasons.${preset}`)}
            isSelected={preset === field.value}
            onPress={() => field.onChange(preset === field.value ? '' : preset)}
          />
        ))}
      </View>
      <FormTextField
        multiline
        control={form.control}
        name="details"
        label={t('reason.details')}
        hint={detailsHint}
        characterLimit={MAX_DETAILS_LENGTH}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
