import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useAction } from '@/api';
import { ConfirmDialog, ListGroup, ListRow, SectionHeader } from '@/components';
import { sessionEnded, useAccount, useAppDispatch } from '@/store';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { role } = useAccount();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const [revokeSession] = api.useSignOutMutation();

  // The server must confirm, or this device would keep receiving the account's pushes.
  const [signOut, isSigningOut] = useAction(async () => {
    await revokeSession().unwrap();
    dispatch(sessionEnded());
  });

  return (
    <>
      <SectionHeader size="small" title={t('account')} />
      <ListGroup>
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
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.action')}
          dismissLabel={t('signOut.dismiss')}
          isLoading={isSigningOut}
          onConfirm={signOut}
          onDismiss={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}
