import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';

import { toastShown } from '@/store/toast';
import { renderWithStore } from '@/testing/renderComponent';

import { Dialog } from './Dialog';
import { Screen, ScreenFooter } from './Screen';
import { ToastHost } from './ToastHost';

const mockUseIsFocused = jest.fn();
jest.mock('expo-router', () => ({
  usePathname: () => '/',
  useIsFocused: () => mockUseIsFocused(),
}));

function mockKeyboardVisibility(isVisible: boolean) {
  const state = { ...KeyboardController.state(), isVisible };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(state));
}

beforeEach(() => {
  mockUseIsFocused.mockReturnValue(true);
  mockKeyboardVisibility(false);
});

function renderWithToast(element: ReactElement, message = 'Saved') {
  const { store } = renderWithStore(
    <>
      {element}
      <ToastHost />
    </>,
  );
  act(() => void store.dispatch(toastShown({ message, tone: 'success' })));
}

test('a toast appears in the bar of the focused screen', () => {
  renderWithToast(<Screen>{null}</Screen>);

  expect(screen.getByTestId('toast-bar')).toHaveTextContent(/Saved/);
});

test('a screen without focus shows no toast', () => {
  mockUseIsFocused.mockReturnValue(false);

  renderWithToast(<Screen>{null}</Screen>);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast is announced once', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  renderWithToast(<Screen>{null}</Screen>);

  expect(announce.mock.calls).toEqual([['Saved']]);
});

test('a screen with a footer shows its only toast inside the footer', () => {
  renderWithToast(
    <Screen>
      <ScreenFooter>{null}</ScreenFooter>
    </Screen>,
  );

  const footer = within(screen.UNSAFE_getByType(ScreenFooter));
  expect(footer.getByText('Saved')).toBe(screen.getByText('Saved'));
});

test('while the keyboard is open, the only toast is at the top of the window', () => {
  mockKeyboardVisibility(true);

  renderWithToast(<Screen>{null}</Screen>);

  const overlayToast = within(screen.getByTestId('overlay-toast'));
  expect(overlayToast.getByText('Saved')).toBe(screen.getByText('Saved'));
});

describe('after 5 seconds', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    [20, 0],
    [120, 1],
  ])('a message of %i characters leaves %i toasts', (length, expectedCount) => {
    renderWithToast(<Screen>{null}</Screen>, 'a'.repeat(length));

    act(() => jest.advanceTimersByTime(5000));

    expect(screen.queryAllByTestId('toast-bar')).toHaveLength(expectedCount);
  });
});

describe('while a dialog is open', () => {
  beforeEach(() => {
    renderWithToast(
      <Screen>
        <Dialog title="Delete?" onDismiss={jest.fn()}>
          {null}
        </Dialog>
      </Screen>,
    );
  });

  test('the toast leaves the screen for the top of the window', () => {
    const overlayToast = within(screen.getByTestId('overlay-toast'));

    expect(overlayToast.getByText('Saved')).toBe(screen.getByText('Saved'));
  });

  test('the dialog leaves the height of the toast free', () => {
    const layout = { height: 100 };

    fireEvent(screen.getByTestId('overlay-toast'), 'layout', { nativeEvent: { layout } });

    const { maxHeight } = screen.UNSAFE_getByType(Modal).props.contentContainerStyle;
    expect(maxHeight).toBe(Dimensions.get('window').height - 2 * layout.height);
  });
});
