import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { PRESS_GUARD_MS } from './usePressGuard';

jest.unmock('@/components/usePressGuard');

const onPress = jest.fn();

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());

test.each(['primary', 'danger'] as const)('a %s button ignores a press after 250 ms', (variant) => {
  render(<Button variant={variant} label="Book" onPress={onPress} />);
  advanceTime(250);

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).not.toHaveBeenCalled();
});

test('a primary button accepts a press after the guard interval', () => {
  render(<Button label="Book" onPress={onPress} />);
  advanceTime(PRESS_GUARD_MS);

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a new label restarts the guard', () => {
  render(<Button label="Book for €40" onPress={onPress} />);
  advanceTime(PRESS_GUARD_MS);
  screen.rerender(<Button label="Book for €90" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).not.toHaveBeenCalled();
});

test('a secondary button has no guard', () => {
  render(<Button variant="secondary" label="Back" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
