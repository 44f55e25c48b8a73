import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStoreAdapter } from '../types';

export const secureStore: SecureStoreAdapter = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  deleteItem: deleteItemAsync,
};
