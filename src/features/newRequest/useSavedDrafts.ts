import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAccount, useAppDispatch, useAppSelector, useIsOnline } from '@/store';
import { selectWrites } from '@/store/writes';

import { listDrafts, type DraftEntry } from './draftStorage';
import { getPostWriteId, resolveSubmission } from './submission';

export type SavedDraft = DraftEntry & { status: 'draft' | 'posting' | 'unknown' };

/** Lists the account's stored drafts, and deletes those that the server reports as posted. */
export function useSavedDrafts(): SavedDraft[] {
  const dispatch = useAppDispatch();
  const accountId = useAccount().id;
  const isOnline = useIsOnline();
  const writes = useAppSelector(selectWrites);
  const [savedDrafts, setSavedDrafts] = useState<SavedDraft[]>([]);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;

      function getStatus({ draft }: DraftEntry): SavedDraft['status'] {
        if (!draft.submission) return 'draft';
        const write = writes.find(({ id }) => id === getPostWriteId(draft));
        return write?.status === 'running' ? 'posting' : 'unknown';
      }

      async function loadDrafts(): Promise<SavedDraft[]> {
        const entries = await listDrafts(accountId);
        const drafts = entries.map((entry) => ({ ...entry, status: getStatus(entry) }));
        if (isCurrent) setSavedDrafts(drafts);
        return drafts;
      }

      async function refreshDrafts(): Promise<void> {
        const unknownDrafts = (await loadDrafts()).filter(({ status }) => status === 'unknown');
        if (!isOnline || unknownDrafts.length === 0) return;
        // After a failed lookup the status stays `unknown`, and the next focus repeats it.
        await Promise.allSettled(
          unknownDrafts.map(({ key, draft }) => dispatch(resolveSubmission(key, draft))),
        );
        await loadDrafts();
      }

      void refreshDrafts();
      return () => {
        isCurrent = false;
      };
    }, [accountId, dispatch, isOnline, writes]),
  );

  return savedDrafts;
}
