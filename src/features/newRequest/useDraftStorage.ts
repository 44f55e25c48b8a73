import { useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '@/store';

import { deleteDraft, saveDraft } from './draftStorage';
import type { RequestForm } from './validation';

export type DraftStatus = 'unchanged' | 'saved' | 'failed';

export type DraftStorage = {
  status: DraftStatus;
  saveDraft: () => Promise<void>;
  /** Deletes the stored draft with its photo files, and stops saving. */
  deleteDraft: () => Promise<void>;
};

/** Stores the form's values on every change. A debounce would lose input if the app were killed. */
export function useDraftStorage(
  form: RequestForm,
  draftKey: string,
  isRestored: boolean,
): DraftStorage {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<DraftStatus>(isRestored ? 'saved' : 'unchanged');
  const isDeleted = useRef(false);

  useEffect(() => {
    // The form also reports its values when a field mounts.
    let lastJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (json === lastJson || isDeleted.current) return;
        lastJson = json;
        dispatch(saveDraft(draftKey, values)).then(
          () => setStatus('saved'),
          () => setStatus('failed'),
        );
      },
    });
  }, [dispatch, draftKey, form]);

  return {
    status,
    saveDraft: () => dispatch(saveDraft(draftKey, form.getValues())),
    deleteDraft: () => {
      isDeleted.current = true;
      return dispatch(deleteDraft(draftKey, form.getValues()));
    },
  };
}
