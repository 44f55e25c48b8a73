import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { api, LIMITS, useFormWrite, type AppointmentDetail } from '@/api';
import { Avatar, Button, FormTextField, Notice, PersonName, Sheet, Text } from '@/components';
import { i18n, useFormatters } from '@/i18n';
import { TIME_ZONES, toWallClock } from '@/utils/time';
import { createTextSchema } from '@/utils/validation';

import { AgreedPriceField } from './AgreedPriceField';
import { StarsField } from './StarsField';
import { useRatingDraft, type RatingDraft, type RatingDraftStorage } from './useRatingDraft';

const schema = z.object({
  stars: z
    .number()
    .check(
      z.gte(LIMITS.ReviewInput.stars.minimum, { error: () => i18n.t('reviews:rating.required') }),
    ),
  text: createTextSchema(LIMITS.ReviewInput.text),
  paidAgreedPrice: z.nullable(z.boolean()),
});

type RatingSheetProps = { appointment: AppointmentDetail; onClose: () => void };

type RatingFormProps = RatingSheetProps & RatingDraftStorage & { initialDraft: RatingDraft };

type ClosedReason = 'disputable' | 'cancelled' | 'rated' | 'closed';

function getClosedReason({ status, review, actions }: AppointmentDetail): ClosedReason {
  if (actions.includes('dispute')) return 'disputable';
  if (status === 'cancelled') return 'cancelled';
  return review ? 'rated' : 'closed';
}

/** Closes without a confirmation, because every change is stored as a draft. */
export function RatingSheet(props: RatingSheetProps): ReactElement | null {
  const { initialDraft, ...storage } = useRatingDraft(props.appointment.id);
  return initialDraft ? <RatingForm {...props} {...storage} initialDraft={initialDraft} /> : null;
}

function RatingForm({
  appointment,
  onClose,
  initialDraft,
  saveDraft,
  deleteDraft,
}: RatingFormProps): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const { formatDate } = useFormatters();
  const [createReview] = api.useCreateReviewMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialDraft });
  const canRate = appointment.actions.includes('review');
  const { displayName, avatar } = appointment.professional;
  const { date } = toWallClock(appointment.start, TIME_ZONES[appointment.country]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          if (name) void saveDraft(values);
        },
      }),
    [form, saveDraft],
  );

  const posting = useFormWrite(form, {
    id: `review:${appointment.id}`,
    label: t('rating.submit'),
    send: async (reviewInput, idempotencyKey) => {
      await createReview({
        appointmentId: appointment.id,
        reviewInput,
        'Idempotency-Key': idempotencyKey,
      }).unwrap();
      await deleteDraft();
    },
    onSuccess: onClose,
  });
  return (
    <Sheet title={t('rating.title')} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} image={avatar} size={44} />
        <View className="flex-1">
          <PersonName name={displayName} variant="subheading" />
          <Text variant="caption" color="textSecondary">
            {t(`common:services.${appointment.serviceType}`)} · {formatDate(date)}
          </Text>
        </View>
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
      <Controller
        control={form.control}
        name="paidAgreedPrice"
        render={({ field }) => (
          <AgreedPriceField
            priceCents={appointment.priceCents}
            value={field.value}
            onChange={field.onChange}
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
      {!canRate && !posting.isRunning && !posting.hasSucceeded && (
        <Notice
          isAlert
          tone="warning"
          icon="information-outline"
          message={t(`rating.${getClosedReason(appointment)}`)}
        />
      )}
      <Button
        label={t('rating.submit')}
        isDisabled={!canRate}
        isLoading={posting.isRunning}
        onPress={posting.run}
      />
    </Sheet>
  );
}
