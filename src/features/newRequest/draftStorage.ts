import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/adapters';
import { getAccountStorageKey, readStoredJson, writeStoredJson } from '@/store';

import type { RequestDraft } from './draft';
import type { RequestForm } from './validation';

export type DraftStatus = 'unchanged' | 'saved' | 'failed';

export type DraftStorage = {
  status: DraftStatus;
  saveDraft: () => Promise<void>;
  /** Deletes the stored draft with its photo files, and stops saving. */
  deleteDraft: () => Promise<void>;
};

/** Each duplicated request has a key of its own, so posting one again leaves other drafts alone. */
export function getDraftKey(accountId: string, duplicateOf = 'new'): string {
  return getAccountStorageKey(accountId, `requestDraft:${duplicateOf}`);
}

/** Returns undefined while reading, and null when there is no readable draft. */
export function useStoredDraft(draftKey: string): RequestDraft | null | undefined {
  const [draft, setDraft] = useState<RequestDraft | null>();
  useEffect(() => {
    readStoredJson<RequestDraft>(draftKey).then(setDraft, () => setDraft(null));
  }, [draftKey]);
  return draft;
}

/** Writes the form's values on every change, without a delay in which the app could be killed. */
export function useDraftStorage(
  form: RequestForm,
  draftKey: string,
  isRestored: boolean,
): DraftStorage {
  const { files } = useAdapters();
  const [status, setStatus] = useState<DraftStatus>(isRestored ? 'saved' : 'unchanged');
  const isDeleted = useRef(false);

  useEffect(() => {
    // The form also reports its values when a field mounts.
    let lastJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (json === lastJson || isDeleted.current) return;
        lastJson = json;
        writeStoredJson(draftKey, values).then(
          () => setStatus('saved'),
          () => setStatus('failed'),
        );
      },
    });
  }, [draftKey, form]);

  async function deleteDraft(): Promise<void> {
    isDeleted.current = true;
    await AsyncStorage.removeItem(draftKey);
    const fileNames = form.getValues('photos').flatMap((photo) => photo.fileName ?? []);
    await Promise.all(fileNames.map(files.deleteDraftFile));
  }

  return { status, deleteDraft, saveDraft: () => writeStoredJson(draftKey, form.getValues()) };
}
