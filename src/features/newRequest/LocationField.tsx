import { useEffect, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { Notice } from '@/components';
import { LocationPicker, type PickedLocation } from '@/features/places/LocationPicker';

import { getDraftLocation } from './draft';
import type { RequestForm } from './validation';

/** Fills an empty location from the newest request. Returns whether the pin is at that location. */
function useLastLocation(form: RequestForm): boolean {
  const position = useWatch({ control: form.control, name: 'position' });
  const requestsQuery = api.useListRequestPagesInfiniteQuery({});
  const lastRequest = usePagedItems(requestsQuery).find((request) => request.lat !== null);

  useEffect(() => {
    if (!lastRequest || form.getValues('position')) return;
    const location = getDraftLocation(lastRequest);
    form.setValue('position', location.position);
    form.setValue('addressText', location.addressText, { shouldValidate: true });
    form.setValue('addressDetails', location.addressDetails);
  }, [form, lastRequest]);

  return position !== null && position.lat === lastRequest?.lat && position.lng === lastRequest.lng;
}

export function LocationField({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation('newRequest');
  const { control } = form;
  const position = useController({ control, name: 'position' });
  const {
    field: { ref: addressInputRef, value: addressText, onChange: changeAddressText },
    fieldState: { error: addressError },
  } = useController({ control, name: 'addressText' });
  const [country, placePreference, travelRadiusKm] = useWatch({
    control,
    name: ['country', 'placePreference', 'travelRadiusKm'],
  });
  const isLastLocation = useLastLocation(form);
  const coordinates = position.field.value;

  function changeLocation({ lat, lng, addressText: newAddressText }: PickedLocation): void {
    if (lat !== coordinates?.lat || lng !== coordinates.lng) position.field.onChange({ lat, lng });
    if (newAddressText !== addressText) changeAddressText(newAddressText);
  }

  return (
    <>
      {isLastLocation && <Notice tone="success" icon="history" message={t('where.lastLocation')} />}
      <LocationPicker
        hasAddress
        country={country}
        value={coordinates && { ...coordinates, addressText }}
        onChange={changeLocation}
        radiusKm={placePreference === 'client' ? undefined : (travelRadiusKm ?? undefined)}
        error={position.fieldState.error?.message}
        addressError={addressError?.message}
        addressInputRef={addressInputRef}
      />
    </>
  );
}
