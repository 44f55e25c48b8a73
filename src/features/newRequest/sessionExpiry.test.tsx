import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { files } from '@/adapters/native/files';
import { renderApp, testApi } from '@/testing/renderApp';
import { createPhotoFile, openForm, postRequest, storeDraft } from '@/testing/requestForm';

import { getDraftKey, readDraft } from './draftStorage';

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

test('the same account can post its draft with the photo after an expiry', async () => {
  const { client } = await expireSessionWithDraft();
  await openForm(client);

  const [request] = await postRequest(client);

  expect(request.photos).toHaveLength(1);
});

test('the sign-in of another account deletes the draft and its photo', async () => {
  const { client, photoFile } = await expireSessionWithDraft();

  await renderApp({ actor: await testApi.createClient() });

  await waitFor(() => expect(photoFile.exists).toBe(false));
  expect(await readDraft(getDraftKey(client.user.id))).toBeNull();
});
