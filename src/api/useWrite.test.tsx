import { act, render, screen } from '@testing-library/react-native';
import { usePathname } from 'expo-router';
import { Provider } from 'react-redux';

import { Button } from '@/components';
import { WriteBanner } from '@/components/WriteBanner';
import { PathnameTracker } from '@/features/shell/PathnameTracker';
import { sessionEnded } from '@/store';
import { createStore } from '@/store/store';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { pressTwice } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';

import { useWrite } from './useWrite';

jest.mock('expo-router', () => ({ usePathname: jest.fn() }));

const LOST_RESPONSE = { code: 'outcome_unknown', fields: {} };

function renderWrite() {
  const store = createStore({ adapters: createFakeAdapters(), apiUrl: '' });
  const attempts: { key: string; resolve: (value: void) => void; reject: (e: unknown) => void }[] =
    [];
  const onSuccess = jest.fn();
  const send = (_input: void, key: string) =>
    new Promise((resolve, reject) => attempts.push({ key, resolve, reject }));

  function Form() {
    const write = useWrite({ id: 'offer', label: 'Send offer', send, onSuccess });
    return <Button label="Send" onPress={write.run} />;
  }
  function createApp(pathname: string, isFormMounted: boolean) {
    jest.mocked(usePathname).mockReturnValue(pathname);
    return (
      <Provider store={store}>
        {isFormMounted && <Form />}
        <PathnameTracker />
        <WriteBanner />
      </Provider>
    );
  }
  render(createApp('/form', true));

  return {
    store,
    attempts,
    onSuccess,
    openForm: () => screen.rerender(createApp('/form', true)),
    coverForm: () => screen.rerender(createApp('/inbox', true)),
    closeForm: () => screen.rerender(createApp('/', false)),
    resolveSend: () => act(async () => attempts.at(-1)!.resolve()),
    rejectSend: (error: unknown) => act(async () => attempts.at(-1)!.reject(error)),
    getToast: () => store.getState().toast.current?.message,
    countKeys: () => new Set(attempts.map(({ key }) => key)).size,
  };
}

test('a double press sends once', async () => {
  const { attempts } = renderWrite();

  await pressTwice('Send');

  expect(attempts).toHaveLength(1);
});

describe('the idempotency key', () => {
  test('is reused after a lost response', async () => {
    const { attempts, rejectSend, countKeys } = renderWrite();
    await pressButton('Send');
    await rejectSend(LOST_RESPONSE);

    await pressButton('Send');

    expect([attempts.length, countKeys()]).toEqual([2, 1]);
  });

  test('is replaced after a success', async () => {
    const { resolveSend, countKeys } = renderWrite();
    await pressButton('Send');
    await resolveSend();

    await pressButton('Send');

    expect(countKeys()).toBe(2);
  });

  test('is replaced in a reopened form', async () => {
    const { rejectSend, closeForm, openForm, countKeys } = renderWrite();
    await pressButton('Send');
    await rejectSend(LOST_RESPONSE);
    closeForm();
    openForm();

    await pressButton('Send');

    expect(countKeys()).toBe(2);
  });
});

test('onSuccess is deferred until the route is on top again', async () => {
  const { onSuccess, coverForm, openForm, resolveSend } = renderWrite();
  await pressButton('Send');
  coverForm();
  await resolveSend();
  expect(onSuccess).not.toHaveBeenCalled();

  openForm();

  expect(onSuccess).toHaveBeenCalledTimes(1);
});

describe('after its form has closed, a write', () => {
  async function startDetachedWrite() {
    const context = renderWrite();
    await pressButton('Send');
    context.closeForm();
    return context;
  }

  test('shows its progress in the banner', async () => {
    await startDetachedWrite();

    expect(screen.getByRole('progressbar', { name: 'Send offer' })).toBeOnTheScreen();
  });

  test('reports its success in a toast', async () => {
    const { resolveSend, getToast } = await startDetachedWrite();

    await resolveSend();

    expect(getToast()).toBe('Send offer: done.');
  });

  test('does not call onSuccess of a reopened form', async () => {
    const { openForm, resolveSend, onSuccess } = await startDetachedWrite();
    openForm();

    await resolveSend();

    expect(onSuccess).not.toHaveBeenCalled();
  });

  test('reports an error response in the banner', async () => {
    const { rejectSend } = await startDetachedWrite();

    await rejectSend({ code: 'request_closed', fields: {} });

    expect(screen.getByText(/already been booked or cancelled/)).toBeOnTheScreen();
  });

  test('is retried from the banner with the same key', async () => {
    const { attempts, rejectSend, countKeys } = await startDetachedWrite();
    await rejectSend(LOST_RESPONSE);

    await pressButton('Try again');

    expect([attempts.length, countKeys()]).toEqual([2, 1]);
  });

  test('stays unconfirmed when its retry after a lost response fails offline', async () => {
    const { rejectSend } = await startDetachedWrite();
    await rejectSend(LOST_RESPONSE);
    await pressButton('Try again');

    await rejectSend({ code: 'offline', fields: {} });

    expect(screen.getByText('Send offer: not confirmed')).toBeOnTheScreen();
  });

  test('reports nothing once the session has ended', async () => {
    const { store, resolveSend, getToast } = await startDetachedWrite();
    act(() => void store.dispatch(sessionEnded()));

    await resolveSend();

    expect(getToast()).toBeUndefined();
  });
});
