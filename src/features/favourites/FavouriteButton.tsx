import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineGuard } from '@/api';
import { IconButton } from '@/components';

import { useStylistSettings } from './useStylistSettings';

type FavouriteButtonProps = {
  professionalId: string;
  variant?: ComponentProps<typeof IconButton>['variant'];
};

export function FavouriteButton({ professionalId, variant }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation(['rebooking', 'errors']);
  const guardOnline = useOnlineGuard();
  const [{ isFavourite }, saveChanges] = useStylistSettings(professionalId, t('stylists.title'));
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      variant={variant}
      color={isFavourite ? 'error' : 'text'}
      accessibilityLabel={t(isFavourite ? 'favourite.remove' : 'favourite.add')}
      onPress={() =>
        guardOnline(t('errors:codes.offline'), () => saveChanges({ isFavourite: !isFavourite }))
      }
    />
  );
}
