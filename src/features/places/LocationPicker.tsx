import { useEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';

import { useAdapters, type Coordinates } from '@/adapters';
import { getFieldErrorMessage, type Country, type Place } from '@/api';
import { FieldError, Icon, Text, TextField } from '@/components';

import { DeviceLocationButton } from './DeviceLocationButton';
import { PlaceSearch } from './PlaceSearch';
import { usePinLocation } from './usePinLocation';

export const CAPITALS: Record<Country, Coordinates> = {
  GR: { lat: 37.9755, lng: 23.7348 },
  NL: { lat: 52.3731, lng: 4.8922 },
};

export type PickedLocation = Coordinates & { addressText: string };

type PinCaptionProps = { title: string; isApproximate: boolean };

/** Sits below the map, so that a change of its height does not move the pin under the finger. */
function PinCaption({ title, isApproximate }: PinCaptionProps): ReactElement {
  const { t } = useTranslation('places');
  return (
    <View
      aria-live="polite"
      className={`flex-row items-center gap-2 px-3 py-2 ${isApproximate ? 'bg-info-container' : 'bg-surface'}`}
    >
      <Icon name={isApproximate ? 'gesture-tap' : 'map-marker-outline'} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {isApproximate ? (
          <Text color="info">{t('map.movePin')}</Text>
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('map.instructions')}
          </Text>
        )}
      </View>
    </View>
  );
}

type LocationPickerProps = {
  /** Ranks search results, and centres the map on its capital while `value` is null. */
  country: Country;
  value: PickedLocation | null;
  onChange: (value: PickedLocation) => void;
  radiusKm?: number;
  /** True for a door, false for the centre of an area. */
  hasAddress: boolean;
  error?: string;
  addressError?: string;
  addressInputRef?: Ref<TextInput>;
};

export function LocationPicker({
  country,
  value,
  onChange,
  radiusKm,
  hasAddress,
  error,
  addressError,
  addressInputRef,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation('places');
  const { Map } = useAdapters();
  const [query, setQuery] = useState('');
  const [isApproximate, setIsApproximate] = useState(false);
  const pinLocation = usePinLocation(value);
  const isOutsideCountries = pinLocation?.country === null;

  // Text that search could not resolve is still the address. A GPS fix can arrive after more
  // typing, hence the ref.
  const addressText = value?.addressText || query.trim();
  const addressTextRef = useRef(addressText);
  useEffect(() => {
    addressTextRef.current = addressText;
  }, [addressText]);

  function changeLocation(location: PickedLocation, isSearchResult: boolean): void {
    Keyboard.dismiss();
    setQuery('');
    setIsApproximate(isSearchResult);
    onChange(location);
  }

  function selectPlace(place: Place): void {
    changeLocation({ lat: place.lat, lng: place.lng, addressText: place.addressText }, true);
  }

  function movePin(position: Coordinates): void {
    changeLocation({ ...position, addressText: addressTextRef.current }, false);
  }

  return (
    <View className="gap-2.5">
      <PlaceSearch
        country={country}
        query={query}
        onQueryChange={setQuery}
        onSelect={selectPlace}
      />
      {/* The key clears a permission notice once the person has chosen another way. */}
      <DeviceLocationButton key={value?.lat} onLocate={movePin} />
      <FieldError
        message={
          error ??
          (isOutsideCountries ? getFieldErrorMessage('outside_service_countries') : undefined)
        }
      />
      <View
        className={`overflow-hidden rounded-card border bg-surface ${error || isOutsideCountries ? 'border-error' : 'border-outline'}`}
      >
        <View className="h-52">
          <Map
            showsPin
            position={value ?? CAPITALS[country]}
            radiusKm={radiusKm}
            onPositionChange={movePin}
            accessibilityLabel={t('map.label')}
          />
        </View>
        <PinCaption
          title={value ? (pinLocation?.locality ?? t('map.pinPlaced')) : t('map.noPin')}
          isApproximate={hasAddress && isApproximate}
        />
      </View>
      {hasAddress && value && (
        <TextField
          ref={addressInputRef}
          label={t('address.label')}
          hint={t('address.hint')}
          value={value.addressText}
          onChangeText={(text) => onChange({ ...value, addressText: text })}
          error={addressError}
          autoComplete="street-address"
          autoCorrect={false}
        />
      )}
    </View>
  );
}
