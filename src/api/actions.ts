/** Error toasts, and actions that change nothing on the server. Writes use `useWrite`. */
import { useRef, useState } from 'react';

import { useIsOnline, useToast } from '@/store/hooks';

import { getErrorCode, getErrorMessage, isApiError } from './errors';

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => {
    if (!isApiError(error)) console.error(error);
    showToast(getErrorMessage(error), getErrorCode(error) === 'offline' ? 'offline' : 'error');
  };
}

/** Returns a function that calls `action` when online, and shows `message` when offline. */
export function useOnlineGuard(): (message: string, action: () => void) => void {
  const isOnline = useIsOnline();
  const showToast = useToast();
  return (message, action) => (isOnline ? action() : showToast(message, 'offline'));
}

/** Wraps a device action, such as sharing: one call runs at a time, and a failure shows a toast. */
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
