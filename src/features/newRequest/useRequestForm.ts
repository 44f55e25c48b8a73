import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { RequestDraft } from './draft';
import { findIncompleteStepIndex } from './steps';
import { usePinCountry } from './usePinCountry';
import { draftSchema, type RequestForm } from './validation';

/** Maps the server's fields to the form's. */
export const FIELD_ALIASES = {
  lat: 'location',
  lng: 'location',
  addressText: 'location',
  addressDetails: 'location',
  photoIds: 'photos',
} as const;

export function useRequestForm(initialDraft: RequestDraft): RequestForm {
  const form: RequestForm = useForm({
    resolver: zodResolver(draftSchema),
    defaultValues: initialDraft,
    mode: 'onChange',
  });
  usePinCountry(form);
  return form;
}

export function showIncompleteStep(form: RequestForm): void {
  form.setValue(
    'stepIndex',
    findIncompleteStepIndex((name) => form.getFieldState(name).invalid),
  );
}
