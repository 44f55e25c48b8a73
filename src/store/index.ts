export * from './hooks';
export { preferencesChanged } from './preferences';
export { sessionEnded, sessionStarted, signInLanguageChosen } from './session';
export {
  getAccountStorageKey,
  getDraftKeyPrefix,
  readStoredJson,
  writeStoredJson,
} from './storage';
export type { AppDispatch, AppThunk } from './store';
