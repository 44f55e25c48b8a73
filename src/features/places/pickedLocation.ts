/** A pin with its address and details, and the transitions that keep the three consistent. */
import type { Coordinates } from '@/adapters';
import { convertKmToDegrees } from '@/adapters/mapRegion';
import type { Place } from '@/api';

export type Pin = Coordinates & {
  /** An `estimate` is approximate. A `saved` pin is from an earlier request or the profile. */
  source: 'estimate' | 'user' | 'saved';
  /** Where the address can be. A move out of this circle clears the address and its details. */
  addressArea: Coordinates & { radiusKm: number };
};

export type PickedLocation = {
  pin: Pin | null;
  addressText: string;
  addressDetails: string;
  /** Typed into the search field, and not yet given a pin. */
  searchText: string;
};

const ADDRESS_RADII_KM = {
  saved: 0.3,
  address: 0.3,
  user: 1,
  street: 3,
  postcode: 10,
  locality: 15,
};

export const EMPTY_LOCATION: PickedLocation = {
  pin: null,
  addressText: '',
  addressDetails: '',
  searchText: '',
};

function createPin({ lat, lng }: Coordinates, source: Pin['source'], radiusKm: number): Pin {
  return { lat, lng, source, addressArea: { lat, lng, radiusKm } };
}

function isInArea(position: Coordinates, area: Pin['addressArea']): boolean {
  const radius = convertKmToDegrees(area.radiusKm, area.lat);
  const latRatio = (position.lat - area.lat) / radius.lat;
  const lngRatio = (position.lng - area.lng) / radius.lng;
  return Math.hypot(latRatio, lngRatio) <= 1;
}

type SavedLocation = {
  lat: number | null;
  lng: number | null;
  addressText?: string | null;
  addressDetails?: string | null;
};

export function fromSavedLocation({
  lat,
  lng,
  addressText,
  addressDetails,
}: SavedLocation): PickedLocation {
  if (lat === null || lng === null) return EMPTY_LOCATION;
  return {
    pin: createPin({ lat, lng }, 'saved', ADDRESS_RADII_KM.saved),
    addressText: addressText ?? '',
    addressDetails: addressDetails ?? '',
    searchText: '',
  };
}

export function fromPlace(place: Place): PickedLocation {
  const pin = createPin(place, 'estimate', ADDRESS_RADII_KM[place.precision]);
  return { ...EMPTY_LOCATION, pin, addressText: place.addressText };
}

/** A move within `addressArea` corrects the pin. Any other starts a location from `searchText`. */
export function movePin(location: PickedLocation, position: Coordinates): PickedLocation {
  const { pin } = location;
  const searchText = location.searchText.trim();
  if (pin && searchText === '' && isInArea(position, pin.addressArea)) {
    return { ...location, pin: { ...pin, ...position, source: 'user' } };
  }
  return {
    ...EMPTY_LOCATION,
    pin: createPin(position, 'user', ADDRESS_RADII_KM.user),
    addressText: searchText,
  };
}

/** An edit of a saved address names another door, for which the saved pin is only approximate. */
export function editAddress(location: PickedLocation, addressText: string): PickedLocation {
  const { pin } = location;
  if (pin?.source !== 'saved') return { ...location, addressText };
  return {
    ...location,
    pin: createPin(pin, 'estimate', ADDRESS_RADII_KM.locality),
    addressText,
    addressDetails: '',
  };
}
