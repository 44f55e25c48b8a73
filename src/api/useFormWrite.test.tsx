import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Provider } from 'react-redux';

import { Button, FormTextField } from '@/components';
import { WriteBanner } from '@/components/WriteBanner';
import { pathnameChanged } from '@/store/route';
import { createStore } from '@/store/store';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { pressButton } from '@/testing/interactions';

import { getFieldErrorMessage } from './errors';
import { useFormWrite } from './useWrite';

jest.mock('expo-router', () => ({ usePathname: () => '/form' }));

/** Submits a form, closes it and rejects its write. Returns a function that reopens the form. */
async function rejectAfterClosing() {
  const store = createStore({ adapters: createFakeAdapters(), apiUrl: '' });
  store.dispatch(pathnameChanged('/form'));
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
    <Provider store={store}>
      {isFormMounted && <Form />}
      <WriteBanner />
    </Provider>
  );

  render(createApp(true));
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
