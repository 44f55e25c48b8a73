import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { Hint } from '@/components';
import { LocationPicker } from '@/features/places/LocationPicker';
import { fromSavedLocation } from '@/features/places/pickedLocation';

import { getLocationKind, type RequestForm } from './validation';

/** Fills an empty location from the newest request. Returns whether the form still has its pin. */
function useLastLocation(form: RequestForm): boolean {
  const { pin } = useWatch({ control: form.control, name: 'location' });
  const requestsQuery = api.useListRequestPagesInfiniteQuery({});
  const lastRequest = usePagedItems(requestsQuery).find((request) => request.lat !== null);

  useEffect(() => {
    const location = form.getValues('location');
    if (!lastRequest || location.pin || location.searchText) return;
    form.setValue('location', fromSavedLocation(lastRequest), { shouldValidate: true });
  }, [form, lastRequest]);

  return pin?.source === 'saved' && pin.lat === lastRequest?.lat && pin.lng === lastRequest.lng;
}

export function LocationField({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation('newRequest');
  const [country, placePreference, travelRadiusKm] = useWatch({
    control: form.control,
    name: ['country', 'placePreference', 'travelRadiusKm'],
  });
  const isLastLocation = useLastLocation(form);
  return (
    <>
      {isLastLocation && <Hint icon="history" message={t('where.lastLocation')} />}
      <LocationPicker
        form={form}
        name="location"
        kind={getLocationKind(placePreference)}
        country={country}
        radiusKm={placePreference === 'client' ? undefined : (travelRadiusKm ?? undefined)}
      />
    </>
  );
}
