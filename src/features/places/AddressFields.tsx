import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/components';

import type { LocationField, LocationKind } from './locationValidation';
import { NearestAddress } from './NearestAddress';
import {
  applyNearestAddress,
  editAddress,
  editAddressParts,
  type PickedLocation,
} from './pickedLocation';

type AddressFieldsProps = {
  location: PickedLocation;
  kind: LocationKind;
  errorField: LocationField;
  error?: string;
  /** Given to the input of `errorField`, so that a failed submit focuses it. */
  focusRef: Ref<TextInput>;
  onChange: (location: PickedLocation) => void;
};

export function AddressFields({
  location,
  kind,
  errorField,
  error,
  focusRef,
  onChange,
}: AddressFieldsProps): ReactElement {
  const { t } = useTranslation('places');
  const { pin, addressParts } = location;
  const isPlacedByUser = pin?.source === 'user' && pin.isExact === true;

  function getErrorProps(...fields: LocationField[]): { ref?: Ref<TextInput>; error?: string } {
    return fields.includes(errorField) ? { ref: focusRef, error } : {};
  }

  return (
    <>
      {isPlacedByUser && (
        <NearestAddress
          position={pin}
          addressText={location.addressText}
          onSelect={(address) => onChange(applyNearestAddress(location, address))}
        />
      )}
      {addressParts ? (
        <>
          <TextField
            label={t(isPlacedByUser ? 'street.labelWithDescription' : 'street.label')}
            hint={t('street.hint', { area: addressParts.areaText })}
            value={addressParts.street}
            onChangeText={(street) =>
              onChange(editAddressParts(location, { ...addressParts, street }))
            }
            autoCapitalize="words"
            autoCorrect={false}
            {...getErrorProps('street', 'addressText')}
          />
          <TextField
            label={t(isPlacedByUser ? 'houseNumber.optionalLabel' : 'houseNumber.label')}
            hint={isPlacedByUser || kind === 'origin' ? undefined : t('houseNumber.hint')}
            value={addressParts.houseNumber}
            onChangeText={(houseNumber) =>
              onChange(editAddressParts(location, { ...addressParts, houseNumber }))
            }
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            {...getErrorProps('houseNumber')}
          />
        </>
      ) : (
        <TextField
          label={t('address.label')}
          hint={t(isPlacedByUser ? 'address.descriptionHint' : 'address.hint')}
          value={location.addressText}
          onChangeText={(addressText) => onChange(editAddress(location, addressText))}
          autoComplete="street-address"
          autoCorrect={false}
          {...getErrorProps('addressText')}
        />
      )}
      {kind !== 'address' && (
        <TextField
          label={t('details.label')}
          hint={t('details.hint')}
          value={location.addressDetails}
          onChangeText={(addressDetails) => onChange({ ...location, addressDetails })}
          {...getErrorProps('addressDetails')}
        />
      )}
    </>
  );
}
