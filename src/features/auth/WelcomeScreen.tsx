import { zodResolver } from '@hookform/resolvers/zod';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as z from 'zod/mini';

import { api, getErrorCode, getErrorMessage, LIMITS, useWrite, type CodeReceipt } from '@/api';
import { Button, FormTextField, Notice, Text, ToastBar, useColumn } from '@/components';
import { useLanguage } from '@/i18n';
import { createRequiredTextSchema } from '@/utils/validation';

import { LanguageButton } from './LanguageButton';
import { LegalLinks } from './LegalLinks';
import { WelcomeHero } from './WelcomeHero';

const schema = z.object({ email: createRequiredTextSchema(LIMITS.CodeInput.email) });

type Challenge = { email: string; challengeId: string };

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const { inset } = useColumn();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const [sendCode] = api.useSendCodeMutation();
  const [lastChallenge, setLastChallenge] = useState<Challenge>();
  const [failureMessage, setFailureMessage] = useState<string>();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '' } });

  async function requestChallenge(
    email: string,
    idempotencyKey: string,
  ): Promise<Challenge & CodeReceipt> {
    const challengeId = lastChallenge?.email === email ? lastChallenge.challengeId : undefined;
    const { data, error } = await sendCode({
      codeInput: { email, language, challengeId },
      'Idempotency-Key': idempotencyKey,
    });
    if (data) return { email, ...data };
    // The challenge's previous code is still valid.
    if (challengeId && getErrorCode(error) === 'resend_too_soon') {
      return { email, challengeId, resendAfterSeconds: 0 };
    }
    throw error;
  }

  const codeRequest = useWrite({
    label: t('welcome.sendCode'),
    send: requestChallenge,
    onSuccess: (challenge) => {
      setLastChallenge(challenge);
      router.push({ pathname: '/code', params: challenge });
    },
    onError: (error) => {
      const message = getErrorMessage(error);
      if (getErrorCode(error) === 'invalid_input') form.setError('email', { message });
      else setFailureMessage(message);
    },
  });

  const submitForm = form.handleSubmit(({ email }) => {
    Keyboard.dismiss();
    setFailureMessage(undefined);
    void codeRequest.run(email.trim());
  });

  return (
    <View className="flex-1 bg-surface">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={96}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className="grow-[3] bg-secondary pb-6"
          style={{ paddingTop: insets.top + 12, paddingHorizontal: inset }}
        >
          <LanguageButton />
          <WelcomeHero />
        </View>
        <View
          className="-mt-6 grow justify-between gap-5 rounded-t-sheet bg-surface pt-6"
          style={{ paddingHorizontal: inset + 24, paddingBottom: insets.bottom + 4 }}
        >
          <View className="gap-3">
            <View className="gap-0.5">
              <Text role="heading" variant="title">
                {t('welcome.title')}
              </Text>
              <Text color="textSecondary">{t('welcome.message')}</Text>
            </View>
            <FormTextField
              control={form.control}
              name="email"
              label={t('email')}
              icon="email-outline"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onSubmitEditing={() => submitForm()}
            />
            {failureMessage && (
              <Notice tone="error" icon="alert-circle-outline" message={failureMessage} />
            )}
            <Button
              label={failureMessage ? t('common:retry') : t('welcome.sendCode')}
              isLoading={codeRequest.isRunning}
              onPress={() => submitForm()}
            />
          </View>
          <LegalLinks introduction={t('welcome.footer')} />
        </View>
      </KeyboardAwareScrollView>
      <ToastBar bottomInset={insets.bottom} />
    </View>
  );
}
