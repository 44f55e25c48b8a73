import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountStorageKey, readStoredJson, type AppThunk } from '@/store';

export type MessageDraft = { text: string; photoFileName?: string };

export function getDraftKey(accountId: string, conversationId: string): string {
  return getAccountStorageKey(accountId, `messageDraft:${conversationId}`);
}

export function listDraftConversationIds(): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState) => {
    const { account } = getState().session;
    if (!account) return [];
    const prefix = getDraftKey(account.id, '');
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  };
}

export function deleteMessageDraft(conversationId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { adapters }) => {
    const { account } = getState().session;
    if (!account) return;
    const key = getDraftKey(account.id, conversationId);
    const draft = await readStoredJson<MessageDraft>(key);
    await AsyncStorage.removeItem(key);
    if (draft?.photoFileName) await adapters.files.deleteDraftFile(draft.photoFileName);
  };
}
