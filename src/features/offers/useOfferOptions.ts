import { useWatch } from 'react-hook-form';

import { api, type OfferOptions } from '@/api';
import { useDebouncedValue } from '@/utils/useDebouncedValue';

import { isValidDuration, parseDuration } from './duration';
import type { OfferFormApi } from './offerSchema';

const DURATION_DEBOUNCE_MS = 250;

type OfferOptionsParameters = {
  requestId: string;
  control: OfferFormApi['control'];
  initialOptions: OfferOptions;
  extraStart: number | null;
};

/** Returns the options for the form's duration and place, and the previous ones while those load. */
export function useOfferOptions({
  requestId,
  control,
  initialOptions,
  extraStart,
}: OfferOptionsParameters): OfferOptions {
  const [duration, placeType] = useWatch({ control, name: ['duration', 'placeType'] });
  const durationMin = useDebouncedValue(parseDuration(duration), DURATION_DEBOUNCE_MS);
  const { offerDefaults } = initialOptions;
  // A default is left out of the arguments, so that the screen's cache entry answers for it.
  const { data } = api.useGetOfferOptionsQuery(
    {
      requestId,
      durationMin: durationMin === offerDefaults.durationMin ? undefined : durationMin,
      placeType: placeType === offerDefaults.placeType ? undefined : placeType,
      extraStart: extraStart === null ? undefined : new Date(extraStart).toISOString(),
    },
    { skip: !isValidDuration(durationMin), refetchOnMountOrArgChange: false },
  );
  return data ?? initialOptions;
}
