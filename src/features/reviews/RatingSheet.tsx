import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { api, LIMITS, useFormSubmit, type AppointmentDetail } from '@/api';
import { Avatar, Button, FormTextField, Sheet, Text } from '@/components';
import { i18n } from '@/i18n';
import { useToast } from '@/store';
import { createTextSchema } from '@/utils/validation';

import { StarsField } from './StarsField';

const schema = z.object({
  stars: z
    .number()
    .check(
      z.gte(LIMITS.ReviewInput.stars.minimum, { error: () => i18n.t('reviews:rating.required') }),
    ),
  text: createTextSchema(LIMITS.ReviewInput.text),
});

type RatingSheetProps = { appointment: AppointmentDetail; onClose: () => void };

export function RatingSheet({ appointment, onClose }: RatingSheetProps): ReactElement {
  const { t } = useTranslation('reviews');
  const showToast = useToast();
  const [createReview] = api.useCreateReviewMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { stars: 0, text: '' } });
  const { dirtyFields, isSubmitting } = form.formState;
  const { displayName, avatar } = appointment.professional;
  const submitForm = useFormSubmit(form, async (reviewInput) => {
    await createReview({ appointmentId: appointment.id, reviewInput }).unwrap();
    showToast(t('rating.posted'));
    onClose();
  });
  return (
    <Sheet title={t('rating.title')} hasUnsavedChanges={dirtyFields.text} onClose={onClose}>
      <View className="items-center gap-2">
        <Avatar name={displayName} image={avatar} size={72} shape="circle" />
        <Text variant="heading" className="max-w-full text-center">
          {displayName}
        </Text>
      </View>
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarsField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t('rating.comment')}
        hint={t('rating.hint')}
        characterLimit={LIMITS.ReviewInput.text.maxLength}
        multiline
      />
      <Button label={t('rating.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
