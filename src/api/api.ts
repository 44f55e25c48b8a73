/** The generated client, with the options and cache tags that the generator cannot know. */
import { listRuleNames, listTags } from './cacheRules';
import { historyApi } from './messageHistory';

// A 10 MB document needs this long at 1 Mbit/s.
const UPLOAD_TIMEOUT_MS = 90_000;

export const api = historyApi.enhanceEndpoints({
  endpoints: {
    // These forms take their initial values from the first response, which must not be stale.
    getBusyPeriod: { keepUnusedDataFor: 0 },
    getOfferOptions: { keepUnusedDataFor: 0 },
    getOverlaps: { keepUnusedDataFor: 0 },
    // Each page is copied into `getMessageHistory`.
    listMessages: { keepUnusedDataFor: 0 },
    // Each response is copied into `listNearbyRequestPages`.
    listNearbyRequests: { keepUnusedDataFor: 0 },
    // The generated endpoint would send its multipart body as JSON.
    createUpload: {
      query: ({ bodyCreateUpload: { file, purpose } }) => {
        const body = new FormData();
        body.append('purpose', purpose);
        body.append('file', file);
        return { url: '/v1/uploads', method: 'POST', body, timeout: UPLOAD_TIMEOUT_MS };
      },
    },
  },
});

for (const name of listRuleNames('queries')) {
  const providesTags = (data: unknown, _error: unknown, arg: unknown) =>
    listTags('queries', name, arg, data);
  api.enhanceEndpoints({ endpoints: { [name]: { providesTags } } });
}
