/** Converts a stored draft of any released version to the current `RequestDraft`. */
import { randomUUID } from 'expo-crypto';

import type { Coordinates } from '@/adapters';
import { EMPTY_LOCATION } from '@/features/places/pickedLocation';

import type { RequestDraft } from './draft';
import { normalizeWindowEnd } from './schedule';

type DraftV1 = Omit<
  RequestDraft,
  'version' | 'id' | 'invitedProfessionalId' | 'personCount' | 'location' | 'submission'
> & {
  version?: undefined;
  position: Coordinates | null;
  addressText: string;
  addressDetails: string;
  /** The JSON body of the last POST, whose outcome version 1 did not store. */
  lastSubmission: { body: string; idempotencyKey: string } | null;
};

export type StoredDraft = DraftV1 | RequestDraft;

// Version 1 did not store a pin's precision, so its address may be anywhere in the town.
const V1_ADDRESS_RADIUS_KM = 15;

export function migrateDraft(draft: StoredDraft): RequestDraft {
  if (draft.version !== undefined) return draft;
  const { position, addressText, addressDetails, lastSubmission, ...values } = draft;
  return {
    ...values,
    version: 2,
    id: randomUUID(),
    invitedProfessionalId: null,
    personCount: null,
    timeTo: normalizeWindowEnd(values.timeTo),
    location: {
      ...EMPTY_LOCATION,
      pin: position && {
        ...position,
        source: 'user',
        isExact: null,
        addressArea: { ...position, radiusKm: V1_ADDRESS_RADIUS_KM },
      },
      addressText,
      addressDetails,
    },
    submission: lastSubmission && { inputWithoutDraftId: JSON.parse(lastSubmission.body) },
  };
}
