import { act, fireEvent, screen } from '@testing-library/react-native';

import type { BlockedPerson } from '@/api';
import { PRESS_GUARD_MS } from '@/components/usePressGuard';
import { renderWithStore } from '@/testing/renderComponent';

import { BlockedPersonCard } from './BlockedPersonCard';

const mockUnblock = jest.fn();

jest.unmock('@/components/usePressGuard');
jest.mock('@/features/moderation/useUnblock', () => ({ useUnblock: () => ({ run: mockUnblock }) }));
jest.useFakeTimers();

const PERSON = { id: 'block', displayName: 'Sofia Nikolaou' } as BlockedPerson;

test.each([
  { index: 1, expectedCallCount: 1 },
  { index: 0, expectedCallCount: 0 },
])(
  'a card whose index goes from 1 to $index unblocks $expectedCallCount times on an immediate press',
  ({ index, expectedCallCount }) => {
    mockUnblock.mockClear();
    renderWithStore(<BlockedPersonCard person={PERSON} index={1} />);
    act(() => jest.advanceTimersByTime(PRESS_GUARD_MS));
    screen.rerender(<BlockedPersonCard person={PERSON} index={index} />);

    fireEvent.press(screen.getByRole('button'));

    expect(mockUnblock).toHaveBeenCalledTimes(expectedCallCount);
  },
);
