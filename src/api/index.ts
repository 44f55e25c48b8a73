export * from './actions';
export { api } from './api';
export * from './errors';
export type * from './generated';
export { LIMITS } from './generatedLimits';
export { MAX_PAGE_SIZE } from './pagedEndpoints';
export { TAGS } from './tags';
export { useSettingsWrite } from './useSettingsWrite';
export {
  useFailedWriteValues,
  useFormWrite,
  useWrite,
  type WriteHandle,
  type WriteOptions,
} from './useWrite';
export { useFileAccess } from './useFileAccess';
export { LIVE_LIST_OPTIONS, usePagedItems, useRemainingPages } from './usePagedItems';
