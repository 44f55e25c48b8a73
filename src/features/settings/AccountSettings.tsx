import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useAccount } from '@/store';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'profileEditor', 'calendarFeed']);
  const { role, email } = useAccount();
  return (
    <ListGroup>
      {role === 'professional' && (
        <ListRow
          icon="account-outline"
          label={t('profileEditor:title')}
          onPress={() => router.push('/profile')}
        />
      )}
      {role !== 'moderator' && (
        <ListRow
          icon="card-account-details-outline"
          label={t('details.title')}
          onPress={() => router.push('/account/details')}
        />
      )}
      <ListRow
        icon="at"
        label={t('email.row')}
        description={email}
        onPress={() => router.push('/account/email')}
      />
      {role === 'professional' && (
        <ListRow
          icon="calendar-sync-outline"
          label={t('calendarFeed:title')}
          onPress={() => router.push('/account/calendar-feed')}
        />
      )}
    </ListGroup>
  );
}
