import { screen } from '@testing-library/react-native';

import { EMPTY_LOCATION } from '@/features/places/pickedLocation';
import { recordRequests } from '@/testing/faults';
import { enterText, pressControl } from '@/testing/interactions';
import { movePin, openDraft, postRequest, setDevicePosition } from '@/testing/requestForm';

function openEmptyLocation() {
  return openDraft('where', { location: EMPTY_LOCATION }, 'NL');
}

test('the map has no pin before a place is chosen', async () => {
  await openEmptyLocation();

  expect(await screen.findByTestId('map')).toHaveProp('showsPin', false);
});

test('a postcode result with a typed street is posted with an approximate pin', async () => {
  const client = await openEmptyLocation();
  await enterText('Address, town or postcode', '9991 BR 24');
  await pressControl(/^9991 BR Middelstum/);
  await pressControl('Next');
  await screen.findByText(/^Enter the street/);
  await enterText('Street', 'Kamstraat');
  await pressControl('Next');

  const [request] = await postRequest(client);

  expect(request).toMatchObject({
    addressText: 'Kamstraat 24, 9991 BR Middelstum',
    isPinExact: false,
  });
});

test('a village takes an exact pin with a description', async () => {
  const client = await openEmptyLocation();
  await enterText('Address, town or postcode', 'Middelstum');
  await pressControl(/^Middelstum/);
  await movePin({ lat: 53.348, lng: 6.641 });
  await enterText('Street or description', 'Blue gate');
  await pressControl('Next');

  const [request] = await postRequest(client);

  expect(request).toMatchObject({ addressText: 'Blue gate, Middelstum', isPinExact: true });
});

test('a street without a town is kept while the form asks for the town', async () => {
  await openEmptyLocation();
  await enterText('Address, town or postcode', 'Kamstraat 12');
  await screen.findByLabelText('Town or postcode');

  await enterText('Town or postcode', 'Zwolle');
  await pressControl(/^Zwolle/);

  expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Kamstraat 12, Zwolle');
});

test("search sends the device's position to about a kilometre", async () => {
  setDevicePosition({ lat: 52.51234, lng: 6.09876 });
  await openEmptyLocation();
  const requests = recordRequests('GET /v1/places');

  await enterText('Address, town or postcode', 'Zwolle');
  await screen.findByRole('button', { name: /^Zwolle/ });

  expect(requests.at(-1)?.url).toContain('lat=52.51&lng=6.1');
});
