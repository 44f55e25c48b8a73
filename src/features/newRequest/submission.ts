/** Finds out whether a submitted draft became a request. */
import { api, MAX_PAGE_SIZE, type ClientRequest, type RequestInput } from '@/api';
import type { AppThunk } from '@/store';
import { writeRemoved } from '@/store/writes';

import type { RequestDraft } from './draft';
import { deleteDraft, readDraft, saveDraft } from './draftStorage';

export function getPostWriteId(draft: RequestDraft): string {
  return `request:${draft.id}`;
}

function matchesInput(request: ClientRequest, input: RequestInput): boolean {
  const fields = ['serviceType', 'date', 'timeFrom', 'timeTo', 'lat', 'lng'] as const;
  return request.status !== 'cancelled' && fields.every((name) => request[name] === input[name]);
}

/** Resolves to undefined if the server has no request for `draft`, and rejects without a response. */
export function findPostedRequest(
  draft: RequestDraft,
): AppThunk<Promise<ClientRequest | undefined>> {
  return async (dispatch) => {
    const input = draft.submission?.inputWithoutDraftId;
    const { items } = await dispatch(
      api.endpoints.listRequests.initiate(
        input ? { limit: MAX_PAGE_SIZE } : { draftId: draft.id },
        { forceRefetch: true, subscribe: false },
      ),
    ).unwrap();
    return items.find((request) => !input || matchesInput(request, input));
  };
}

type SubmissionOutcome = { request: ClientRequest } | { draft: RequestDraft };

/** Deletes the stored draft if it was posted, and otherwise makes it editable again. */
export function resolveSubmission(
  draftKey: string,
  submittedDraft: RequestDraft,
): AppThunk<Promise<SubmissionOutcome>> {
  return async (dispatch) => {
    const request = await dispatch(findPostedRequest(submittedDraft));
    if (request) {
      await dispatch(deleteDraft(draftKey, submittedDraft));
      dispatch(writeRemoved(getPostWriteId(submittedDraft)));
      return { request };
    }
    // The stored copy has the uploads that finished after `submittedDraft` was read.
    const draft = { ...((await readDraft(draftKey)) ?? submittedDraft), submission: null };
    await dispatch(saveDraft(draftKey, draft));
    return { draft };
  };
}
