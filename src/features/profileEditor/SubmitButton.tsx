import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useAction, type OwnProfile } from '@/api';
import { Button } from '@/components';
import { useNotificationPrompt } from '@/features/notifications/useNotificationPrompt';
import { useToast } from '@/store';

type SubmitButtonProps = { profile: OwnProfile; onSubmitted?: () => void; className?: string };

export function SubmitButton({ profile, onSubmitted, className }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation('profileEditor');
  const showToast = useToast();
  const askForPermission = useNotificationPrompt();
  const [submitVerification] = api.useSubmitVerificationMutation();
  const [submitProfile, isSubmitting] = useAction(async () => {
    await submitVerification().unwrap();
    showToast(t('verification.submitted'));
    onSubmitted?.();
    void askForPermission();
  });
  return (
    <Button
      label={t('verification.submit')}
      isDisabled={!profile.canSubmit}
      isLoading={isSubmitting}
      onPress={submitProfile}
      className={className}
    />
  );
}
