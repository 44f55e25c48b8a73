export * from './actions';
export { api } from './api';
export * from './errors';
export type * from './generated';
export { LIMITS } from './generatedLimits';
export { TAGS, type Tag } from './tags';
export { useFileAccess } from './useFileAccess';
export { usePagedItems, useRemainingPages } from './usePagedItems';
export { useFormWrite, useWrite, type WriteHandle } from './useWrite';
