import { randomUUID } from 'expo-crypto';
import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { FileAdapter } from '@/adapters';

import { downloadBlob } from './downloadBlob';

// Five photos of 1 MB exceed the quota of localStorage, hence IndexedDB.
const draftStore = createStore('koupe-preview', 'draft-files');
const objectUrlsByName = new Map<string, string>();

/** Must finish before the first render, because `getDraftFileUri` is synchronous. */
export async function restoreDraftFiles(): Promise<void> {
  for (const [name, blob] of await entries<string, Blob>(draftStore)) {
    objectUrlsByName.set(name, URL.createObjectURL(blob));
  }
}

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} failed with status ${response.status}`);
  }
  return response.blob();
}

export const files: FileAdapter = {
  async saveDraftFile(uri) {
    const name = randomUUID();
    const blob = await fetchBlob(uri);
    await set(name, blob, draftStore);
    objectUrlsByName.set(name, URL.createObjectURL(blob));
    return name;
  },
  // As on a phone, a missing file has a URI that fails when it is read.
  getDraftFileUri: (name) => objectUrlsByName.get(name) ?? `blob:${location.origin}/${name}`,
  async deleteDraftFile(name) {
    await del(name, draftStore);
    objectUrlsByName.delete(name);
  },
  async deleteAllDraftFiles() {
    await clear(draftStore);
    objectUrlsByName.clear();
  },
  createUploadPart: (uri) => fetchBlob(uri),
  async shareRemoteFile({ url, headers, fileName }) {
    downloadBlob(await fetchBlob(url, headers), fileName);
  },
  // A download belongs to the browser, which lets no page delete it.
  deleteSharedFile: async () => {},
};
