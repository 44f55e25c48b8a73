import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, HeroCard, IconButton, Text } from '@/components';
import { useAccount } from '@/store';
import { formatPhone } from '@/utils/phone';

export function AccountCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const account = useAccount();
  const details = [
    account.phone && formatPhone(account.phone),
    t(`common:countries.${account.country}`),
  ];
  return (
    <HeroCard className="flex-row items-center gap-3 p-4">
      <Avatar name={account.displayName} size={52} />
      <View className="flex-1">
        <Text variant="heading" color="onSecondary">
          {account.displayName}
        </Text>
        <Text variant="caption" color="onSecondaryMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {account.role !== 'moderator' && (
        <IconButton
          icon="pencil-outline"
          variant="overlay"
          accessibilityLabel={t('details.edit')}
          onPress={() => router.push('/account/details')}
        />
      )}
    </HeroCard>
  );
}
