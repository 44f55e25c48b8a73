import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, getErrorCode, getErrorMessage, useAction } from '@/api';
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
import { sessionStarted, useAppDispatch, useAppSelector, useToast } from '@/store';
import { goBack } from '@/utils/navigation';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useCountdown } from './useCountdown';

export function CodeScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { email = '', resendAfterSeconds = '0' } = useLocalSearchParams<{
    email?: string;
    resendAfterSeconds?: string;
  }>();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const signInLanguage = useAppSelector((state) => state.session.signInLanguage);
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [resendSeconds, restartCountdown] = useCountdown(Number(resendAfterSeconds) || 0);
  const [sendCode] = api.useSendCodeMutation();
  const [signIn, { error, isLoading, reset }] = api.useSignInMutation();

  async function submitCode(value: string): Promise<void> {
    const result = await signIn({ signInInput: { email, code: value, language: signInLanguage } });
    if (getErrorCode(result.error) === 'invalid_input') setCode('');
    if (!result.data) return;
    if ('token' in result.data) dispatch(sessionStarted(result.data));
    else router.replace({ pathname: '/sign-up', params: { token: result.data.signUpToken } });
  }

  function changeCode(value: string): void {
    if (isLoading || value === code) return;
    reset();
    setCode(value);
    if (value.length === CODE_LENGTH) void submitCode(value);
  }

  const [resendCode, isResending] = useAction(async () => {
    const receipt = await sendCode({ codeInput: { email, language } }).unwrap();
    restartCountdown(receipt.resendAfterSeconds);
    changeCode('');
    showToast(t('code.resent'));
  });

  if (!email) return <Redirect href="/welcome" />;
  const canRetry = error !== undefined && code.length === CODE_LENGTH;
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
        <CodeInput value={code} hasError={error !== undefined} onChange={changeCode} />
        <FieldError message={error && getErrorMessage(error)} />
        {resendSeconds > 0 ? (
          <Text color="textSecondary" className="py-3 text-center">
            {t('code.resendIn', { seconds: resendSeconds })}
          </Text>
        ) : (
          <Button
            variant="text"
            size="small"
            icon="refresh"
            label={t('code.resend')}
            isLoading={isResending}
            onPress={resendCode}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={canRetry ? t('common:retry') : t('common:continue')}
          isLoading={isLoading}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}
