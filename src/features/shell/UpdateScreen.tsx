import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { api, useErrorToast } from '@/api';
import { Button } from '@/components';

import { MessageScreen } from './MessageScreen';

export function UpdateScreen(): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const showError = useErrorToast();
  const { data, isError, isFetching, refetch } = api.useGetAppSupportQuery();
  const [storeName, storeUrl] =
    Platform.OS === 'ios' ? ['App Store', data?.appStoreUrl] : ['Google Play', data?.playStoreUrl];
  return (
    <MessageScreen
      illustration="barberPole"
      title={t('update.title')}
      message={t('update.message', { storeName })}
    >
      {storeUrl && (
        <Button
          icon="open-in-new"
          label={t('update.action')}
          onPress={() => void openURL(storeUrl).catch(showError)}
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
