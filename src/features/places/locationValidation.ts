import * as z from 'zod/mini';

import { LIMITS } from '@/api';
import { i18n } from '@/i18n';
import { createRequiredTextSchema, createTextSchema } from '@/utils/validation';

import type { PickedLocation, Pin } from './pickedLocation';

/**
 * The inputs of a picker: the pin alone, with an address, or with an address and its details.
 * An `origin` has the inputs of the last, but nobody travels to it, so its town is enough.
 */
export type LocationKind = 'area' | 'address' | 'addressWithDetails' | 'origin';
export type ValidLocation = PickedLocation & { pin: Pin };
export type LocationField = keyof PickedLocation | 'street' | 'houseNumber';
type LocationIssue = { field: LocationField; message: string };

const TEXT_SCHEMAS = {
  addressText: createRequiredTextSchema(LIMITS.RequestInput.addressText),
  addressDetails: createTextSchema(LIMITS.RequestInput.addressDetails),
};

// "Ermou 25, Athens" or "25 Ermou, Athens", but neither "105 63 Athens" nor "9991 BR Middelstum".
const STREET_LINE = /^\s*(?:[^,]*[^\d\s,][^,]*\d|\d{1,3}[a-z]?\s+[^\d\s,])/i;

/** Whether the pin is approximate and `addressText` has no street and number, as an `origin` allows. */
export function lacksExactAddress(isPinExact: boolean | null, addressText: string): boolean {
  return isPinExact === false && !STREET_LINE.test(addressText);
}

/** An approximate pin needs a street and a number. An exact one needs a street or a description. */
function findMissingPart({ pin, addressParts, addressText }: PickedLocation): LocationIssue | null {
  if (addressParts?.street.trim() === '') {
    const message = i18n.t(
      pin?.isExact ? 'places:street.descriptionRequired' : 'places:street.required',
    );
    return { field: 'street', message };
  }
  if (addressParts?.houseNumber.trim() === '' && !pin?.isExact) {
    return { field: 'houseNumber', message: i18n.t('places:houseNumber.required') };
  }
  if (!addressParts && pin && lacksExactAddress(pin.isExact, addressText)) {
    return { field: 'addressText', message: i18n.t('places:address.incomplete') };
  }
  return null;
}

export function findLocationIssue(
  location: PickedLocation,
  kind: LocationKind,
): LocationIssue | null {
  if (location.searchText.trim() !== '') {
    return { field: 'searchText', message: i18n.t('places:search.unresolved') };
  }
  if (!location.pin) return { field: 'pin', message: i18n.t('places:map.required') };
  if (kind === 'area') return null;
  const missingPart = kind === 'origin' ? null : findMissingPart(location);
  if (missingPart) return missingPart;
  for (const field of ['addressText', 'addressDetails'] as const) {
    const issue = TEXT_SCHEMAS[field].safeParse(location[field]).error?.issues[0];
    if (issue) return { field, message: issue.message };
  }
  return null;
}

export function createLocationSchema(
  kind: LocationKind,
): z.ZodMiniType<ValidLocation, PickedLocation> {
  return z.pipe(
    z.custom<PickedLocation>(),
    z.custom<ValidLocation>().check(
      z.superRefine((location, context) => {
        const issue = findLocationIssue(location, kind);
        if (issue) context.addIssue({ code: 'custom', message: issue.message });
      }),
    ),
  );
}
