import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader, SwitchRow, type IconName } from '@/components';
import { PermissionNotice } from '@/features/notifications/PermissionNotice';
import { useAccount } from '@/store';

import { useNotificationPreferences } from './useNotificationPreferences';

type ToggleName = 'newRequests' | 'offers' | 'messages' | 'reminders' | 'email';

export function NotificationToggles(): ReactElement {
  const { t } = useTranslation('settings');
  const isProfessional = useAccount().role === 'professional';
  const { preferences, onChange } = useNotificationPreferences();

  function renderToggle(name: ToggleName, icon: IconName, label: string): ReactElement {
    return (
      <SwitchRow
        icon={icon}
        label={label}
        isOn={preferences[name]}
        onChange={(isOn) => onChange({ [name]: isOn })}
      />
    );
  }

  return (
    <>
      <SectionHeader size="small" title={t('notifications.title')} />
      <PermissionNotice placement="settings" />
      <ListGroup>
        {isProfessional &&
          renderToggle('newRequests', 'map-marker-radius-outline', t('notifications.newRequests'))}
        {isProfessional && preferences.newRequests && (
          <ListRow
            icon="tune-variant"
            label={t('alerts.title')}
            description={t('alerts.summary')}
            onPress={() => router.push('/account/alerts')}
          />
        )}
        {renderToggle(
          'offers',
          'tag-outline',
          t(isProfessional ? 'notifications.offerUpdates' : 'notifications.newOffers'),
        )}
        {renderToggle('messages', 'message-text-outline', t('notifications.messages'))}
        {renderToggle('reminders', 'calendar-outline', t('notifications.reminders'))}
        {renderToggle('email', 'email-outline', t('notifications.email'))}
      </ListGroup>
    </>
  );
}
