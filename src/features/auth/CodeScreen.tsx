import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, getErrorMessage, isTransientError, useWrite } from '@/api';
import {
  Button,
  FieldError,
  Header,
  RowBody,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
} from '@/components';
import { useLanguage } from '@/i18n';
import { sessionStarted, useAppDispatch, useAppSelector } from '@/store';
import { goBack } from '@/utils/navigation';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useCountdown } from './useCountdown';

export function CodeScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const params = useLocalSearchParams<{
    email?: string;
    challengeId?: string;
    resendAfterSeconds?: string;
  }>();
  const { email = '', challengeId = '' } = params;
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const signInLanguage = useAppSelector((state) => state.session.signInLanguage);
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();
  const [resendSeconds, restartCountdown] = useCountdown(Number(params.resendAfterSeconds) || 0);
  const [sendCode] = api.useSendCodeMutation();
  const [signIn] = api.useSignInMutation();

  const verification = useWrite({
    label: t('welcome.title'),
    send: async (value: string, idempotencyKey) => {
      const result = await signIn({
        signInInput: { challengeId, email, code: value, language: signInLanguage },
        'Idempotency-Key': idempotencyKey,
      }).unwrap();
      if ('token' in result) dispatch(sessionStarted(result));
      return result;
    },
    onSuccess: (result) => {
      if ('token' in result) return;
      router.replace({ pathname: '/sign-up', params: { token: result.signUpToken } });
    },
    onError: (apiError) => {
      setError(apiError);
      if (!isTransientError(apiError)) setCode('');
    },
  });

  const resend = useWrite({
    label: t('code.resend'),
    successMessage: t('code.resent'),
    send: (_input: void, idempotencyKey) =>
      sendCode({
        codeInput: { email, language, challengeId },
        'Idempotency-Key': idempotencyKey,
      }).unwrap(),
    onSuccess: (receipt) => {
      router.setParams({ challengeId: receipt.challengeId });
      restartCountdown(receipt.resendAfterSeconds);
      setCode('');
      setError(undefined);
    },
  });

  function submitCode(value: string): void {
    setError(undefined);
    void verification.run(value);
  }

  function changeCode(value: string): void {
    if (verification.isRunning || value === code) return;
    setError(undefined);
    setCode(value);
    if (value.length === CODE_LENGTH) submitCode(value);
  }

  if (!email || !challengeId) return <Redirect href="/welcome" />;
  const hasError = error !== undefined;
  const canRetry = hasError && code.length === CODE_LENGTH;
  return (
    <Screen header={<Header title={t('welcome.title')} />}>
      <ScreenScrollView>
        <Text role="heading" variant="title" className="mt-2">
          {t('code.title')}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <RowBody>
            <Text color="textSecondary">{t('code.sentTo')}</Text>
            <Text variant="subheading">{email}</Text>
          </RowBody>
          <Button variant="secondary" size="small" label={t('code.change')} onPress={goBack} />
        </View>
        <CodeInput
          autoFocus
          label={t('code.label')}
          value={code}
          hasError={hasError}
          onChange={changeCode}
        />
        <FieldError message={hasError ? getErrorMessage(error) : undefined} />
        <ResendButton
          label={t('code.resend')}
          remainingSeconds={resendSeconds}
          isLoading={resend.isRunning}
          onPress={() => resend.run()}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={canRetry ? t('common:retry') : t('common:continue')}
          isLoading={verification.isRunning}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}
