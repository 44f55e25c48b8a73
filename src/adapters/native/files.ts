import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileAdapter } from '../types';

// Resolved on each use and never stored, because iOS moves the app's container on update.
function getDraftDirectory(): Directory {
  return new Directory(Paths.document, 'drafts');
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: FileAdapter = {
  async saveDraftFile(uri) {
    const directory = getDraftDirectory();
    directory.create({ idempotent: true, intermediates: true });
    const source = new File(uri);
    const name = `${randomUUID()}${source.extension}`;
    await source.copy(new File(directory, name));
    return name;
  },
  getDraftFileUri: (name) => new File(getDraftDirectory(), name).uri,
  deleteDraftFile: async (name) => deleteIfExists(new File(getDraftDirectory(), name)),
  deleteAllDraftFiles: async () => deleteIfExists(getDraftDirectory()),
  // expo/fetch rejects React Native's `{ uri, name, type }` parts.
  createUploadPart: async (uri) => new File(uri),
  async shareRemoteFile({ url, headers, fileName, mimeType }) {
    // The receiving app may read the file after `shareAsync` resolves, so it is deleted only when
    // the next one is shared or the session ends.
    const directory = getSharedDirectory();
    deleteIfExists(directory);
    directory.create({ intermediates: true });
    const destination = new File(directory, Paths.basename(fileName));
    const file = await File.downloadFileAsync(url, destination, { headers });
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFile: async () => deleteIfExists(getSharedDirectory()),
};
