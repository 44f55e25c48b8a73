import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_KEY_PREFIX = 'account:';
// What a person has typed but not sent outlasts the expiry of their session.
const DRAFT_KEY_PATTERN = /^account:[^:]+:(\w+Draft:|unsentMessages$)/;

/** Returns an AsyncStorage key for data of one account. Signing out deletes all such keys. */
export function getAccountStorageKey(accountId: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${accountId}:${name}`;
}

/** The prefix of the keys of an account's request drafts. */
export function getDraftKeyPrefix(accountId: string): string {
  return getAccountStorageKey(accountId, 'requestDraft:');
}

function isOwnDraftKey(key: string, accountId: string): boolean {
  return DRAFT_KEY_PATTERN.test(key) && key.startsWith(getAccountStorageKey(accountId, ''));
}

export async function readStoredJson<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

async function deleteKeys(shouldDelete: (key: string) => boolean): Promise<string[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter(shouldDelete);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  return keys;
}

/** Deletes the data of every account, except the drafts of `draftOwnerId`. */
export async function deleteAccountStorage(draftOwnerId?: string): Promise<void> {
  await deleteKeys(
    (key) =>
      key.startsWith(ACCOUNT_KEY_PREFIX) && !(draftOwnerId && isOwnDraftKey(key, draftOwnerId)),
  );
}

/** Deletes the drafts of accounts other than `accountId`, and returns their keys. */
export function deleteOtherAccountsDrafts(accountId: string): Promise<string[]> {
  return deleteKeys((key) => DRAFT_KEY_PATTERN.test(key) && !isOwnDraftKey(key, accountId));
}
