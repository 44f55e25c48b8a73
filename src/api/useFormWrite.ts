import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { submitFailed } from '@/store/failedSubmits';
import { useAppDispatch } from '@/store/hooks';

import { getFieldErrorMessage, isApiError } from './errors';
import { useErrorToast } from './useErrorToast';
import { useFailedWriteValues } from './useFailedWriteValues';
import { useWrite, type WriteHandle, type WriteOptions } from './useWrite';

type FormWriteOptions<Values extends FieldValues, Output, Result> = WriteOptions<Output, Result> & {
  /** Maps a server field to a form field of another name. */
  fieldAliases?: Record<string, FieldPath<Values>>;
  /** Called when `run` finds the form invalid. */
  onInvalid?: () => void;
};

/**
 * `useWrite` for a form: `run` validates it, and the server's field errors appear at its fields.
 * If the write fails after the form has closed, the next form with its `id` opens with its values.
 */
export function useFormWrite<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  { fieldAliases = {}, onError, onInvalid, ...options }: FormWriteOptions<Values, Output, Result>,
): WriteHandle<void> {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();

  function showApiError(error: unknown): void {
    const fieldErrors = Object.entries(isApiError(error) ? error.fields : {})
      .map(([name, code]) => ({ name: fieldAliases[name] ?? (name as FieldPath<Values>), code }))
      .filter(({ name }) => name in form.getValues());
    for (const { name, code } of fieldErrors) {
      form.setError(name, { type: code, message: getFieldErrorMessage(code) });
    }
    if (fieldErrors.length === 0) showErrorToast(error);
    else dispatch(submitFailed());
    onError?.(error);
  }

  const write = useWrite({ ...options, getFormValues: form.getValues, onError: showApiError });

  useFailedWriteValues<Values>(options.id, form.getValues, (values, error, idempotencyKey) => {
    write.setIdempotencyKey(idempotencyKey);
    form.reset(values, { keepDefaultValues: true });
    showApiError(error);
  });

  function showValidationErrors(): void {
    onInvalid?.();
    dispatch(submitFailed());
  }

  async function submitForm(): Promise<void> {
    // handleSubmit resets the form's errors when its callback ends, so the write is not awaited there.
    let completion: Promise<void> | undefined;
    await form.handleSubmit((values) => {
      Keyboard.dismiss();
      completion = write.run(values);
    }, showValidationErrors)();
    await completion;
  }

  return { ...write, run: submitForm };
}
