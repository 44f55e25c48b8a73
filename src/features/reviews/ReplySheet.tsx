import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { api, LIMITS, useFormWrite, type PublicReview } from '@/api';
import { Button, FormTextField, Sheet, Text } from '@/components';
import { createRequiredTextSchema } from '@/utils/validation';

import { Stars } from './Stars';

const schema = z.object({ text: createRequiredTextSchema(LIMITS.ReplyInput.text) });

type ReplySheetProps = { review: PublicReview; onClose: () => void };

export function ReplySheet({ review, onClose }: ReplySheetProps): ReactElement {
  const { t } = useTranslation('reviews');
  const [createReply] = api.useCreateReplyMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { text: '' } });
  const { isDirty } = form.formState;
  const posting = useFormWrite(form, {
    id: `reply:${review.id}`,
    label: t('reply.submit'),
    send: (replyInput, idempotencyKey) =>
      createReply({ reviewId: review.id, replyInput, 'Idempotency-Key': idempotencyKey }).unwrap(),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t('reply.title', { name: review.authorName })}
      hasUnsavedChanges={isDirty && !posting.isRunning}
      onClose={onClose}
    >
      <View className="gap-1 rounded-tile bg-surface-variant p-3">
        <Stars value={review.stars} />
        {review.text && (
          <Text color="textSecondary" numberOfLines={4}>
            {review.text}
          </Text>
        )}
      </View>
      <FormTextField
        control={form.control}
        name="text"
        label={t('reply.label')}
        hint={t('reply.hint')}
        characterLimit={LIMITS.ReplyInput.text.maxLength}
        multiline
      />
      <Button label={t('reply.submit')} isLoading={posting.isRunning} onPress={posting.run} />
    </Sheet>
  );
}
