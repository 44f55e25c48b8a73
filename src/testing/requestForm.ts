import { readFileSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';

import type { Coordinates } from '@/adapters';
import type { ClientRequest, Country, SignedIn } from '@/api';
import { createEmptyDraft, type RequestDraft } from '@/features/newRequest/draft';
import { getDraftKey } from '@/features/newRequest/draftStorage';
import { getStepIndex, type Step } from '@/features/newRequest/steps';
import { fromSavedLocation } from '@/features/places/pickedLocation';
import { writeStoredJson } from '@/store';

import { pressControl } from './interactions';
import { renderApp, testApi } from './renderApp';
import { CITY_CENTERS, getTomorrow, PHOTO_PATHS } from './TestApi';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

export const AACHEN = { lat: 50.7753, lng: 6.0839 };

/** Null denies the location permission. */
export function setDevicePosition(position: Coordinates | null) {
  const permission = { granted: position !== null } as LocationPermissionResponse;
  const fix = { coords: { latitude: position?.lat, longitude: position?.lng } } as LocationObject;
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(fix);
  jest.mocked(getCurrentPositionAsync).mockResolvedValue(fix);
}

export function createPhotoFile() {
  const file = new File(Paths.cache, 'photo.jpg');
  file.write(Uint8Array.from(readFileSync(PHOTO_PATHS[0])));
  return file.uri;
}

export async function openForm(client: SignedIn, query = '') {
  await renderApp({ path: `/new-request${query}`, actor: client });
  await screen.findByRole('tab', { name: 'Step 1: What' });
}

export function createLocation(position: Coordinates) {
  return fromSavedLocation({
    ...position,
    addressText: 'Filolaou 84',
    addressDetails: '3rd floor',
  });
}

export function storeDraft(client: SignedIn, step: Step, overrides: Partial<RequestDraft> = {}) {
  return writeStoredJson(getDraftKey(client.user.id), {
    ...createEmptyDraft(client.user.country),
    stepIndex: getStepIndex(step),
    serviceType: 'cut',
    date: getTomorrow(),
    location: createLocation(CITY_CENTERS.GR),
    ...overrides,
  });
}

/** Opens a complete draft of a new client at `step`. */
export async function openDraft(
  step: Step,
  overrides?: Partial<RequestDraft>,
  country: Country = 'GR',
) {
  const client = await testApi.createClient({ country });
  await storeDraft(client, step, overrides);
  await openForm(client);
  return client;
}

export async function chooseTime(name: RegExp, time: string) {
  await pressControl(name);
  await act(async () => fireEvent.changeText(screen.getByTestId('date-time-input'), time));
}

export async function movePin(position: Coordinates) {
  await act(async () => fireEvent(screen.getByTestId('map'), 'positionChange', position));
}

/** Returns the client's requests, newest first. */
export async function postRequest(client: SignedIn) {
  await pressControl('Post request');
  await screen.findByText('Your request is posted.');
  return testApi.listItems<ClientRequest>(client, '/v1/requests');
}
