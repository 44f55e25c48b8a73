import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api';
import { TabBar, type IconName } from '@/components';
import { useUnreadMessageCount } from '@/features/messages/useConversations';
import { useAccount } from '@/store';

const TAB_ICONS = {
  requests: { icon: 'clipboard-text-outline', activeIcon: 'clipboard-text' },
  nearby: { icon: 'map-marker-radius-outline', activeIcon: 'map-marker-radius' },
  offers: { icon: 'tag-outline', activeIcon: 'tag' },
  calendar: { icon: 'calendar-outline', activeIcon: 'calendar' },
  messages: { icon: 'message-text-outline', activeIcon: 'message-text' },
  queue: { icon: 'inbox-outline', activeIcon: 'inbox' },
  overview: { icon: 'chart-box-outline', activeIcon: 'chart-box' },
  hidden: { icon: 'eye-off-outline', activeIcon: 'eye-off' },
  settings: { icon: 'cog-outline', activeIcon: 'cog' },
} satisfies Record<string, { icon: IconName; activeIcon: IconName }>;

const TAB_NAMES: Record<Role, (keyof typeof TAB_ICONS)[]> = {
  client: ['requests', 'messages', 'calendar', 'settings'],
  professional: ['nearby', 'offers', 'messages', 'calendar', 'settings'],
  moderator: ['queue', 'hidden', 'overview', 'settings'],
};

export function RoleTabs(): ReactElement {
  const { t } = useTranslation(['common', 'messages']);
  const { role } = useAccount();
  const count = useUnreadMessageCount();
  const unreadBadge = { count, accessibilityLabel: t('messages:tabWithUnread', { count }) };
  const tabs = TAB_NAMES[role].map((name) => ({
    name,
    label: t(`tabs.${name}`),
    ...TAB_ICONS[name],
    badge: name === 'messages' && count > 0 ? unreadBadge : undefined,
  }));
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
