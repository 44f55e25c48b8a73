export * from './actions';
export { api } from './api';
export { TAGS, type Tag } from './baseApi';
export * from './errors';
export type * from './generated';
export { LIMITS } from './generatedLimits';
export { useFormWrite, useWrite, type WriteHandle } from './useWrite';
export { useFileAccess } from './useFileAccess';
export { usePagedItems, useRemainingPages } from './usePagedItems';
