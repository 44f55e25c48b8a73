/** The form's values, which are stored whole as the draft, and their conversions to and from the API. */
import type { Coordinates } from '@/adapters';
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
} from '@/api';

import { WINDOW_PRESETS } from './schedule';
import { getStepIndex } from './steps';

/** A photo from this device has a draft file. One from a duplicated request has only its upload. */
export type DraftPhoto =
  | { id: string; fileName: string; upload: FileLink | null }
  | { id: string; fileName: null; upload: FileLink };

export type RequestDraft = {
  stepIndex: number;
  serviceType: ServiceType | null;
  description: string;
  photos: DraftPhoto[];
  hairLength: HairLength | null;
  hairTexture: HairTexture | null;
  colorHistory: ColorHistory | null;
  date: string | null;
  timeFrom: string;
  timeTo: string;
  position: Coordinates | null;
  /** The pin's country, or the account's until that is known. It sets the time zone. */
  country: Country;
  isOutsideCountries: boolean;
  addressText: string;
  addressDetails: string;
  placePreference: PlacePreference;
  travelRadiusKm: number | null;
  /** The last body sent and its Idempotency-Key, so that sending it again creates one request. */
  lastSubmission: { body: string; idempotencyKey: string } | null;
};

export type ValidDraft = RequestDraft & {
  serviceType: ServiceType;
  date: string;
  position: Coordinates;
};

type DraftLocation = Pick<RequestDraft, 'position' | 'addressText' | 'addressDetails'>;

export function createEmptyDraft(country: Country): RequestDraft {
  return {
    stepIndex: 0,
    serviceType: null,
    description: '',
    photos: [],
    hairLength: null,
    hairTexture: null,
    colorHistory: null,
    date: null,
    ...WINDOW_PRESETS.anyTime,
    position: null,
    country,
    isOutsideCountries: false,
    addressText: '',
    addressDetails: '',
    placePreference: 'either',
    travelRadiusKm: null,
    lastSubmission: null,
  };
}

/** `position` is null once the server has erased the request's location. */
export function getDraftLocation(request: ClientRequest): DraftLocation {
  const { lat, lng } = request;
  return {
    position: lat === null || lng === null ? null : { lat, lng },
    addressText: request.addressText ?? '',
    addressDetails: request.addressDetails ?? '',
  };
}

export function duplicateRequest(request: ClientRequest): RequestDraft {
  return {
    ...createEmptyDraft(request.country),
    ...getDraftLocation(request),
    stepIndex: getStepIndex('when'),
    serviceType: request.serviceType,
    description: request.description,
    photos: request.photos.map((upload) => ({ id: upload.id, fileName: null, upload })),
    hairLength: request.hairLength,
    hairTexture: request.hairTexture,
    colorHistory: request.colorHistory,
    timeFrom: request.timeFrom,
    timeTo: request.timeTo,
    placePreference: request.placePreference,
    travelRadiusKm: request.travelRadiusKm,
  };
}

/** Leaves out the choices that the form hides for the draft's service or place preference. */
export function toRequestInput(draft: ValidDraft): Required<RequestInput> {
  return {
    draftId: null,
    serviceType: draft.serviceType,
    description: draft.description,
    photoIds: draft.photos.flatMap((photo) => photo.upload?.id ?? []),
    hairLength: draft.hairLength,
    hairTexture: draft.hairTexture,
    colorHistory: draft.serviceType === 'colour' ? draft.colorHistory : null,
    date: draft.date,
    timeFrom: draft.timeFrom,
    timeTo: draft.timeTo,
    lat: draft.position.lat,
    lng: draft.position.lng,
    addressText: draft.addressText,
    addressDetails: draft.addressDetails,
    placePreference: draft.placePreference,
    travelRadiusKm: draft.placePreference === 'client' ? null : draft.travelRadiusKm,
  };
}
