import type { ClientRequest } from '@/api';
import type { ValidLocation } from '@/features/places/locationValidation';
import { fromSavedLocation } from '@/features/places/pickedLocation';
import { getTomorrow } from '@/testing/TestApi';

import { createDuplicateDraft, createEmptyDraft, toRequestInput, type ValidDraft } from './draft';
import { getStepIndex } from './steps';
import { findReachableStepIndex } from './validation';

const draft: ValidDraft = {
  ...createEmptyDraft('GR'),
  serviceType: 'cut',
  date: getTomorrow(),
  location: fromSavedLocation({
    lat: 37.9755,
    lng: 23.7348,
    addressText: 'Filolaou 84',
  }) as ValidLocation,
};

test('the colour history is sent only for colour', () => {
  expect(toRequestInput({ ...draft, colorHistory: 'dyed' }).colorHistory).toBeNull();
});

test('the travel radius is not sent for a visit at home', () => {
  const homeDraft: ValidDraft = { ...draft, placePreference: 'client', travelRadiusKm: 5 };

  expect(toRequestInput(homeDraft).travelRadiusKm).toBeNull();
});

test.each([
  [1000, 'review'],
  [1001, 'what'],
] as const)('a description of %d emoji reaches the %s step', (length, step) => {
  const description = '💇'.repeat(length);

  expect(findReachableStepIndex({ ...draft, description })).toBe(getStepIndex(step));
});

test('a duplicate of a request with an erased location stops at the location step', () => {
  const erased: Partial<ClientRequest> = { lat: null, lng: null, addressText: null, photos: [] };
  const duplicate = createDuplicateDraft({ ...draft, ...erased } as ClientRequest);

  expect(findReachableStepIndex({ ...duplicate, date: draft.date })).toBe(getStepIndex('where'));
});
