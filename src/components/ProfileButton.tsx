import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { api } from '@/api';
import { useAccount } from '@/store';

import { Avatar } from './Avatar';

/** The professional's avatar in a tab's header. A dot marks an unfinished verification. */
export function ProfileButton(): ReactElement {
  const { t } = useTranslation('profileEditor');
  const { displayName } = useAccount();
  const { data } = api.useGetOwnProfileQuery(undefined, { refetchOnMountOrArgChange: false });
  const needsAction = data?.verification === 'unsubmitted' || data?.verification === 'rejected';
  return (
    <Pressable
      role="button"
      aria-label={t('title')}
      onPress={() => router.push('/profile')}
      className="active:opacity-60"
    >
      <Avatar name={displayName} image={data?.avatar} size={44} shape="circle" />
      {needsAction && (
        <View className="absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-header bg-badge" />
      )}
    </Pressable>
  );
}
