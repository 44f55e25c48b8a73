import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, useFormSubmit } from '@/api';
import {
  Button,
  Header,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  UnsavedChangesGuard,
} from '@/components';
import { ContactFields, contactSchema } from '@/features/auth/ContactFields';
import { useAccount, useToast } from '@/store';
import { goBack } from '@/utils/navigation';
import { formatPhone } from '@/utils/phone';

export function AccountDetailsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const account = useAccount();
  const showToast = useToast();
  const [updateAccount, { isLoading, isSuccess }] = api.useUpdateAccountMutation();
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { displayName: account.displayName, phone: formatPhone(account.phone ?? '') },
  });

  const submitForm = useFormSubmit(form, async (accountUpdate) => {
    await updateAccount({ accountUpdate }).unwrap();
    showToast(t('common:saved'));
    goBack();
  });

  return (
    <Screen header={<Header title={t('details.title')} navigation="close" />}>
      <ScreenScrollView>
        <FormProvider {...form}>
          <ContactFields
            isProfessional={account.role === 'professional'}
            isNameLocked={account.isNameLocked}
            onSubmit={submitForm}
          />
        </FormProvider>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common:save')}
          isLoading={isLoading}
          onPress={submitForm}
          className="flex-1"
        />
      </ScreenFooter>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaving={isLoading || isSuccess} />
    </Screen>
  );
}
