import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAppSelector, useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/store';
import { selectWrite, writeRemoved, type Write } from '@/store/writes';

/**
 * Passes the values, error and idempotency key of an earlier form's write `id` to `restore`, and
 * removes that write: on mount if it has failed, or else when it fails. If `getValues` has changed
 * since the mount, the write stays in the write banner, so that it overwrites no input.
 */
export function useFailedWriteValues<Values>(
  id: string | undefined,
  getValues: () => Values,
  restore: (values: Values, error: unknown, idempotencyKey: string | undefined) => void,
): void {
  const store = useAppStore();
  const getWrite = (state: RootState): Write | undefined =>
    id ? selectWrite(state, id) : undefined;
  const [writeAtMount] = useState(() => getWrite(store.getState()));
  const jsonAtMount = useRef<string>(undefined);
  const hasFailed = useAppSelector((state) => {
    const write = getWrite(state);
    return write?.status === 'failed' && write.send === writeAtMount?.send;
  });

  const restoreValues = useEffectEvent(() => {
    const json = JSON.stringify(getValues());
    jsonAtMount.current ??= json;
    const write = getWrite(store.getState());
    if (!hasFailed || !write?.getFormValues || json !== jsonAtMount.current) return;
    store.dispatch(writeRemoved(write.id));
    restore(write.getFormValues() as Values, write.error, write.getIdempotencyKey?.());
  });
  useEffect(() => restoreValues(), [hasFailed]);
}
