import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { api, LIMITS, useFormWrite, useWrite, type PortfolioImage } from '@/api';
import { ActionRow, Button, ConfirmDialog, FormTextField, PhotoStrip, Sheet } from '@/components';
import { createTextSchema } from '@/utils/validation';

const schema = z.object({ caption: createTextSchema(LIMITS.CaptionInput.caption) });

type PortfolioImageSheetProps = { item: PortfolioImage; onClose: () => void };

/** Edits the caption of one image, or deletes the image. */
export function PortfolioImageSheet({ item, onClose }: PortfolioImageSheetProps): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common']);
  const [updateCaption] = api.useUpdatePortfolioCaptionMutation();
  const [deletePortfolioImage] = api.useDeletePortfolioImageMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { caption: item.caption ?? '' },
  });

  const captionWrite = useFormWrite(form, {
    id: `caption:${item.id}`,
    label: t('portfolio.caption'),
    send: (captionInput) => updateCaption({ itemId: item.id, captionInput }).unwrap(),
    onSuccess: onClose,
  });
  const deletion = useWrite({
    label: t('portfolio.delete'),
    send: (_input: void, idempotencyKey) =>
      deletePortfolioImage({ itemId: item.id, 'Idempotency-Key': idempotencyKey }).unwrap(),
    onSuccess: onClose,
  });

  return (
    <>
      <Sheet
        title={t('portfolio.editPhoto')}
        hasUnsavedChanges={form.formState.isDirty && !captionWrite.isRunning}
        onClose={onClose}
      >
        <View className="items-center">
          <PhotoStrip photos={[item.image]} size={200} />
        </View>
        <FormTextField
          multiline
          contentStyle={{ minHeight: 72 }}
          control={form.control}
          name="caption"
          label={t('portfolio.caption')}
          hint={t('portfolio.captionHint')}
          characterLimit={LIMITS.CaptionInput.caption.maxLength}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={() => captionWrite.run()}
        />
        <Button
          label={t('common:save')}
          isLoading={captionWrite.isRunning}
          onPress={captionWrite.run}
        />
        <ActionRow
          isDestructive
          icon="trash-can-outline"
          label={t('portfolio.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Sheet>
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title={t('portfolio.deletionTitle')}
          message={t('portfolio.deletionMessage')}
          confirmLabel={t('portfolio.confirmDeletion')}
          dismissLabel={t('portfolio.keep')}
          isLoading={deletion.isRunning}
          onConfirm={deletion.run}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
