import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components';

import { SignOutDialog } from './SignOutDialog';

export function SessionActions(): ReactElement {
  const { t } = useTranslation('settings');
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <View>
      <ActionRow
        icon="logout"
        label={t('signOut.action')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <ActionRow
        isDestructive
        icon="trash-can-outline"
        label={t('deletion.title')}
        onPress={() => router.push('/account/delete')}
      />
      {isConfirmingSignOut && <SignOutDialog onDismiss={() => setIsConfirmingSignOut(false)} />}
    </View>
  );
}
