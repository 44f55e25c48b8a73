import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useWrite } from '@/api';
import { Button, FieldError, ScreenFooter, ScreenScrollView, Text } from '@/components';
import { CODE_LENGTH, CodeInput } from '@/features/auth/CodeInput';
import { ResendButton } from '@/features/auth/ResendButton';
import { useCountdown } from '@/features/auth/useCountdown';
import { useAccount } from '@/store';

import type { EmailChallenge, EmailChange } from './useEmailChange';

type CodeFieldProps = Pick<EmailChange, 'form'> & {
  name: 'currentCode' | 'newCode';
  email: string | null;
};

function CodeField({ form, name, email }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('settings');
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <View className="mb-1 gap-2">
      <View>
        <Text color="textSecondary">{t(`email.${name}`)}</Text>
        <Text variant="subheading">{email}</Text>
      </View>
      <CodeInput
        label={t(`email.${name}`)}
        autoFocus={name === 'currentCode'}
        value={field.value}
        hasError={fieldState.invalid}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

export function EmailCodesStep({
  form,
  challenge,
  confirmation,
  setChallenge,
}: EmailChange & { challenge: EmailChallenge }): ReactElement {
  const { t } = useTranslation('settings');
  const { email, challengeId } = challenge;
  // The account has the new address before this screen has closed.
  const [currentEmail] = useState(useAccount().email);
  const codes = useWatch({ control: form.control, name: ['currentCode', 'newCode'] });
  const [resendSeconds, restartCountdown] = useCountdown(challenge.resendAfterSeconds);
  const [sendCodes] = api.useSendEmailChangeCodesMutation();

  const resend = useWrite({
    label: t('email.resend'),
    successMessage: t('email.resent'),
    send: (_input: void, idempotencyKey) =>
      sendCodes({
        emailChangeCodesInput: { email, challengeId },
        'Idempotency-Key': idempotencyKey,
      }).unwrap(),
    onSuccess: (receipt) => {
      setChallenge({ ...receipt, email });
      restartCountdown(receipt.resendAfterSeconds);
    },
  });

  return (
    <>
      <ScreenScrollView>
        <Text role="heading" variant="title">
          {t('email.codesTitle')}
        </Text>
        <CodeField form={form} name="currentCode" email={currentEmail} />
        <CodeField form={form} name="newCode" email={email} />
        <View>
          <ResendButton
            label={t('email.resend')}
            remainingSeconds={resendSeconds}
            isLoading={resend.isRunning}
            onPress={resend.run}
          />
          <Button
            variant="text"
            size="small"
            label={t('email.editAddress')}
            onPress={() => setChallenge(null)}
          />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('email.confirm')}
          isLoading={confirmation.isRunning || confirmation.hasSucceeded}
          isDisabled={codes.some((code) => code.length < CODE_LENGTH)}
          onPress={confirmation.run}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
