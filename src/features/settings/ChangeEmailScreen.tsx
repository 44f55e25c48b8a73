import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { api, getErrorMessage, LIMITS, useFormWrite } from '@/api';
import {
  Button,
  FormTextField,
  Header,
  HeroCard,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
  UnsavedChangesGuard,
} from '@/components';
import { useAccount } from '@/store';
import { createRequiredTextSchema } from '@/utils/validation';

import { EmailCodesForm, type EmailChallenge } from './EmailCodesForm';

const schema = z.object({ email: createRequiredTextSchema(LIMITS.EmailChangeCodesInput.email) });

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const [challenge, setChallenge] = useState<EmailChallenge>();
  const [sendCodes] = api.useSendEmailChangeCodesMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '' } });

  const codesRequest = useFormWrite(form, {
    label: t('email.sendCodes'),
    send: async (values, idempotencyKey) => {
      const email = values.email.trim();
      const receipt = await sendCodes({
        emailChangeCodesInput: { email },
        'Idempotency-Key': idempotencyKey,
      }).unwrap();
      return { ...receipt, email };
    },
    onSuccess: setChallenge,
  });

  function editAddress(error?: unknown): void {
    setChallenge(undefined);
    if (error) form.setError('email', { message: getErrorMessage(error) });
  }

  return (
    <Screen header={<Header title={t('email.title')} navigation="close" />}>
      {challenge ? (
        <EmailCodesForm challenge={challenge} onResend={setChallenge} onEditAddress={editAddress} />
      ) : (
        <>
          <ScreenScrollView>
            <HeroCard className="gap-0.5 p-4">
              <Text variant="caption" color="onSecondaryMuted">
                {t('email.current')}
              </Text>
              <Text variant="heading" color="onSecondary">
                {account.email}
              </Text>
            </HeroCard>
            <FormTextField
              control={form.control}
              name="email"
              label={t('email.new')}
              icon="email-outline"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onSubmitEditing={() => codesRequest.run()}
            />
            <Text color="textSecondary">{t('email.introduction')}</Text>
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              label={t('email.sendCodes')}
              isLoading={codesRequest.isRunning}
              onPress={codesRequest.run}
              className="flex-1"
            />
          </ScreenFooter>
          <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaving={false} />
        </>
      )}
    </Screen>
  );
}
