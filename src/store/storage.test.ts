import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteAccountStorage, deleteOtherAccountsDrafts, getAccountStorageKey } from './storage';

const DRAFT_NAMES = ['requestDraft:new', 'ratingDraft:1', 'messageDraft:1', 'unsentMessages'];
const DRAFT_KEYS = DRAFT_NAMES.map((name) => getAccountStorageKey('owner', name));

beforeEach(async () => {
  await AsyncStorage.clear();
  const keys = [...DRAFT_KEYS, getAccountStorageKey('owner', 'apiCache')];
  await AsyncStorage.multiSet(keys.map((key) => [key, '{}']));
});

test('an expired session keeps only the drafts', async () => {
  await deleteAccountStorage('owner');

  expect(await AsyncStorage.getAllKeys()).toEqual(DRAFT_KEYS);
});

test('signing out deletes the drafts too', async () => {
  await deleteAccountStorage();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each([
  ['owner', []],
  ['other', DRAFT_KEYS],
])('the sign-in of %s deletes %j', async (accountId, expectedKeys) => {
  expect(await deleteOtherAccountsDrafts(accountId)).toEqual(expectedKeys);
});
