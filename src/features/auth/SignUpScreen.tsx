import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import * as z from 'zod/mini';

import { api, getErrorCode, hasUnknownOutcome, useFormWrite, type Country } from '@/api';
import {
  Button,
  Header,
  OptionRow,
  OptionTile,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SectionHeader,
  Text,
  UnsavedChangesGuard,
} from '@/components';
import { useLanguage, type Language } from '@/i18n';
import { sessionStarted, useAppDispatch, useToast } from '@/store';

import { ContactFields, contactSchema } from './ContactFields';
import { LegalLinks } from './LegalLinks';

const ROLES = ['client', 'professional'] as const;
const COUNTRIES = ['GR', 'NL'] as const;
const ROLE_ICONS = { client: 'account-heart-outline', professional: 'content-cut' } as const;

const schema = z.extend(contactSchema, { role: z.enum(ROLES), country: z.enum(COUNTRIES) });

function guessCountry(language: Language): Country {
  const deviceCountry = COUNTRIES.find((country) => country === getLocales()[0].regionCode);
  return deviceCountry ?? (language === 'nl' ? 'NL' : 'GR');
}

function isTokenUnusable(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'sign_up_expired' || code === 'account_exists';
}

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { token: signUpToken = '' } = useLocalSearchParams<{ token?: string }>();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const showToast = useToast();
  const [signUp, { error }] = api.useSignUpMutation();
  const form = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: { role: 'client', country: guessCountry(language), displayName: '', phone: '' },
  });
  const role = useController({ control: form.control, name: 'role' }).field;
  const country = useController({ control: form.control, name: 'country' }).field;

  const lostAttempt = useRef<z.infer<typeof schema>>(undefined);

  const creation = useFormWrite(form, {
    label: t('signUp.submit'),
    send: async (values, idempotencyKey) => {
      const signedIn = await signUp({
        signUpInput: { ...values, language, signUpToken },
        'Idempotency-Key': idempotencyKey,
      }).unwrap();
      dispatch(sessionStarted(signedIn));
      // A retry returns the account that an earlier attempt created, with that attempt's values.
      if (lostAttempt.current && !shallowEqual(lostAttempt.current, form.getValues())) {
        showToast(t('signUp.alreadyCreated'), 'info');
      }
    },
    onError: (apiError) => {
      if (hasUnknownOutcome(apiError)) lostAttempt.current ??= form.getValues();
      if (isTokenUnusable(apiError)) router.dismissTo('/welcome');
    },
  });

  if (!signUpToken) return <Redirect href="/welcome" />;
  return (
    <Screen header={<Header title={t('signUp.title')} />}>
      <ScreenScrollView>
        <SectionHeader title={t('signUp.roleQuestion')} />
        <OptionRow accessibilityLabel={t('signUp.roleQuestion')}>
          {ROLES.map((value) => (
            <OptionTile
              key={value}
              icon={ROLE_ICONS[value]}
              label={t(`signUp.roles.${value}.label`)}
              description={t(`signUp.roles.${value}.description`)}
              isSelected={role.value === value}
              onPress={() => role.onChange(value)}
            />
          ))}
        </OptionRow>
        <SectionHeader title={t('signUp.countryQuestion')} />
        <OptionRow accessibilityLabel={t('signUp.countryQuestion')}>
          {COUNTRIES.map((value) => (
            <OptionTile
              key={value}
              icon={value === 'GR' ? 'pillar' : 'flower-tulip-outline'}
              label={t(`common:countries.${value}`)}
              isSelected={country.value === value}
              onPress={() => country.onChange(value)}
            />
          ))}
        </OptionRow>
        <Text variant="caption" color="textSecondary">
          {t('signUp.fixedChoices')}
        </Text>
        <SectionHeader title={t('signUp.details')} />
        <FormProvider {...form}>
          <ContactFields
            isProfessional={role.value === 'professional'}
            onSubmit={() => creation.run()}
          />
        </FormProvider>
        <View className="mt-2">
          <LegalLinks introduction={t('signUp.acceptance')} />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('signUp.submit')}
          isLoading={creation.isRunning}
          onPress={() => creation.run()}
          className="flex-1"
        />
      </ScreenFooter>
      <UnsavedChangesGuard
        isDirty={form.formState.isDirty && !isTokenUnusable(error)}
        isSaving={creation.isRunning || creation.hasSucceeded}
      />
    </Screen>
  );
}
