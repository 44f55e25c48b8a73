import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { files } from '@/adapters/native/files';
import { EMPTY_LOCATION } from '@/features/places/pickedLocation';
import { getFormatters } from '@/i18n';
import { readStoredJson } from '@/store';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { dropResponses } from '@/testing/faults';
import { renderApp, testApi } from '@/testing/renderApp';
import {
  chooseTime,
  createLocation,
  createPhotoFile,
  enterText,
  movePin,
  openDraft,
  openForm,
  postRequest,
  pressControl,
  setDevicePosition,
  storeDraft,
} from '@/testing/requestForm';
import { CITY_CENTERS, getTomorrow } from '@/testing/TestApi';

import { getDraftKey } from './draftStorage';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));
jest.mock('@/features/uploads/compressPhoto', () => ({
  compressPhoto: async (uri: string) => uri,
}));

const AACHEN = { lat: 50.7753, lng: 6.0839 };
const NO_LOCATION = { location: EMPTY_LOCATION };
const TOMORROW_LABEL = getFormatters('en').formatLongDate(getTomorrow());

describe('steps', () => {
  test('a step with a missing choice shows its error', async () => {
    await openForm(await testApi.createClient());

    await pressControl('Next');

    expect(await screen.findByText('Choose a service.')).toBeVisible();
  });

  test('a cut has no colour history field', async () => {
    await openDraft('what');

    expect(screen.queryByText('Bleached before')).toBeNull();
  });

  test('choosing colour shows the colour history field', async () => {
    await openDraft('what');

    await pressControl('Colour', 'radio');

    expect(screen.getByText('Bleached before')).toBeVisible();
  });

  test('a window that ends before it starts gets a field error', async () => {
    await openDraft('when');

    await chooseTime(/^From/, '22:00');

    expect(await screen.findByText('The end must be later than the start.')).toBeVisible();
  });

  test('the review names the time zone when the device is in another', async () => {
    await openDraft('review');

    expect(screen.getByText('Tomorrow, 09:00–21:00 (Athens time)')).toBeVisible();
  });

  test('midnight as the end of the window becomes 23:59', async () => {
    await openDraft('when');

    await chooseTime(/^Until/, '00:00');

    expect(screen.getByLabelText('Until 23:59')).toBeVisible();
  });

  test('a keystroke does not re-render the other fields', async () => {
    const client = await testApi.createClient();
    await storeDraft(client, 'where');
    const Map = jest.fn(() => null);
    const adapters = { ...createFakeAdapters(), Map };
    await renderApp({ path: '/new-request', actor: client, adapters });
    await screen.findByText(/Athens/);
    Map.mockClear();

    // Synchronous, so that no response can arrive and cause a render of its own.
    fireEvent.changeText(screen.getByLabelText('Floor, doorbell (optional)'), '3');

    expect(Map).not.toHaveBeenCalled();
  });

  test('the review counts the professionals who cover the pin', async () => {
    const position = { lat: 35.5138, lng: 24.018 };
    await testApi.createProfessional({ profile: { areaLat: position.lat, areaLng: position.lng } });

    await openDraft('review', { location: createLocation(position) });

    expect(await screen.findByText(/^\d+ verified stylists?$/)).toBeVisible();
  });
});

describe('location', () => {
  test('a denied permission keeps the map centred on the capital', async () => {
    setDevicePosition(null);
    await openDraft('where', { ...NO_LOCATION, date: getTomorrow('NL') }, 'NL');

    await pressControl('Use my location');

    expect(screen.getByTestId('map')).toHaveProp('position', CITY_CENTERS.NL);
  });

  test('a denied permission links to the settings', async () => {
    setDevicePosition(null);
    await openDraft('where');

    await pressControl('Use my location');
    await pressControl('Open phone settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('a granted permission moves the pin to the device', async () => {
    setDevicePosition({ lat: 39.361, lng: 22.942 });
    await openDraft('where', NO_LOCATION);

    await pressControl('Use my location');

    expect(await screen.findByText(/Volos/)).toBeVisible();
  });

  test('the capital is not accepted until the pin is placed', async () => {
    await openDraft('where', NO_LOCATION);

    await pressControl('Next');

    expect(await screen.findByText(/^Search for your address/)).toBeVisible();
  });

  test('a search result fills in the street with an approximate pin', async () => {
    await openDraft('where', NO_LOCATION);

    await enterText('Address, town or postcode', 'Coolsingel 40 Rotterdam');
    await pressControl(/^Rotterdam/);

    expect(screen.getByLabelText('Street and number')).toHaveDisplayValue(/^Coolsingel 40/);
    expect(screen.getByText(/Move it to the door/)).toBeVisible();
  });

  test('the pin takes the typed address while search is unavailable', async () => {
    await openDraft('where', NO_LOCATION);
    dropResponses('GET /v1/places');
    await enterText('Address, town or postcode', 'Ermou 25');
    await screen.findByText(/Search isn’t available/);

    await movePin({ lat: 37.976, lng: 23.73 });

    expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Ermou 25');
  });

  test('a pin outside both countries blocks Next', async () => {
    await openDraft('where');
    await movePin(AACHEN);
    await screen.findByText(/Koupé works in Greece and the Netherlands/);

    await pressControl('Next');

    expect(screen.getByText('Where will you be?')).toBeVisible();
  });

  test('a typed street with a new pin replaces the stored address and details', async () => {
    const client = await openDraft('where');
    await enterText('Address, town or postcode', 'Solonos 12');
    await movePin({ lat: 37.98, lng: 23.737 });
    await pressControl('Next');

    const [request] = await postRequest(client);

    expect(request).toMatchObject({ lat: 37.98, addressText: 'Solonos 12', addressDetails: null });
  });

  test('a device position in another city clears the address', async () => {
    setDevicePosition({ lat: 40.6401, lng: 22.9444 });
    await openDraft('where');

    await pressControl('Use my location');

    expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('');
  });

  test('a typed address without a pin blocks Next', async () => {
    await openDraft('where');
    await enterText('Address, town or postcode', 'Solonos 12');

    await pressControl('Next');

    expect(await screen.findByText(/^Choose a result/)).toBeVisible();
  });

  test('a typed address without a pin is stored in the draft', async () => {
    const client = await openDraft('where');

    await enterText('Address, town or postcode', 'Solonos 12');

    const draft = await readStoredJson(getDraftKey(client.user.id));
    expect(draft).toMatchObject({ location: { searchText: 'Solonos 12' } });
  });

  test('the last used location is the default', async () => {
    const client = await testApi.createClient();
    await testApi.createRequest(client, { addressText: 'Skoufa 30' });
    await storeDraft(client, 'where', NO_LOCATION);

    await openForm(client);

    expect(await screen.findByLabelText('Street and number')).toHaveDisplayValue('Skoufa 30');
  });
});

describe('posting', () => {
  test("a photo reaches the server through the phone's fetch", async () => {
    const selection = { assets: [{ uri: createPhotoFile() }] } as ImagePickerResult;
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(selection);
    const client = await openDraft('what');
    await pressControl('Add photo');
    await pressControl('Choose from library');
    await screen.findByText('1 of 5');
    await pressControl('Step 4: Review', 'tab');

    const [request] = await postRequest(client);

    expect(request.photos).toHaveLength(1);
  });

  test('a device in New York posts 19:00 as Athens time', async () => {
    const client = await openDraft('when');
    await chooseTime(/^From/, '19:00');
    await pressControl('Step 4: Review', 'tab');

    const [request] = await postRequest(client);

    expect(request).toMatchObject({ date: getTomorrow(), timeFrom: '19:00', country: 'GR' });
  });

  test('an expired upload is uploaded again', async () => {
    const fileName = await files.saveDraftFile(createPhotoFile());
    const upload = { id: 'expired', url: '', thumbnailUrl: '' };
    const client = await openDraft('review', { photos: [{ id: fileName, fileName, upload }] });

    const [request] = await postRequest(client);

    expect(request.photos).toHaveLength(1);
  });

  test("the server's field error opens its step with the address kept", async () => {
    dropResponses('GET /v1/places/reverse');
    await openDraft('review', { location: createLocation(AACHEN) });

    await pressControl('Post request');

    expect(await screen.findByText(/Koupé works in Greece and the Netherlands/)).toBeVisible();
    expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Filolaou 84');
  });

  test('posting offline is blocked with a toast', async () => {
    await openDraft('review');
    const listeners = jest
      .mocked(NetInfo.addEventListener)
      .mock.calls.map(([listener]) => listener);
    act(() => listeners.forEach((listener) => listener({ isConnected: false } as NetInfoState)));

    await pressControl('Post request');

    expect(await screen.findByText(/You’re offline. Your draft is kept/)).toBeVisible();
  });
});

describe('draft', () => {
  test('posting deletes the draft', async () => {
    const client = await openDraft('review');

    await postRequest(client);

    expect(await readStoredJson(getDraftKey(client.user.id))).toBeNull();
  });

  test('discarding deletes the draft and its photo files', async () => {
    const fileName = await files.saveDraftFile(createPhotoFile());
    const client = await openDraft('what', { photos: [{ id: fileName, fileName, upload: null }] });

    await pressControl('Discard draft');
    await pressControl('Discard');

    await waitFor(() => expect(new File(files.getDraftFileUri(fileName)).exists).toBe(false));
    expect(await readStoredJson(getDraftKey(client.user.id))).toBeNull();
  });

  test('posting a request again does not overwrite the existing draft', async () => {
    const client = await testApi.createClient();
    const source = await testApi.createRequest(client);
    await storeDraft(client, 'what', { description: 'Fringe only' });
    await openForm(client, `?duplicateOf=${source.id}`);
    await pressControl(TOMORROW_LABEL, 'radio');
    await pressControl('Next');

    await postRequest(client);

    const draft = await readStoredJson(getDraftKey(client.user.id));
    expect(draft).toMatchObject({ description: 'Fringe only' });
  });
});
