import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/adapters';
import { Icon, ListGroup, ListRow } from '@/components';

import { isSameHouse } from './pickedLocation';
import { usePinLocation } from './usePinLocation';

type NearestAddressProps = {
  position: Coordinates;
  addressText: string;
  onSelect: (address: string) => void;
};

/** Only suggests the address, because the nearest door can be a neighbour's. */
export function NearestAddress({
  position,
  addressText,
  onSelect,
}: NearestAddressProps): ReactElement | null {
  const { t } = useTranslation('places');
  const address = usePinLocation(position)?.nearestAddress;
  if (!address || isSameHouse(addressText, address)) return null;
  return (
    <ListGroup>
      <ListRow
        icon="home-search-outline"
        label={address}
        description={t('address.useNearest')}
        trailing={<Icon name="arrow-top-left" color="textSecondary" />}
        onPress={() => onSelect(address)}
      />
    </ListGroup>
  );
}
