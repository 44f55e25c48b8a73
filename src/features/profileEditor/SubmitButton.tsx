import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useWrite, type OwnProfile } from '@/api';
import { Button } from '@/components';
import { useNotificationPrompt } from '@/features/notifications/useNotificationPrompt';

type SubmitButtonProps = { profile: OwnProfile; onSubmitted?: () => void; className?: string };

export function SubmitButton({ profile, onSubmitted, className }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation('profileEditor');
  const askForPermission = useNotificationPrompt();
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
      isDisabled={!profile.canSubmit}
      isLoading={submission.isRunning}
      onPress={submission.run}
      className={className}
    />
  );
}
