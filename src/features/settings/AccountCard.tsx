import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, IconButton, Text } from '@/components';
import { useAccount } from '@/store';

export function AccountCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const account = useAccount();
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <Avatar name={account.displayName} shape="circle" size={52} />
      <View className="flex-1">
        <Text variant="subheading">{account.displayName}</Text>
        <Text variant="caption" color="textSecondary">
          {account.email}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`common:countries.${account.country}`)}
        </Text>
      </View>
      {account.role !== 'moderator' && (
        <IconButton
          icon="pencil-outline"
          accessibilityLabel={t('details.edit')}
          onPress={() => router.push('/account/details')}
        />
      )}
    </Card>
  );
}
