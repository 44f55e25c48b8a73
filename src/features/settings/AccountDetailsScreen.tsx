import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, useFormWrite } from '@/api';
import {
  Button,
  Header,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  UnsavedChangesGuard,
} from '@/components';
import { ContactFields, contactSchema } from '@/features/auth/ContactFields';
import { useAccount } from '@/store';
import { goBack } from '@/utils/navigation';
import { formatPhone } from '@/utils/phone';

export function AccountDetailsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const account = useAccount();
  const [updateAccount] = api.useUpdateAccountMutation();
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { displayName: account.displayName, phone: formatPhone(account.phone ?? '') },
  });
  const { dirtyFields, isDirty } = form.formState;

  const write = useFormWrite(form, {
    id: 'accountDetails',
    label: t('details.title'),
    successMessage: t('common:saved'),
    // Only edited fields are sent, so that a change of the other on another device is kept.
    send: ({ displayName, phone }) =>
      updateAccount({
        accountUpdate: {
          ...(dirtyFields.displayName && { displayName }),
          ...(dirtyFields.phone && { phone }),
        },
      }).unwrap(),
    onSuccess: goBack,
  });
  const isSaving = write.isRunning || write.hasSucceeded;

  return (
    <Screen header={<Header title={t('details.title')} navigation="close" />}>
      <ScreenScrollView>
        <FormProvider {...form}>
          <ContactFields
            isProfessional={account.role === 'professional'}
            isNameLocked={account.isNameLocked}
            onSubmit={write.run}
          />
        </FormProvider>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common:save')}
          isLoading={isSaving}
          onPress={write.run}
          className="flex-1"
        />
      </ScreenFooter>
      <UnsavedChangesGuard isDirty={isDirty} isSaving={isSaving} />
    </Screen>
  );
}
