import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PublicProfile } from '@/api';
import { Header, IconButton, OverflowMenu, useColumn } from '@/components';
import { FavouriteButton } from '@/features/favourites/FavouriteButton';
import { BlockDialog } from '@/features/moderation/BlockDialog';
import { useOpenReportSheet } from '@/features/moderation/useOpenReportSheet';
import { useUnblock } from '@/features/moderation/useUnblock';
import { useAccount, useIsOnline } from '@/store';
import { goBack } from '@/utils/navigation';

type ProfileHeaderProps = { profile: PublicProfile; isCoverVisible: boolean };

/** Positioned absolutely over ProfileCover, except offline, when it would cover OfflineBanner. */
export function ProfileHeader({ profile, isCoverVisible }: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation(['professionals', 'common', 'moderation']);
  const insets = useSafeAreaInsets();
  const { inset } = useColumn();
  const isOnline = useIsOnline();
  const isClient = useAccount().role === 'client';
  const [isBlocking, setIsBlocking] = useState(false);
  const openReportSheet = useOpenReportSheet();
  const unblocking = useUnblock();
  const { blockId } = profile;
  const isTransparent = isOnline && isCoverVisible;

  const menu = isClient && (
    <OverflowMenu
      variant={isTransparent ? 'overlay' : 'tonal'}
      items={[
        {
          icon: 'flag-outline',
          label: t('moderation:report.person'),
          onPress: () => openReportSheet('person', profile.id),
        },
        blockId !== null && {
          icon: 'account-check-outline',
          label: t('moderation:unblock.namedLabel', { name: profile.displayName }),
          onPress: () => unblocking.run(blockId),
        },
        blockId === null && {
          icon: 'account-cancel-outline',
          label: t('block'),
          isDestructive: true,
          onPress: () => setIsBlocking(true),
        },
      ]}
    />
  );

  const actions = (
    <View className="flex-row gap-2">
      {isClient && blockId === null && (
        <FavouriteButton
          professionalId={profile.id}
          variant={isTransparent ? 'overlay' : 'tonal'}
        />
      )}
      {menu}
    </View>
  );

  return (
    <View className={isOnline ? 'absolute inset-x-0 top-0 z-10' : ''}>
      {isTransparent ? (
        <View
          className="flex-row justify-between px-4"
          style={{ paddingTop: insets.top + 9, marginHorizontal: inset }}
        >
          <IconButton
            icon="arrow-left"
            variant="overlay"
            accessibilityLabel={t('common:back')}
            onPress={goBack}
          />
          {actions}
        </View>
      ) : (
        <Header title={profile.displayName} action={actions} />
      )}
      {isBlocking && (
        <BlockDialog
          targetType="professional"
          targetId={profile.id}
          name={profile.displayName}
          onClose={() => setIsBlocking(false)}
          onBlocked={goBack}
        />
      )}
    </View>
  );
}
