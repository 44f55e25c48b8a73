import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { api, getErrorCode, useFormSubmit, type Country } from '@/api';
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
import { sessionStarted, useAppDispatch } from '@/store';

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

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { token: signUpToken = '' } = useLocalSearchParams<{ token?: string }>();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [signUp, { isLoading, isSuccess, error }] = api.useSignUpMutation();
  const form = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: { role: 'client', country: guessCountry(language), displayName: '', phone: '' },
  });
  const role = useController({ control: form.control, name: 'role' }).field;
  const country = useController({ control: form.control, name: 'country' }).field;

  const submitForm = useFormSubmit(form, async (values) => {
    const result = await signUp({ signUpInput: { ...values, language, signUpToken } });
    if (getErrorCode(result.error) === 'sign_up_expired') router.dismissTo('/welcome');
    if (result.error) throw result.error;
    dispatch(sessionStarted(result.data));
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
          <ContactFields isProfessional={role.value === 'professional'} onSubmit={submitForm} />
        </FormProvider>
        <View className="mt-2">
          <LegalLinks introduction={t('signUp.acceptance')} />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('signUp.submit')}
          isLoading={isLoading}
          onPress={submitForm}
          className="flex-1"
        />
      </ScreenFooter>
      <UnsavedChangesGuard
        isDirty={form.formState.isDirty && getErrorCode(error) !== 'sign_up_expired'}
        isSaving={isLoading || isSuccess}
      />
    </Screen>
  );
}
