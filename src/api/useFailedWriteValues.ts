import { useEffect, useEffectEvent } from 'react';

import { useAppStore } from '@/store/hooks';
import { selectWrite, writeRemoved } from '@/store/writes';

/** On mount, removes the failed write `id` and passes its `getFormValues` and error to `restore`. */
export function useFailedWriteValues<Values>(
  id: string | undefined,
  restore: (values: Values, error: unknown) => void,
): void {
  const store = useAppStore();
  const restoreValues = useEffectEvent(() => {
    const write = id ? selectWrite(store.getState(), id) : undefined;
    if (write?.status !== 'failed' || !write.getFormValues) return;
    store.dispatch(writeRemoved(write.id));
    restore(write.getFormValues() as Values, write.error);
  });
  useEffect(() => restoreValues(), []);
}
