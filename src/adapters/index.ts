export { AdaptersContext, ApiUrlContext, useAdapters, useApiUrl } from './context';
export type * from './types';
