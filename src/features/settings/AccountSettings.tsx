import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '@/components';
import { useAccount } from '@/store';

import { SignOutDialog } from './SignOutDialog';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'profileEditor']);
  const { role } = useAccount();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <SectionHeader size="small" title={t('account')} />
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
            icon="account-cancel-outline"
            label={t('blockedPeople')}
            onPress={() => router.push('/account/blocks')}
          />
        )}
        <ListRow
          icon="shield-check-outline"
          label={t('privacy.title')}
          onPress={() => router.push('/account/privacy')}
        />
        <ListRow
          icon="logout"
          label={t('signOut.action')}
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon="trash-can-outline"
          label={t('deletion.title')}
          color="error"
          trailing={null}
          onPress={() => router.push('/account/delete')}
        />
      </ListGroup>
      {isConfirmingSignOut && <SignOutDialog onDismiss={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}
