import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { api } from '@/api';
import { Button, Notice } from '@/components';

import { MessageScreen } from './MessageScreen';

export function UpdateScreen(): ReactElement {
  const { t } = useTranslation(['support', 'common', 'appointments']);
  // No toast bar exists outside the routes.
  const [hasStoreFailed, setHasStoreFailed] = useState(false);
  const { data, isError, isFetching, refetch } = api.useGetAppSupportQuery();
  const [storeName, storeUrl] =
    Platform.OS === 'ios' ? ['App Store', data?.appStoreUrl] : ['Google Play', data?.playStoreUrl];
  return (
    <MessageScreen
      illustration="barberPole"
      title={t('update.title')}
      message={t('update.message', { storeName })}
    >
      {hasStoreFailed && (
        <Notice tone="error" icon="alert-circle-outline" message={t('appointments:noApp')} />
      )}
      {storeUrl && (
        <Button
          icon="open-in-new"
          label={t('update.action')}
          onPress={() => void openURL(storeUrl).catch(() => setHasStoreFailed(true))}
        />
      )}
      {isError && !storeUrl && (
        <Button
          variant="onHero"
          icon="refresh"
          label={t('common:retry')}
          isLoading={isFetching}
          onPress={refetch}
        />
      )}
    </MessageScreen>
  );
}
