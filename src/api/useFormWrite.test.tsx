import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button, FormTextField } from '@/components';
import { ToastBar } from '@/components/ToastBar';
import { pressButton } from '@/testing/interactions';
import { renderWithStore } from '@/testing/renderComponent';

import { getFieldErrorMessage } from './errors';
import { useFormWrite } from './useFormWrite';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

/** Submits a form, and closes it while its write is running. */
async function submitAndClose() {
  let rejectSend = (_error: unknown) => {};
  const send = jest.fn(
    (_values: unknown, _idempotencyKey: string) =>
      new Promise((_resolve, reject) => (rejectSend = reject)),
  );

  function Form() {
    const form = useForm({ defaultValues: { text: '' } });
    const write = useFormWrite(form, { id: 'reply', label: 'Post reply', send });
    return (
      <>
        <FormTextField control={form.control} name="text" label="Reply" />
        <Button label={form.formState.isDirty ? 'Send' : 'Unchanged'} onPress={write.run} />
      </>
    );
  }
  const createApp = (isFormMounted: boolean) => (
    <>
      {isFormMounted && <Form />}
      <ToastBar />
    </>
  );

  renderWithStore(createApp(true));
  fireEvent.changeText(screen.getByLabelText('Reply'), 'Thank you.');
  await pressButton('Send');
  await waitFor(() => expect(send).toHaveBeenCalled());
  screen.rerender(createApp(false));
  return {
    send,
    rejectWrite: () =>
      act(async () => rejectSend({ code: 'invalid_input', fields: { text: 'too_long' } })),
    reopenForm: () => act(async () => screen.rerender(createApp(true))),
  };
}

describe.each([
  { order: 'after', steps: ['rejectWrite', 'reopenForm'] as const },
  { order: 'before', steps: ['reopenForm', 'rejectWrite'] as const },
])('a form that is reopened $order its write is rejected', ({ steps }) => {
  test('has the submitted values as unsaved changes', async () => {
    const context = await submitAndClose();

    for (const step of steps) await context[step]();

    expect(screen.getByDisplayValue('Thank you.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  test('sends the idempotency key of that write', async () => {
    const context = await submitAndClose();
    for (const step of steps) await context[step]();

    await pressButton('Send');

    await waitFor(() => expect(context.send).toHaveBeenCalledTimes(2));
    const [[, firstKey], [, secondKey]] = context.send.mock.calls;
    expect(secondKey).toBe(firstKey);
  });

  test('shows the error at its field instead of in the banner', async () => {
    const context = await submitAndClose();

    for (const step of steps) await context[step]();

    expect(screen.getByHintText(getFieldErrorMessage('too_long'))).toBeOnTheScreen();
    expect(screen.queryByText('Post reply: not completed')).toBeNull();
  });
});

test('a rejected write does not overwrite input in the reopened form', async () => {
  const { reopenForm, rejectWrite } = await submitAndClose();
  await reopenForm();
  fireEvent.changeText(screen.getByLabelText('Reply'), 'See you soon.');

  await rejectWrite();

  expect(screen.getByDisplayValue('See you soon.')).toBeOnTheScreen();
  expect(screen.getByText('Post reply: not completed')).toBeOnTheScreen();
});

test('the banner says that the values of a rejected write are kept', async () => {
  const { rejectWrite } = await submitAndClose();

  await rejectWrite();

  expect(screen.getByText(/What you entered is still there/)).toBeOnTheScreen();
});
