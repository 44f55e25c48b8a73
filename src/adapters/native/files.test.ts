import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createPhoto(): File {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.write('photo bytes');
  return photo;
}

function getDraftFile(name: string): File {
  return new File(files.getDraftFileUri(name));
}

test('a draft file remains after its source is deleted', async () => {
  const photo = createPhoto();
  const name = await files.saveDraftFile(photo.uri);

  photo.delete();

  expect(await getDraftFile(name).text()).toBe('photo bytes');
});

test('the name of a draft file contains no directory', async () => {
  expect(await files.saveDraftFile(createPhoto().uri)).toMatch(/^[\w-]+\.jpg$/);
});

test('deleting a draft file twice succeeds', async () => {
  const name = await files.saveDraftFile(createPhoto().uri);

  await files.deleteDraftFile(name);
  await files.deleteDraftFile(name);

  expect(getDraftFile(name).exists).toBe(false);
});

test('deleteAllDraftFiles removes saved files', async () => {
  const name = await files.saveDraftFile(createPhoto().uri);

  await files.deleteAllDraftFiles();

  expect(getDraftFile(name).exists).toBe(false);
});

test("the phone's fetch sends an upload part as a multipart file", async () => {
  const echoServer = createServer((request, response) => request.pipe(response));
  await once(echoServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = echoServer.address() as AddressInfo;
  const body = new FormData();
  body.append('file', await files.createUploadPart(createPhoto().uri));

  const response = await fetch(`http://127.0.0.1:${port}`, { method: 'POST', body }).finally(() =>
    echoServer.close(),
  );

  expect(await response.text()).toMatch(/filename="photo\.jpg".*photo bytes/s);
});

describe('shareRemoteFile', () => {
  const url = 'https://api.example.com/v1/me/export';
  const headers = { Authorization: 'Bearer token' };

  beforeEach(() => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(async (_url, destination) => destination as File);
    return files.shareRemoteFile({
      url,
      headers,
      fileName: 'data.zip',
      mimeType: 'application/zip',
    });
  });

  test('downloads with the headers', () => {
    expect(File.downloadFileAsync).toHaveBeenCalledWith(url, expect.any(File), { headers });
  });

  test('shares the local copy', () => {
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/data\.zip$/), {
      mimeType: 'application/zip',
    });
  });
});
