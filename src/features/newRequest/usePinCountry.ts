import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { usePinLocation } from '@/features/places/usePinLocation';

import type { RequestForm } from './validation';

/** Copies the pin's country into the draft, so that validation can read it offline. */
export function usePinCountry(form: RequestForm): void {
  const pin = useWatch({
    control: form.control,
    name: 'location',
    compute: (location) => location.pin,
  });
  const country = usePinLocation(pin)?.country;
  useEffect(() => {
    if (country) form.setValue('country', country);
    form.setValue('isOutsideCountries', country === null);
  }, [country, form]);
}
