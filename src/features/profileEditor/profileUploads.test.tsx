import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync, type DocumentPickerResult } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { router } from 'expo-router';

import { compressPhoto } from '@/features/uploads/compressPhoto';
import { delayRoute, dropRequests, dropResponses, restoreNetwork } from '@/testing/faults';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { PHOTO_PATHS } from '@/testing/TestApi';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('@/features/uploads/compressPhoto', () => ({
  compressPhoto: jest.fn(async (uri: string) => uri),
}));

const PHOTO = readFileSync(PHOTO_PATHS[0]);
const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');
const UNSUPPORTED_CONTENT = Buffer.from('neither an image nor a PDF');

function createFile(content: Buffer, uri = new File(Paths.cache, randomUUID()).uri) {
  new File(uri).write(Uint8Array.from(content));
  return uri;
}

async function choosePhotos(uris: string[]) {
  const result = { assets: uris.map((uri) => ({ uri })) } as ImagePickerResult;
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(result);
  await pressButton('Choose from library');
}

async function chooseLicence(uri: string, mimeType: string, size?: number) {
  const result = { assets: [{ uri, mimeType, size }] } as DocumentPickerResult;
  jest.mocked(getDocumentAsync).mockResolvedValueOnce(result);
  await pressButton('Choose file: Licence');
}

async function openDocuments(country: 'GR' | 'NL' = 'GR') {
  const actor = await testApi.createProfessional({ verification: 'unsubmitted', country });
  await renderApp({ path: '/profile/documents', actor });
  await screen.findByText('Identity document');
}

async function openPortfolio(imageCount: number) {
  const actor = await testApi.createProfessional();
  for (let index = 0; index < imageCount; index++) {
    const { id: uploadId } = await testApi.upload(actor, 'portfolio');
    await testApi.send(actor, 'POST', '/v1/me/portfolio', { uploadId });
  }
  await renderApp({ path: '/profile/portfolio', actor });
  return actor;
}

describe('documents', () => {
  test('a Dutch professional is told to mask the BSN', async () => {
    await openDocuments('NL');

    expect(screen.getByText('Cover your BSN')).toBeVisible();
  });

  test('a HEIC file is converted before the upload', async () => {
    await openDocuments();
    jest.mocked(compressPhoto).mockResolvedValueOnce(createFile(PHOTO));

    await chooseLicence(createFile(UNSUPPORTED_CONTENT), 'image/heic');

    expect(await screen.findByText('View the photo')).toBeVisible();
  });

  test('an unsupported file shows an error in its card', async () => {
    await openDocuments();

    await chooseLicence(createFile(UNSUPPORTED_CONTENT), 'application/pdf');

    expect(await screen.findByText(/That kind of file isn’t supported/)).toBeVisible();
  });

  test('a PDF over 10 MB is rejected', async () => {
    await openDocuments();

    await chooseLicence(createFile(PDF), 'application/pdf', 11_000_000);

    expect(await screen.findByText(/A file can be up to 10 MB/)).toBeVisible();
  });

  test('cannot be submitted while a replacement is uploading', async () => {
    const actor = await testApi.createProfessional({ verification: 'pending' });
    const rejectionPath = `/v1/moderation/verifications/${actor.user.id}/reject`;
    await testApi.send(testApi.moderator, 'POST', rejectionPath, { reason: 'Blurred.' });
    await renderApp({ path: '/profile/documents', actor });
    delayRoute('POST /v1/uploads');
    const result = { assets: [{ uri: createFile(PDF) }] } as DocumentPickerResult;
    jest.mocked(getDocumentAsync).mockResolvedValueOnce(result);

    await pressControl('More options');
    await pressControl('Replace with a file');

    await screen.findByRole('button', { name: 'Uploading' });
    expect(screen.getByRole('button', { name: 'Submit for verification' })).toBeDisabled();
  });

  test('a removed document can be added again', async () => {
    await openDocuments();
    await chooseLicence(createFile(PDF), 'application/pdf');

    await pressButton('More options');
    await pressButton('Remove document');
    await screen.findByText('Remove this document?');
    await pressButton('Remove document');

    expect(await screen.findByRole('button', { name: 'Choose file: Licence' })).toBeVisible();
  });
});

describe('the portfolio', () => {
  test('uploads several photos from one selection', async () => {
    await openPortfolio(0);
    await pressButton('Add photos');

    await choosePhotos([createFile(PHOTO), createFile(PHOTO)]);

    expect(await screen.findByText('2 / 30')).toBeVisible();
  });

  test('retries only the photo that failed', async () => {
    const failingUri = createFile(UNSUPPORTED_CONTENT);
    await openPortfolio(0);
    await pressButton('Add photos');
    await choosePhotos([failingUri, createFile(PHOTO)]);
    await screen.findByText('1 / 30');
    createFile(PHOTO, failingUri);

    await pressButton('Try again');

    expect(await screen.findByText('2 / 30')).toBeVisible();
  });

  test('has no add button at 30 photos', async () => {
    await openPortfolio(29);
    await pressButton('Add photo');

    await choosePhotos([createFile(PHOTO)]);

    await screen.findByText(/A portfolio holds 30 photos/);
    expect(screen.queryByText('Add photo')).toBeNull();
  });

  test('names a photo by its saved caption', async () => {
    await openPortfolio(1);
    await pressButton('Photo 1 of 1');
    fireEvent.changeText(await screen.findByLabelText('Caption'), 'Copper balayage');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /: Copper balayage$/ })).toBeVisible();
  });

  test('deletes a photo after a confirmation', async () => {
    await openPortfolio(1);
    await pressButton('Photo 1 of 1');

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(await screen.findByText('Show your work')).toBeVisible();
  });
});

test('an added profile photo can be removed', async () => {
  await renderApp({ path: '/profile/about', actor: await testApi.createProfessional() });
  await pressButton('Add photo');
  await choosePhotos([createFile(PHOTO)]);
  await screen.findByRole('button', { name: 'Replace', busy: false });

  await pressButton('Remove profile photo');

  expect(await screen.findByRole('button', { name: 'Add photo' })).toBeVisible();
});

describe('an upload', () => {
  async function startPortfolioUpload(photoCount: number) {
    const actor = await openPortfolio(0);
    await pressButton('Add photos');
    await choosePhotos(Array.from({ length: photoCount }, () => createFile(PHOTO)));
    return actor;
  }

  async function leaveScreen() {
    await screen.findAllByLabelText('Uploading');
    act(() => router.replace('/professional/settings'));
  }

  test('of portfolio photos continues after its screen closes', async () => {
    const { release } = delayRoute('POST /v1/uploads');
    const actor = await startPortfolioUpload(2);
    await leaveScreen();
    await screen.findByRole('progressbar', { name: 'Add photos (2)' });

    release();

    await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
    expect(await testApi.listItems(actor, '/v1/me/portfolio')).toHaveLength(2);
  });

  test('of a portfolio photo adds it once when retried after a lost response', async () => {
    dropResponses('POST /v1/me/portfolio');
    const actor = await startPortfolioUpload(1);
    await screen.findByText(/may already have gone through/);
    restoreNetwork();

    await pressButton('Try again');

    await waitFor(() => expect(screen.queryByText('Not uploaded')).not.toBeOnTheScreen());
    await waitFor(() => expect(screen.queryByLabelText('Uploading')).not.toBeOnTheScreen());
    expect(await testApi.listItems(actor, '/v1/me/portfolio')).toHaveLength(1);
  });

  test('of a document that fails after its screen closes can be retried there', async () => {
    dropRequests('PUT /v1/me/verification/documents/*', 1);
    const { release } = delayRoute('POST /v1/uploads');
    await openDocuments();
    await chooseLicence(createFile(PDF), 'application/pdf');
    await leaveScreen();
    release();
    await screen.findByText('Licence: not confirmed');

    await pressButton('Try again');

    expect(await screen.findByText('Licence uploaded.')).toBeOnTheScreen();
  });

  test('is named in the sign-out dialog', async () => {
    delayRoute('POST /v1/uploads');
    await startPortfolioUpload(1);
    await leaveScreen();

    await pressButton('Sign out');

    expect(await screen.findByText(/cancels what isn’t finished/)).toBeOnTheScreen();
  });
});
