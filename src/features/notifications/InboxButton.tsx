import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { IconButton } from '@/components';

/** The header button that opens the inbox and shows the unread count. */
export const InboxButton = memo(function InboxButton(): ReactElement {
  const { t } = useTranslation('notifications');
  // `SessionEffects` holds the subscription, so that opening a tab makes no call for the count.
  const { data } = api.endpoints.getUnreadCount.useQueryState();
  const count = data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      badgeCount={count}
      accessibilityLabel={count > 0 ? t('inboxWithUnread', { count }) : t('inbox')}
      onPress={() => router.push('/inbox')}
    />
  );
});
