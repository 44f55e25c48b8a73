import { zodResolver } from '@hookform/resolvers/zod';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as z from 'zod/mini';

import { api, getErrorCode, getErrorMessage, LIMITS, useFormSubmit } from '@/api';
import { Button, FormTextField, Notice, Text } from '@/components';
import { useLanguage } from '@/i18n';
import { createRequiredTextSchema } from '@/utils/validation';

import { LanguageButton } from './LanguageButton';
import { LegalLinks } from './LegalLinks';
import { WelcomeHero } from './WelcomeHero';

const schema = z.object({ email: createRequiredTextSchema(LIMITS.CodeInput.email) });

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const [sendCode, { error, isLoading }] = api.useSendCodeMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '' } });

  const submitForm = useFormSubmit(form, async ({ email }) => {
    const result = await sendCode({ codeInput: { email, language } });
    const errorCode = getErrorCode(result.error);
    if (errorCode === 'invalid_input') throw result.error;
    // After `resend_too_soon` the code that was just sent still works.
    if (result.data || errorCode === 'resend_too_soon') {
      const resendAfterSeconds = result.data?.resendAfterSeconds ?? 0;
      router.push({ pathname: '/code', params: { email: email.trim(), resendAfterSeconds } });
    }
  });

  const errorCode = getErrorCode(error);
  const hasFailed = errorCode && errorCode !== 'invalid_input' && errorCode !== 'resend_too_soon';

  return (
    <View className="flex-1 bg-surface">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={96}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow-[3] bg-secondary pb-6" style={{ paddingTop: insets.top + 12 }}>
          <LanguageButton />
          <WelcomeHero />
        </View>
        <View
          className="-mt-6 grow justify-between gap-5 rounded-t-sheet bg-surface px-6 pt-6"
          style={{ paddingBottom: insets.bottom + 4 }}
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
              onSubmitEditing={submitForm}
            />
            {hasFailed && (
              <Notice tone="error" icon="alert-circle-outline" message={getErrorMessage(error)} />
            )}
            <Button
              label={hasFailed ? t('common:retry') : t('welcome.sendCode')}
              isLoading={isLoading}
              onPress={submitForm}
            />
          </View>
          <LegalLinks introduction={t('welcome.footer')} />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
