import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useWrite, type OwnProfile } from '@/api';
import { Button } from '@/components';
import { useNotificationPrompt } from '@/features/notifications/useNotificationPrompt';

import { useIsUploadingDocument } from './useDocumentUpload';

type SubmitButtonProps = { profile: OwnProfile; onSubmitted?: () => void; className?: string };

export function SubmitButton({ profile, onSubmitted, className }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation('profileEditor');
  const askForPermission = useNotificationPrompt();
  // Submitting locks the documents, so the server would refuse a replacement that is still uploading.
  const isUploadingDocument = useIsUploadingDocument();
  const [submitVerification] = api.useSubmitVerificationMutation();
  const submission = useWrite({
    id: 'verification',
    label: t('verification.submit'),
    send: (_input: void, idempotencyKey) =>
      submitVerification({ 'Idempotency-Key': idempotencyKey }).unwrap(),
    onSuccess: () => {
      onSubmitted?.();
      void askForPermission();
    },
  });
  return (
    <Button
      label={t('verification.submit')}
      isDisabled={!profile.canSubmit || isUploadingDocument}
      isLoading={submission.isRunning}
      onPress={submission.run}
      className={className}
    />
  );
}
