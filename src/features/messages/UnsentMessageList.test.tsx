import { act, fireEvent, screen } from '@testing-library/react-native';

import { PRESS_GUARD_MS } from '@/components/usePressGuard';
import { useAppSelector } from '@/store';
import { unsentMessageSaved } from '@/store/unsentMessages';
import { renderWithStore } from '@/testing/renderComponent';

import { UnsentMessageList } from './UnsentMessageList';

jest.mock('expo-router', () => ({ usePathname: () => '/' }));
jest.unmock('@/components/usePressGuard');

function StoredMessages() {
  return <UnsentMessageList canRetry messages={useAppSelector((state) => state.unsentMessages)} />;
}

/** Renders messages that have no write, as after a restart. */
function renderMessages(texts: string[]) {
  const { store } = renderWithStore(<StoredMessages />);
  for (const text of texts) {
    const message = { text, idempotencyKey: text, conversationId: 'conversation' };
    act(() => void store.dispatch(unsentMessageSaved(message)));
  }
  act(() => jest.advanceTimersByTime(PRESS_GUARD_MS));
}

function pressLastRemoveButton() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1)!);
}

beforeEach(() => jest.useFakeTimers());

test('a double tap on Remove removes one message', () => {
  renderMessages(['First', 'Second']);

  pressLastRemoveButton();
  pressLastRemoveButton();

  expect(screen.queryByText('Second')).toBeNull();
  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('a message is unconfirmed after a restart', () => {
  renderMessages(['First']);

  expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
});
