import type { SecureStoreAdapter } from '@/adapters';

const KEY_PREFIX = 'secure-store:';

export const secureStore: SecureStoreAdapter = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
