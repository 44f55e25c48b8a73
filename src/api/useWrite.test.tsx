import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components';
import { ToastBar } from '@/components/ToastBar';
import { sessionEnded } from '@/store';
import { pathnameChanged } from '@/store/route';
import { pressTwice } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderWithStore } from '@/testing/renderComponent';

import { useWrite } from './useWrite';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const LOST_RESPONSE = { code: 'outcome_unknown', fields: {} };

function renderWrite() {
  const attempts: { key: string; resolve: (value: void) => void; reject: (e: unknown) => void }[] =
    [];
  const onSuccess = jest.fn();
  const send = (_input: void, key: string) =>
    new Promise((resolve, reject) => attempts.push({ key, resolve, reject }));
  const onRender = jest.fn();

  function Form() {
    onRender();
    const write = useWrite({ id: 'offer', label: 'Send offer', send, onSuccess });
    return <Button label="Send" onPress={write.run} />;
  }
  const createApp = (isFormMounted: boolean) => (
    <>
      {isFormMounted && <Form />}
      <ToastBar />
    </>
  );
  const { store } = renderWithStore(createApp(true));
  const navigate = (pathname: string) => act(() => void store.dispatch(pathnameChanged(pathname)));
  navigate('/form');

  return {
    store,
    attempts,
    onSuccess,
    onRender,
    openForm() {
      navigate('/form');
      screen.rerender(createApp(true));
    },
    coverForm: () => navigate('/inbox'),
    closeForm() {
      navigate('/');
      screen.rerender(createApp(false));
    },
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

test('navigation does not render a component whose write has not started', () => {
  const { coverForm, onRender } = renderWrite();
  onRender.mockClear();

  coverForm();

  expect(onRender).not.toHaveBeenCalled();
});

test('a success without a toast is announced to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { resolveSend, getToast } = renderWrite();
  await pressButton('Send');

  await resolveSend();

  expect(getToast()).toBeUndefined();
  expect(announce).toHaveBeenLastCalledWith('Send offer: done.');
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
