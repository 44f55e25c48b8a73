import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_KEY_PREFIX = 'account:';

/** Returns an AsyncStorage key for data of one account. Signing out deletes all such keys. */
export function getAccountStorageKey(accountId: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${accountId}:${name}`;
}

/** The keys of an account's request drafts, which outlast the expiry of its session. */
export function getDraftKeyPrefix(accountId: string): string {
  return getAccountStorageKey(accountId, 'requestDraft:');
}

export async function readStoredJson<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function deleteAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
}
