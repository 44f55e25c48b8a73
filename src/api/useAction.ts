import { useRef, useState } from 'react';

import { useErrorToast } from './useErrorToast';

/**
 * Wraps an action that changes nothing on the server, such as sharing: one call runs at a time, and
 * a failure shows a toast.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [runAction: (...args: Args) => Promise<void>, isRunning: boolean] {
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // `isRunning` is from the last render, which a second press can precede.
  const isLocked = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
