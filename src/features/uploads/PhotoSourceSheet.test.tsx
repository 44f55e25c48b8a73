import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import { renderComponent } from '@/testing/renderComponent';

import { PhotoSourceSheet } from './PhotoSourceSheet';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('./compressPhoto', () => ({ compressPhoto: jest.fn(async (uri: string) => uri) }));

// The read-only store never lists the sheet as the top overlay, so it is hidden from accessibility.
configure({ defaultIncludeHiddenElements: true });

async function choosePhotos(uris: string[], onPhoto: (uri: string) => unknown) {
  const result = { assets: uris.map((uri) => ({ uri })) } as ImagePickerResult;
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(result);
  renderComponent(<PhotoSourceSheet maxCount={2} onPhoto={onPhoto} onClose={jest.fn()} />);
  await act(async () => void fireEvent.press(screen.getByText('Choose from library')));
}

test('photos beyond maxCount are not delivered', async () => {
  const onPhoto = jest.fn();

  await choosePhotos(['first', 'second', 'third'], onPhoto);

  await screen.findByText(/room for only/);
  expect(onPhoto.mock.calls).toEqual([['first'], ['second']]);
});

test('a selection beyond maxCount shows how many photos were kept', async () => {
  await choosePhotos(['first', 'second', 'third'], jest.fn());

  expect(await screen.findByText(/room for only 2 more photos/)).toBeOnTheScreen();
});

test('the position of the photo being prepared is shown', async () => {
  await choosePhotos(['first', 'second'], () => new Promise(() => {}));

  expect(await screen.findByLabelText('Preparing photo 1 of 2…')).toBeOnTheScreen();
});
