import { fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import { files } from '@/adapters/native/files';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { dropRequests, dropResponses } from '@/testing/faults';
import { enterText, goOffline, pressControl } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import {
  AACHEN,
  chooseTime,
  createLocation,
  createPhotoFile,
  openDraft,
  openForm,
  postRequest,
  storeDraft,
} from '@/testing/requestForm';
import { getTomorrow } from '@/testing/TestApi';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('@/features/uploads/compressPhoto', () => ({
  compressPhoto: async (uri: string) => uri,
}));

async function addPhoto() {
  const selection = { assets: [{ uri: createPhotoFile() }] } as ImagePickerResult;
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(selection);
  await pressControl('Add photo');
  await pressControl('Choose from library');
  await screen.findByText('1 of 5');
}

describe('steps', () => {
  test('a step with a missing choice shows its error', async () => {
    await openForm(await testApi.createClient());

    await pressControl('Next');

    expect(await screen.findByText('Choose a service.')).toBeVisible();
  });

  test('a window that ends before it starts gets a field error', async () => {
    await openDraft('when');

    await chooseTime(/^From/, '22:00');

    expect(await screen.findByText('The end must be later than the start.')).toBeVisible();
  });

  test('the review names the time zone when the device is in another', async () => {
    await openDraft('review');

    expect(screen.getByText('Tomorrow, 09:00–\u206021:00 (Athens time)')).toBeVisible();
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

test('typed and picked input is kept after a restart', async () => {
  const client = await openDraft('what');
  await enterText('Describe it', 'Just the ends, please.');
  await addPhoto();
  screen.unmount();

  await openForm(client);

  expect(screen.getByLabelText('Describe it')).toHaveDisplayValue('Just the ends, please.');
  expect(screen.getByText('1 of 5')).toBeVisible();
});

describe('posting', () => {
  test("a photo reaches the server through the phone's fetch", async () => {
    const client = await openDraft('what');
    await addPhoto();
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

  test('a failed upload is retried without the other photos', async () => {
    const fileNames = [
      await files.saveDraftFile(createPhotoFile()),
      await files.saveDraftFile(createPhotoFile()),
    ];
    const uploads = dropRequests('POST /v1/uploads', 1);
    const photos = fileNames.map((fileName) => ({ id: fileName, fileName, upload: null }));
    const client = await openDraft('review', { photos });
    await pressControl('Post request');
    // The first photo's error appears while the second uploads, when the form ignores presses.
    await screen.findByRole('button', { name: /^Try again with photo/ });
    await screen.findByRole('button', { name: 'Post request', busy: false });
    await pressControl(/^Try again with photo/);

    const [request] = await postRequest(client);

    expect(request.photos).toHaveLength(2);
    expect(uploads).toHaveLength(3);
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
    goOffline();

    await pressControl('Post request');

    expect(await screen.findByText(/You’re offline. Your draft is kept/)).toBeVisible();
  });
});
