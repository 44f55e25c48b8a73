import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { files } from '@/adapters/native/files';
import { getFormatters } from '@/i18n';
import { pressControl } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import {
  createPhotoFile,
  openDraft,
  openForm,
  postRequest,
  storeDraft,
} from '@/testing/requestForm';
import { getTomorrow } from '@/testing/TestApi';

import { getDraftKey, readDraft } from './draftStorage';

const TOMORROW_LABEL = getFormatters('en').formatLongDate(getTomorrow());

describe('a draft', () => {
  test('reopens on its step after a restart', async () => {
    const client = await openDraft('when');
    await pressControl('Next');
    await screen.findByText('Where will you be?');
    screen.unmount();

    await openForm(client);

    expect(screen.getByText('Where will you be?')).toBeVisible();
  });

  test('is deleted by posting', async () => {
    const client = await openDraft('review');

    await postRequest(client);

    expect(await readDraft(getDraftKey(client.user.id))).toBeNull();
  });

  test('is deleted with its photo files by discarding', async () => {
    const fileName = await files.saveDraftFile(createPhotoFile());
    const client = await openDraft('what', { photos: [{ id: fileName, fileName, upload: null }] });

    await pressControl('Discard draft');
    await pressControl('Discard');

    await waitFor(() => expect(new File(files.getDraftFileUri(fileName)).exists).toBe(false));
    expect(await readDraft(getDraftKey(client.user.id))).toBeNull();
  });

  test('is not overwritten by posting another request again', async () => {
    const client = await testApi.createClient();
    const source = await testApi.createRequest(client);
    await storeDraft(client, 'what', { description: 'Fringe only' });
    await openForm(client, `?duplicateOf=${source.id}`);
    await pressControl(TOMORROW_LABEL, 'radio');
    await pressControl('Next');

    await postRequest(client);

    const draft = await readDraft(getDraftKey(client.user.id));
    expect(draft).toMatchObject({ description: 'Fringe only' });
  });
});

describe('after the session has expired', () => {
  /** Starts the app with a stored draft and a token that the server rejects, then closes it. */
  async function expireSessionWithDraft() {
    const client = await testApi.createClient();
    const fileName = await files.saveDraftFile(createPhotoFile());
    await storeDraft(client, 'review', { photos: [{ id: fileName, fileName, upload: null }] });
    await renderApp({ actor: { ...client, token: 'expired' } });
    await screen.findByText(/sign in again/);
    screen.unmount();
    return { client, photoFile: new File(files.getDraftFileUri(fileName)) };
  }

  test('the same account can post its draft with the photo', async () => {
    const { client } = await expireSessionWithDraft();
    await openForm(client);

    const [request] = await postRequest(client);

    expect(request.photos).toHaveLength(1);
  });

  test('the sign-in of another account deletes the draft with its photo', async () => {
    const { client, photoFile } = await expireSessionWithDraft();

    await renderApp({ actor: await testApi.createClient() });

    await waitFor(() => expect(photoFile.exists).toBe(false));
    expect(await readDraft(getDraftKey(client.user.id))).toBeNull();
  });
});

describe('Post again', () => {
  test('copies a closed request in four taps', async () => {
    const client = await testApi.createClient();
    const photo = await testApi.upload(client, 'request');
    const source = await testApi.createRequest(client, {
      photoIds: [photo.id],
      hairLength: 'long',
    });
    await testApi.send(client, 'POST', `/v1/requests/${source.id}/cancel`);
    await renderApp({ path: '/earlier-requests', actor: client });

    await pressControl(/^Post again/);
    await pressControl(TOMORROW_LABEL, 'radio');
    await pressControl('Next');
    const [copy] = await postRequest(client);

    const { description, hairLength, timeFrom, timeTo, lat, lng, addressText } = source;
    expect(copy).toMatchObject({
      description,
      hairLength,
      timeFrom,
      timeTo,
      lat,
      lng,
      addressText,
      status: 'open',
      photos: [expect.anything()],
    });
  });

  test('on a cancelled appointment asks for a new date', async () => {
    const client = await testApi.createClient();
    const { id } = await testApi.createAppointment(client, await testApi.createProfessional());
    await testApi.send(client, 'POST', `/v1/appointments/${id}/cancel`, {});
    await renderApp({ path: `/appointments/${id}`, actor: client });

    await pressControl('Post again');

    expect(await screen.findByText('When suits you?')).toBeVisible();
  });
});
