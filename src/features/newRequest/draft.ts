/** The form's values, which are stored whole as the draft, and their conversions to and from the API. */
import { randomUUID } from 'expo-crypto';

import type {
  ClientRequest,
  ColorHistory,
  Country,
  FileLink,
  HairLength,
  HairTexture,
  PlacePreference,
  RequestInput,
  ServiceType,
  StylistDetail,
} from '@/api';
import type { ValidLocation } from '@/features/places/locationValidation';
import {
  EMPTY_LOCATION,
  fromSavedLocation,
  type PickedLocation,
} from '@/features/places/pickedLocation';

import { WINDOW_PRESETS } from './schedule';
import { getStepIndex, type Step } from './steps';

/** A photo from this device has a draft file. One from a duplicated request has only its upload. */
export type DraftPhoto =
  | { id: string; fileName: string; upload: FileLink | null }
  | { id: string; fileName: null; upload: FileLink };

export type RequestDraft = {
  /** A change of this type needs a new version and a conversion in `migrateDraft`. */
  version: 2;
  /** Sent as `draftId`, for which the server creates at most one request. */
  id: string;
  stepIndex: number;
  /** The only professional who will see the request, if it is direct. */
  invitedProfessionalId: string | null;
  serviceType: ServiceType | null;
  description: string;
  photos: DraftPhoto[];
  personCount: number | null;
  hairLength: HairLength | null;
  hairTexture: HairTexture | null;
  colorHistory: ColorHistory | null;
  date: string | null;
  timeFrom: string;
  timeTo: string;
  location: PickedLocation;
  /** The pin's country, or the account's until that is known. It sets the time zone. */
  country: Country;
  isOutsideCountries: boolean;
  placePreference: PlacePreference;
  travelRadiusKm: number | null;
  /** Non-null from a press of Post until the server confirms that no request was created. */
  submission: {
    /** Identifies the request of a version 1 draft, which was sent without a `draftId`. */
    inputWithoutDraftId?: RequestInput;
  } | null;
};

export type ValidDraft = RequestDraft & {
  serviceType: ServiceType;
  date: string;
  location: ValidLocation;
};

export function createEmptyDraft(country: Country): RequestDraft {
  return {
    version: 2,
    id: randomUUID(),
    stepIndex: 0,
    invitedProfessionalId: null,
    serviceType: null,
    description: '',
    photos: [],
    personCount: null,
    hairLength: null,
    hairTexture: null,
    colorHistory: null,
    date: null,
    ...WINDOW_PRESETS.anyTime,
    location: EMPTY_LOCATION,
    country,
    isOutsideCountries: false,
    placePreference: 'either',
    travelRadiusKm: null,
    submission: null,
  };
}

export function createDuplicateDraft(request: ClientRequest): RequestDraft {
  return {
    ...createEmptyDraft(request.country),
    location: fromSavedLocation(request),
    stepIndex: getStepIndex('when'),
    serviceType: request.serviceType,
    description: request.description,
    photos: request.photos.map((upload) => ({ id: upload.id, fileName: null, upload })),
    personCount: request.personCount,
    hairLength: request.hairLength,
    hairTexture: request.hairTexture,
    colorHistory: request.colorHistory,
    timeFrom: request.timeFrom,
    timeTo: request.timeTo,
    placePreference: request.placePreference,
    travelRadiusKm: request.travelRadiusKm,
  };
}

export function createEditDraft(request: ClientRequest, step: Step): RequestDraft {
  return { ...createDuplicateDraft(request), date: request.date, stepIndex: getStepIndex(step) };
}

/** Leaves out the template's photos, and its text unless it was written for this professional. */
export function createDirectDraft(stylist: StylistDetail, country: Country): RequestDraft {
  const { professional, template, lastVisit } = stylist;
  return {
    ...(template ? createDuplicateDraft(template) : createEmptyDraft(country)),
    invitedProfessionalId: professional.id,
    description: (lastVisit && template?.description) ?? '',
    photos: [],
  };
}

/** Compares what the client chose, which excludes the open step and the values derived from the pin. */
export function hasEdits(draft: RequestDraft, initialDraft: RequestDraft): boolean {
  const { stepIndex, country, isOutsideCountries, submission } = initialDraft;
  const choices = { ...draft, stepIndex, country, isOutsideCountries, submission };
  return JSON.stringify(choices) !== JSON.stringify(initialDraft);
}

/** Omits the choices that the form hides for the draft's service or place preference. */
export function toRequestInput(draft: ValidDraft): Required<RequestInput> {
  return {
    draftId: draft.id,
    invitedProfessionalId: draft.invitedProfessionalId,
    serviceType: draft.serviceType,
    description: draft.description,
    photoIds: draft.photos.flatMap((photo) => photo.upload?.id ?? []),
    personCount: draft.personCount,
    hairLength: draft.hairLength,
    hairTexture: draft.hairTexture,
    colorHistory: draft.serviceType === 'colour' ? draft.colorHistory : null,
    date: draft.date,
    timeFrom: draft.timeFrom,
    timeTo: draft.timeTo,
    lat: draft.location.pin.lat,
    lng: draft.location.pin.lng,
    isPinExact: draft.location.pin.isExact,
    addressText: draft.location.addressText,
    addressDetails: draft.location.addressDetails,
    placePreference: draft.placePreference,
    travelRadiusKm: draft.placePreference === 'client' ? null : draft.travelRadiusKm,
  };
}
