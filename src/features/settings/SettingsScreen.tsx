import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView, TabHeader, Text } from '@/components';
import { InboxButton } from '@/features/notifications/InboxButton';
import { useAccount } from '@/store';

import { AccountCard } from './AccountCard';
import { AccountSettings } from './AccountSettings';
import { DisplaySettings } from './DisplaySettings';
import { NotificationToggles } from './NotificationToggles';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isModerator = useAccount().role === 'moderator';
  return (
    <Screen
      header={<TabHeader title={t('tabs.settings')} action={!isModerator && <InboxButton />} />}
    >
      <ScreenScrollView>
        <AccountCard />
        <DisplaySettings />
        {!isModerator && <NotificationToggles />}
        <AccountSettings />
        <Text variant="caption" color="textSecondary" className="text-center">
          Koupé {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
