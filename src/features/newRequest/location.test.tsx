import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { EMPTY_LOCATION } from '@/features/places/pickedLocation';
import { dropResponses } from '@/testing/faults';
import { enterText, pressControl } from '@/testing/interactions';
import { testApi } from '@/testing/renderApp';
import {
  AACHEN,
  movePin,
  openDraft,
  openForm,
  postRequest,
  setDevicePosition,
  storeDraft,
} from '@/testing/requestForm';
import { CITY_CENTERS, getTomorrow } from '@/testing/TestApi';

import { getDraftKey, readDraft } from './draftStorage';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const NO_LOCATION = { location: EMPTY_LOCATION };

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

test('a typed street with a new pin replaces the whole stored address', async () => {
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

  const draft = await readDraft(getDraftKey(client.user.id));
  expect(draft).toMatchObject({ location: { searchText: 'Solonos 12' } });
});

test('the last used location is the default', async () => {
  const client = await testApi.createClient();
  await testApi.createRequest(client, { addressText: 'Skoufa 30' });
  await storeDraft(client, 'where', NO_LOCATION);

  await openForm(client);

  expect(await screen.findByLabelText('Street and number')).toHaveDisplayValue('Skoufa 30');
});
