import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '@/components';
import { useAccount } from '@/store';

export function SupportSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'support']);
  const isModerator = useAccount().role === 'moderator';
  return (
    <>
      <SectionHeader size="small" title={t('support')} />
      <ListGroup>
        <ListRow
          icon="help-circle-outline"
          label={t('support:help.title')}
          onPress={() => router.push('/account/help')}
        />
        <ListRow
          icon="shield-check-outline"
          label={t('privacy.title')}
          onPress={() => router.push('/account/privacy')}
        />
        {!isModerator && (
          <ListRow
            icon="account-cancel-outline"
            label={t('blockedPeople')}
            onPress={() => router.push('/account/blocks')}
          />
        )}
      </ListGroup>
    </>
  );
}
