import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { files } from '@/adapters/native/files';
import { getFormatters } from '@/i18n';
import { readStoredJson } from '@/store';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { renderApp, testApi } from '@/testing/renderApp';
import {
  chooseTime,
  createPhotoFile,
  dropResponses,
  enterText,
  movePin,
  openDraft,
  openForm,
  postRequest,
  pressControl,
  restoreFetch,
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
const NO_LOCATION = { position: null, addressText: '' };
const TOMORROW_LABEL = getFormatters('en').formatLongDate(getTomorrow());

describe('steps', () => {
  test('a step with a missing choice shows its error', async () => {
    await openForm(await testApi.createClient());

    await pressControl('Next');

    expect(await screen.findByText('Choose a service.')).toBeVisible();
  });

  test('only colour asks for the colour history', async () => {
    await openDraft('what');
    expect(screen.queryByText('Bleached before')).toBeNull();

    await pressControl('Colour', 'radio');

    expect(screen.getByText('Bleached before')).toBeVisible();
  });

  test('a window that ends before it starts gets a field error', async () => {
    await openDraft('when');

    await chooseTime(/^From/, '22:00');

    expect(await screen.findByText('The end must be later than the start.')).toBeVisible();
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

    await openDraft('review', { position });

    expect(await screen.findByText(/^\d+ verified stylists?$/)).toBeVisible();
  });
});

describe('location', () => {
  test('a denied permission leaves the map on the capital', async () => {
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

  test('a search result keeps the street and asks to move the pin', async () => {
    await openDraft('where', NO_LOCATION);

    await enterText('Address, town or postcode', 'Coolsingel 40 Rotterdam');
    await pressControl(/^Rotterdam/);

    expect(screen.getByLabelText('Street and number')).toHaveDisplayValue(/^Coolsingel 40/);
    expect(screen.getByText(/Move it to the door/)).toBeVisible();
  });

  test('the pin takes the typed address while search is down', async () => {
    await openDraft('where', NO_LOCATION);
    dropResponses('/v1/places');
    await enterText('Address, town or postcode', 'Ermou 25');
    await screen.findByText(/Search isn’t available/);

    await movePin({ lat: 37.976, lng: 23.73 });

    expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Ermou 25');
  });

  test('a pin outside both countries stops on its step', async () => {
    await openDraft('where');
    await movePin(AACHEN);
    await screen.findByText(/Koupé works in Greece and the Netherlands/);

    await pressControl('Next');

    expect(screen.getByText('Where will you be?')).toBeVisible();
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
    expect(screen.getByText('Tomorrow, 19:00–21:00 (Athens time)')).toBeVisible();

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
    dropResponses('/v1/places/reverse');
    await openDraft('review', { position: AACHEN });

    await pressControl('Post request');

    expect(await screen.findByText(/Koupé works in Greece and the Netherlands/)).toBeVisible();
    expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Filolaou 84');
  });

  test('a post whose response was lost makes one request after a restart', async () => {
    const client = await openDraft('review');
    dropResponses('/v1/requests');
    await pressControl('Post request');
    await screen.findByText(/We can’t reach Koupé/);
    restoreFetch();
    screen.unmount();
    await openForm(client);

    expect(await postRequest(client)).toHaveLength(1);
  });

  test('posting offline is blocked with a toast', async () => {
    await openDraft('review');
    const [notifyNetworkChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    act(() => notifyNetworkChange({ isConnected: false } as NetInfoState));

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

  test('posting a request again leaves the existing draft alone', async () => {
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
