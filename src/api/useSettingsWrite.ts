import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAppDispatch, useAppStore } from '@/store/hooks';
import { selectPathname } from '@/store/route';
import { failedWritesRemoved, startWrite, writeDetached } from '@/store/writes';

type SettingsWriteOptions<Values> = {
  label: string;
  queueName: string;
  savedValues: Values;
  /** Must update the source of `savedValues` before it resolves. */
  send: (changes: Partial<Values>) => Promise<unknown>;
};

/**
 * For controls that save on each change. The returned values include unsaved changes, which are
 * sent one at a time and in order. A failed change is reverted and appears in the write banner.
 */
export function useSettingsWrite<Values extends object>({
  label,
  queueName,
  savedValues,
  send,
}: SettingsWriteOptions<Values>): [
  values: Values,
  saveChanges: (changes: Partial<Values>) => Promise<void>,
] {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [unsavedChanges, setUnsavedChanges] = useState<Partial<Values>[]>([]);

  async function saveChanges(changes: Partial<Values>): Promise<void> {
    const pathname = selectPathname(store.getState());
    const request = { id: randomUUID(), label, pathname, queueName, send: () => send(changes) };
    // A later retry of a failed change would overwrite this one.
    dispatch(failedWritesRemoved(queueName));
    setUnsavedChanges((current) => [...current, changes]);
    await dispatch(startWrite(request));
    setUnsavedChanges((current) => current.filter((other) => other !== changes));
    dispatch(writeDetached(request.send));
  }

  return [Object.assign({}, savedValues, ...unsavedChanges), saveChanges];
}
