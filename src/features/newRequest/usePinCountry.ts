import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { usePinLocation } from '@/features/places/usePinLocation';

import type { RequestForm } from './validation';

/** Copies the pin's country into the draft, where validation reads it and it survives offline. */
export function usePinCountry(form: RequestForm): void {
  const position = useWatch({ control: form.control, name: 'position' });
  const country = usePinLocation(position)?.country;
  useEffect(() => {
    if (country) form.setValue('country', country);
    form.setValue('isOutsideCountries', country === null);
    if (position) void form.trigger('position');
  }, [country, form, position]);
}
