import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { files } from '@/adapters/native/files';
import type { SignedIn } from '@/api';
import { writeStoredJson } from '@/store';
import {
  delayRoute,
  dropRequests,
  dropResponses,
  recordRequests,
  restoreNetwork,
} from '@/testing/faults';
import { pressControl } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { createPhotoFile, openDraft, storeDraft } from '@/testing/requestForm';
import { V1_DRAFT } from '@/testing/v1Draft';

import { getDraftKey, readDraft } from './draftStorage';

const POSTED_MESSAGE = 'Your request is posted.';

function listRequests(client: SignedIn) {
  return testApi.listItems(client, '/v1/requests');
}

async function postWithoutAnyResponse(dropPost: typeof dropRequests) {
  const client = await openDraft('review');
  dropPost('POST /v1/requests');
  dropRequests('GET /v1/requests');
  await pressControl('Post request');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Check again' })).toBeEnabled());
  restoreNetwork();
  return client;
}

async function closeFormDuringUpload() {
  const client = await testApi.createClient();
  const fileName = await files.saveDraftFile(createPhotoFile());
  await storeDraft(client, 'review', { photos: [{ id: fileName, fileName, upload: null }] });
  const upload = delayRoute('POST /v1/uploads');
  await renderApp({ path: '/client/requests', actor: client });
  await pressControl(/Draft/);
  await pressControl('Post request');
  await waitFor(() => expect(upload.requests).toHaveLength(1));
  act(() => router.back());
  await screen.findByText('Posting…');
  return { client, upload };
}

describe('a lost response', () => {
  test('ends as posted when the lookup finds the request', async () => {
    await openDraft('review');
    dropResponses('POST /v1/requests');

    await pressControl('Post request');

    expect(await screen.findByText(POSTED_MESSAGE)).toBeVisible();
  });

  test('opens the posted request after a later check', async () => {
    await postWithoutAnyResponse(dropResponses);

    await pressControl('Check again');

    expect(await screen.findByTestId('request-summary')).toHaveTextContent(/Open/);
  });

  test('reopens the form when the check finds no request', async () => {
    await postWithoutAnyResponse(dropRequests);

    await pressControl('Check again');

    expect(await screen.findByText('Ready to post?')).toBeVisible();
  });

  test('is resolved by My requests after a restart', async () => {
    const client = await postWithoutAnyResponse(dropResponses);
    screen.unmount();

    await renderApp({ path: '/client/requests', actor: client });

    await waitFor(async () => expect(await readDraft(getDraftKey(client.user.id))).toBeNull());
  });
});

describe('closing the form during an upload', () => {
  test('still posts the request with its photo', async () => {
    const { client, upload } = await closeFormDuringUpload();

    upload.release();

    await screen.findByText(POSTED_MESSAGE);
    expect(await listRequests(client)).toMatchObject([{ photos: [expect.anything()] }]);
  });

  test('sends one POST even if the form is reopened', async () => {
    const posts = recordRequests('POST /v1/requests');
    const { upload } = await closeFormDuringUpload();
    await pressControl(/Posting…/);
    await screen.findByText('Posting your request');

    upload.release();

    await screen.findByTestId('request-summary');
    expect(posts).toHaveLength(1);
  });
});

describe('a version 1 draft whose response was lost', () => {
  async function openV1Draft(client: SignedIn, input: object) {
    const lastSubmission = { body: JSON.stringify(input), idempotencyKey: 'key' };
    await writeStoredJson(getDraftKey(client.user.id), { ...V1_DRAFT, photos: [], lastSubmission });
    await renderApp({ path: '/new-request', actor: client });
  }

  test('opens the request that it created', async () => {
    const client = await testApi.createClient();
    const { serviceType, date, timeFrom, timeTo, lat, lng } = await testApi.createRequest(client);

    await openV1Draft(client, { serviceType, date, timeFrom, timeTo, lat, lng });

    expect(await screen.findByTestId('request-summary')).toHaveTextContent(/Open/);
  });

  test('opens the form if no request matches', async () => {
    const client = await testApi.createClient();
    const request = await testApi.createRequest(client);

    await openV1Draft(client, { ...request, timeFrom: '06:00' });

    expect(await screen.findByText('Ready to post?')).toBeVisible();
  });
});

test('My requests opens a saved draft without the server', async () => {
  const client = await testApi.createClient();
  await storeDraft(client, 'where');
  dropRequests('GET /v1/*');
  await renderApp({ path: '/client/requests', actor: client });

  await pressControl(/Filolaou 84/);

  expect(await screen.findByText('Where will you be?')).toBeVisible();
});
