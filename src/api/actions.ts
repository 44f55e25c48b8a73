/** Error toasts, and actions that change nothing on the server. Writes use `useWrite`. */
import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useIsOnline, useToast } from '@/store/hooks';

import { getErrorCode, getErrorMessage, getFieldErrorMessage, isApiError } from './errors';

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

/**
 * Returns the form's submit handler. A refusal appears beside the field that it names, or else as
 * a toast. `fieldAliases` maps a server field to a form field of another name.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldAliases: Record<string, FieldPath<Values>> = {},
): () => Promise<void> {
  const showError = useErrorToast();

  function showRefusal(error: unknown): void {
    const fieldErrors = Object.entries(isApiError(error) ? error.fields : {})
      .map(([name, code]) => ({ name: fieldAliases[name] ?? (name as FieldPath<Values>), code }))
      .filter(({ name }) => name in form.getValues());
    if (fieldErrors.length === 0) showError(error);
    for (const { name, code } of fieldErrors) {
      form.setError(name, { type: code, message: getFieldErrorMessage(code) });
    }
  }

  return () =>
    form.handleSubmit(async (values) => {
      Keyboard.dismiss();
      await sendValues(values).catch(showRefusal);
    })();
}
