import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button, FormTextField } from '@/components';
import { ToastBar } from '@/components/ToastBar';
import { pressButton } from '@/testing/interactions';
import { renderWithStore } from '@/testing/renderComponent';

import { getFieldErrorMessage } from './errors';
import { useFormWrite } from './useFormWrite';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

/** Submits a form, closes it and rejects its write. Returns a function that reopens the form. */
async function rejectAfterClosing() {
  let rejectSend = (_error: unknown) => {};
  const send = jest.fn(() => new Promise((_resolve, reject) => (rejectSend = reject)));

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
  await act(async () => rejectSend({ code: 'invalid_input', fields: { text: 'too_long' } }));
  return () => act(async () => screen.rerender(createApp(true)));
}

describe('a form that is reopened after its write was rejected', () => {
  test('has the submitted values as unsaved changes', async () => {
    const reopenForm = await rejectAfterClosing();

    await reopenForm();

    expect(screen.getByDisplayValue('Thank you.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  test('shows the error at its field instead of in the banner', async () => {
    const reopenForm = await rejectAfterClosing();

    await reopenForm();

    expect(screen.getByHintText(getFieldErrorMessage('too_long'))).toBeOnTheScreen();
    expect(screen.queryByText('Post reply: not completed')).toBeNull();
  });
});

test('the banner says that the values of a rejected write are kept', async () => {
  await rejectAfterClosing();

  expect(screen.getByText(/What you entered is still there/)).toBeOnTheScreen();
});
