import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDraftKeyPrefix, readStoredJson, writeStoredJson, type AppThunk } from '@/store';

import type { RequestDraft } from './draft';
import { migrateDraft, type StoredDraft } from './draftMigration';

const NEW_DRAFT_NAME = 'new';

export type DraftEntry = { key: string; sourceId?: string; draft: RequestDraft };

/** `sourceId` names a duplicated request or an invited professional, each with a draft of its own. */
export function getDraftKey(accountId: string, sourceId = NEW_DRAFT_NAME): string {
  return getDraftKeyPrefix(accountId) + sourceId;
}

export async function readDraft(draftKey: string): Promise<RequestDraft | null> {
  const storedDraft = await readStoredJson<StoredDraft>(draftKey);
  return storedDraft && migrateDraft(storedDraft);
}

export async function listDrafts(accountId: string): Promise<DraftEntry[]> {
  const prefix = getDraftKeyPrefix(accountId);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries: DraftEntry[] = [];
  for (const key of keys) {
    const name = key.slice(prefix.length);
    const draft = await readDraft(key);
    if (draft) entries.push({ key, draft, sourceId: name === NEW_DRAFT_NAME ? undefined : name });
  }
  return entries;
}

/** Rejects after the draft's account has signed out, so a running post cannot store it again. */
export function saveDraft(draftKey: string, draft: RequestDraft): AppThunk<Promise<void>> {
  return async (_dispatch, getState) => {
    const { account } = getState().session;
    if (!account || !draftKey.startsWith(getDraftKeyPrefix(account.id))) {
      throw new Error(`draftKey=${draftKey} does not belong to the signed-in account`);
    }
    await writeStoredJson(draftKey, draft);
  };
}

export function deleteDraft(draftKey: string, draft: RequestDraft): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { adapters }) => {
    await AsyncStorage.removeItem(draftKey);
    const fileNames = draft.photos.flatMap((photo) => photo.fileName ?? []);
    await Promise.all(fileNames.map(adapters.files.deleteDraftFile));
  };
}
