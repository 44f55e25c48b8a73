import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { PRESS_GUARD_MS } from '@/components/usePressGuard';
import { renderComponent } from '@/testing/renderComponent';
import { buildClientRequest } from '@/testing/responses';

import { NoOffersAdvice } from './NoOffersAdvice';

jest.unmock('@/components/usePressGuard');

beforeEach(() => jest.useFakeTimers());

test.each([
  [250, 0],
  [PRESS_GUARD_MS, 1],
])('a press %i ms after the tips appear runs one %i times', (delayMs, expectedCount) => {
  const push = jest.spyOn(router, 'push').mockImplementation().mockClear();
  renderComponent(<NoOffersAdvice request={buildClientRequest()} />);
  act(() => jest.advanceTimersByTime(delayMs));

  fireEvent.press(screen.getByRole('button', { name: /Add a photo/ }));

  expect(push).toHaveBeenCalledTimes(expectedCount);
});
