/** A pin with its address and details, and the transitions that keep the three consistent. */
import type { Coordinates } from '@/adapters';
import { convertKmToDegrees } from '@/adapters/mapRegion';
import type { Place } from '@/api';

export type Pin = Coordinates & {
  /** An `address` pin follows from the text. A `saved` one is from a request or the profile. */
  source: 'address' | 'user' | 'saved';
  /** Whether the pin is at the door. Null if an earlier version stored it; the server then decides. */
  isExact: boolean | null;
  /** Where the address can be. A move out of this circle clears the address and its details. */
  addressArea: Coordinates & { radiusKm: number };
};

export type AddressParts = { street: string; houseNumber: string; areaText: string };

export type PickedLocation = {
  pin: Pin | null;
  addressText: string;
  /** Set when a search result lacks the street or the number. `addressText` is built from it. */
  addressParts?: AddressParts;
  addressDetails: string;
  /** Typed into the search field, and not yet given a pin. */
  searchText: string;
};

const ADDRESS_RADII_KM = { address: 0.3, user: 1, street: 3, postcode: 10, locality: 15 };

export const EMPTY_LOCATION: PickedLocation = {
  pin: null,
  addressText: '',
  addressDetails: '',
  searchText: '',
};

function createPin(
  { lat, lng }: Coordinates,
  source: Pin['source'],
  isExact: Pin['isExact'],
  radiusKm: number,
): Pin {
  return { lat, lng, source, isExact, addressArea: { lat, lng, radiusKm } };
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
  isPinExact?: boolean | null;
  addressText?: string | null;
  addressDetails?: string | null;
};

export function fromSavedLocation({
  lat,
  lng,
  isPinExact = null,
  addressText,
  addressDetails,
}: SavedLocation): PickedLocation {
  if (lat === null || lng === null) return EMPTY_LOCATION;
  const radiusKm = ADDRESS_RADII_KM[isPinExact === false ? 'locality' : 'address'];
  return {
    pin: createPin({ lat, lng }, 'saved', isPinExact, radiusKm),
    addressText: addressText ?? '',
    addressDetails: addressDetails ?? '',
    searchText: '',
  };
}

export function fromPlace(place: Place): PickedLocation {
  const { precision, addressText, street, houseNumber, areaText } = place;
  const pin = createPin(place, 'address', precision === 'address', ADDRESS_RADII_KM[precision]);
  const location = { ...EMPTY_LOCATION, pin, addressText };
  if (street && houseNumber) return location;
  return {
    ...location,
    addressParts: { street: street ?? '', houseNumber: houseNumber ?? '', areaText },
  };
}

/** A move within `addressArea` corrects the pin. Any other starts a location from `searchText`. */
export function movePin(
  location: PickedLocation,
  position: Coordinates,
  isExact = true,
): PickedLocation {
  const { pin } = location;
  const searchText = location.searchText.trim();
  if (pin && searchText === '' && isInArea(position, pin.addressArea)) {
    return { ...location, pin: { ...pin, ...position, source: 'user', isExact } };
  }
  return {
    ...EMPTY_LOCATION,
    pin: createPin(position, 'user', isExact, ADDRESS_RADII_KM[isExact ? 'user' : 'street']),
    addressText: searchText,
  };
}

/** An edit may name another door, for which a pin that the user did not just place is approximate. */
export function editAddress(location: PickedLocation, addressText: string): PickedLocation {
  const { pin } = location;
  if (!pin || pin.source === 'user') return { ...location, addressText };
  return {
    ...location,
    pin: createPin(pin, 'address', false, ADDRESS_RADII_KM.locality),
    addressText,
    addressDetails: pin.source === 'saved' ? '' : location.addressDetails,
  };
}

export function editAddressParts(
  location: PickedLocation,
  addressParts: AddressParts,
): PickedLocation {
  const { street, houseNumber, areaText } = addressParts;
  const streetLine = `${street.trim()} ${houseNumber.trim()}`.trim();
  const addressText = streetLine === '' ? areaText : `${streetLine}, ${areaText}`;
  return { ...location, addressParts, addressText };
}

/** Takes the address that the server found at the user's pin. */
export function applyNearestAddress(location: PickedLocation, addressText: string): PickedLocation {
  const { pin, addressDetails } = location;
  return {
    ...EMPTY_LOCATION,
    pin: pin && createPin(pin, 'user', true, ADDRESS_RADII_KM.address),
    addressText,
    addressDetails,
  };
}

/** Whether `addressText` is at the house of `nearestAddress`, with or without a suffix. */
export function isSameHouse(addressText: string, nearestAddress: string): boolean {
  const [streetLine = ''] = nearestAddress.split(',');
  return addressText.startsWith(streetLine) && !/\d/.test(addressText.charAt(streetLine.length));
}
