import type { StoredDraft } from '@/features/newRequest/draftMigration';

/** A request draft as the first release stored it. Phones hold this shape, so it never changes. */
export const V1_DRAFT = {
  stepIndex: 3,
  serviceType: 'colour',
  description: 'Warm copper',
  photos: [{ id: 'a.jpg', fileName: 'a.jpg', upload: null }],
  hairLength: 'medium',
  hairTexture: 'wavy',
  colorHistory: 'dyed',
  date: '2027-03-20',
  timeFrom: '12:00',
  timeTo: '17:00',
  position: { lat: 37.9755, lng: 23.7348 },
  country: 'GR',
  isOutsideCountries: false,
  addressText: 'Filolaou 84',
  addressDetails: '3rd floor',
  placePreference: 'either',
  travelRadiusKm: 5,
  lastSubmission: null,
} satisfies StoredDraft;
