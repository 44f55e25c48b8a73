import { useEffect, useState } from 'react';

import type { RequestDraft } from './draft';
import { readDraft } from './draftStorage';

/** The draft is undefined while it is being read, and null when there is no readable one. */
export function useStoredDraft(
  draftKey: string,
): [draft: RequestDraft | null | undefined, setDraft: (draft: RequestDraft) => void] {
  const [draft, setDraft] = useState<RequestDraft | null>();
  useEffect(() => {
    readDraft(draftKey).then(setDraft, () => setDraft(null));
  }, [draftKey]);
  return [draft, setDraft];
}
