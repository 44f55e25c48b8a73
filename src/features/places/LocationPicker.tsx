import { useCallback, type ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { Coordinates } from '@/adapters';
import type { Country } from '@/api';

import { AddressFields } from './AddressFields';
import { DeviceLocationButton } from './DeviceLocationButton';
import { findLocationIssue, type LocationKind } from './locationValidation';
import { fromPlace, movePin, type PickedLocation } from './pickedLocation';
import { PinMap } from './PinMap';
import { PlaceSearch } from './PlaceSearch';

export const CAPITALS: Record<Country, Coordinates> = {
  GR: { lat: 37.9755, lng: 23.7348 },
  NL: { lat: 52.3731, lng: 4.8922 },
};

type LocationPickerProps<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, PickedLocation>;
  kind: LocationKind;
  /** Ranks search results, and centres the map on its capital while there is no pin. */
  country: Country;
  radiusKm?: number;
};

/** Edits one `PickedLocation` field of `form`, and shows its error at the input that caused it. */
export function LocationPicker<Values extends FieldValues, Output>({
  form,
  name,
  kind,
  country,
  radiusKm,
}: LocationPickerProps<Values, Output>): ReactElement {
  const {
    field: { value, ref: focusRef },
    fieldState,
  } = useController({ control: form.control, name });
  const location: PickedLocation = value;
  const { pin } = location;
  const position = pin ?? CAPITALS[country];
  const errorField = findLocationIssue(location, kind)?.field ?? 'pin';

  // Not validated on change: search text is invalid until a result is chosen.
  const setLocation = useCallback(
    (newLocation: PickedLocation) => {
      form.clearErrors(name);
      form.setValue(name, newLocation as PathValue<Values, typeof name>, { shouldDirty: true });
    },
    [form, name],
  );

  // Reads the form's current value, because a GPS fix can arrive after more typing.
  const placePin = useCallback(
    (newPosition: Coordinates, isExact?: boolean) => {
      Keyboard.dismiss();
      setLocation(movePin(form.getValues(name), newPosition, isExact));
    },
    [form, name, setLocation],
  );

  function getError(field: keyof PickedLocation): string | undefined {
    return field === errorField ? fieldState.error?.message : undefined;
  }

  return (
    <View className="gap-2.5">
      <PlaceSearch
        country={country}
        pin={pin}
        query={location.searchText}
        error={getError('searchText')}
        inputRef={errorField === 'searchText' ? focusRef : undefined}
        onQueryChange={(searchText) => setLocation({ ...location, searchText })}
        onSelect={(place) => {
          Keyboard.dismiss();
          setLocation(fromPlace(place));
        }}
      />
      {/* The key clears a permission notice when the pin moves. */}
      <DeviceLocationButton key={pin?.lat} onLocate={placePin} />
      <PinMap
        lat={position.lat}
        lng={position.lng}
        isPlaced={pin !== null}
        isApproximate={kind !== 'area' && pin?.isExact === false}
        radiusKm={radiusKm}
        error={getError('pin')}
        onMove={placePin}
      />
      {pin && kind !== 'area' && (
        <AddressFields
          location={location}
          kind={kind}
          errorField={errorField}
          error={fieldState.error?.message}
          focusRef={focusRef}
          onChange={setLocation}
        />
      )}
    </View>
  );
}
