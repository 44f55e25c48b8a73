import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardsSkeleton, Screen, ScreenScrollView, TabHeader, Text } from '@/components';
import { APP_VERSION } from '@/config';
import { InboxButton } from '@/features/notifications/InboxButton';
import { useAccount } from '@/store';

import { AccountCard } from './AccountCard';
import { AccountSettings } from './AccountSettings';
import { DisplaySettings } from './DisplaySettings';
import { NotificationToggles } from './NotificationToggles';
import { SessionActions } from './SessionActions';
import { SupportSettings } from './SupportSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isModerator = useAccount().role === 'moderator';
  return (
    <Screen
      skeleton={<CardsSkeleton />}
      header={<TabHeader title={t('tabs.settings')} action={!isModerator && <InboxButton />} />}
    >
      <ScreenScrollView>
        <AccountCard />
        <AccountSettings />
        <DisplaySettings />
        {!isModerator && <NotificationToggles />}
        <SupportSettings />
        <SessionActions />
        <Text variant="caption" color="textSecondary" className="text-center">
          Koupé {APP_VERSION}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
