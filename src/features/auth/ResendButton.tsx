import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components';

type ResendButtonProps = {
  label: string;
  /** The countdown replaces the button until it reaches 0. */
  remainingSeconds: number;
  isLoading: boolean;
  onPress: () => void;
};

export function ResendButton({ remainingSeconds, ...button }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  return remainingSeconds > 0 ? (
    <Text color="textSecondary" className="py-3 text-center">
      {t('code.resendIn', { seconds: remainingSeconds })}
    </Text>
  ) : (
    <Button variant="text" size="small" icon="refresh" {...button} />
  );
}
