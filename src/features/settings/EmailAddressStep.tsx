import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormTextField,
  HeroCard,
  ScreenFooter,
  ScreenScrollView,
  Text,
} from '@/components';
import { useAccount } from '@/store';

import type { EmailChange } from './useEmailChange';

export function EmailAddressStep({ form, codesRequest }: EmailChange): ReactElement {
  const { t } = useTranslation('settings');
  const account = useAccount();
  return (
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
    </>
  );
}
