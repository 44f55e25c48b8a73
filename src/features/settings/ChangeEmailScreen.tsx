import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Header, Screen, UnsavedChangesGuard } from '@/components';

import { EmailAddressStep } from './EmailAddressStep';
import { EmailCodesStep } from './EmailCodesStep';
import { useEmailChange } from './useEmailChange';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const emailChange = useEmailChange();
  const { form, confirmation } = emailChange;
  const challenge = useWatch({ control: form.control, name: 'challenge' });
  return (
    <Screen header={<Header title={t('email.title')} navigation="close" />}>
      {challenge ? (
        <EmailCodesStep {...emailChange} challenge={challenge} />
      ) : (
        <EmailAddressStep {...emailChange} />
      )}
      <UnsavedChangesGuard
        isDirty={form.formState.isDirty}
        isSaving={confirmation.isRunning || confirmation.hasSucceeded}
      />
    </Screen>
  );
}
