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

type OfferOptionsResult = {
  /** The latest response, which may be for a previous duration or place. */
  options: OfferOptions;
  /** Whether `options` are for the form's current values. */
  isCurrent: boolean;
  hasFailed: boolean;
  refetch: () => unknown;
};

/** Loads the ratings of the starts for the form's duration and place. */
export function useOfferOptions({
  requestId,
  control,
  initialOptions,
  extraStart,
}: OfferOptionsParameters): OfferOptionsResult {
  const [duration, placeType] = useWatch({ control, name: ['duration', 'placeType'] });
  const typedDurationMin = parseDuration(duration);
  const durationMin = useDebouncedValue(typedDurationMin, DURATION_DEBOUNCE_MS);
  const { offerDefaults } = initialOptions;
  // Default values are omitted from the arguments, so that the query shares OfferScreen's cache entry.
  const { data, currentData, isError, refetch } = api.useGetOfferOptionsQuery(
    {
      requestId,
      durationMin: durationMin === offerDefaults.durationMin ? undefined : durationMin,
      placeType: placeType === offerDefaults.placeType ? undefined : placeType,
      extraStart: extraStart === null ? undefined : new Date(extraStart).toISOString(),
    },
    { skip: !isValidDuration(durationMin), refetchOnMountOrArgChange: false },
  );
  return {
    options: data ?? initialOptions,
    isCurrent: currentData !== undefined && !isError && durationMin === typedDurationMin,
    hasFailed: isError,
    refetch,
  };
}
