import { act, screen, waitFor } from '@testing-library/react-native';

import { overlayClosed, overlayOpened } from '@/store/overlays';
import { renderComponent, renderWithStore } from '@/testing/renderComponent';

import { ErrorBoundary } from './ErrorBoundary';
import { Layer, Overlay } from './Overlay';

jest.unmock('@/components/usePressGuard');

function FailingContent(): never {
  throw new RangeError('Invalid time value');
}

test('an error in an overlay reaches the error boundary of the screen that opened it', async () => {
  // React logs each error that reaches a boundary.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();

  renderComponent(
    <ErrorBoundary onError={onError}>
      <Overlay>
        <FailingContent />
      </Overlay>
    </ErrorBoundary>,
  );

  await waitFor(() => expect(onError).toHaveBeenCalledWith(expect.any(RangeError)));
  consoleSpy.mockRestore();
});

describe('the layer of the routes', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('has no press guard at start-up', () => {
    renderWithStore(<Layer>{null}</Layer>);

    expect(screen.queryByTestId('closing-guard')).toBeNull();
  });

  test.each([
    [250, 1],
    [300, 0],
  ])('%i ms after an overlay closes has %i press guards', (elapsedMs, expectedCount) => {
    const { store } = renderWithStore(<Layer>{null}</Layer>);
    act(() => void store.dispatch(overlayOpened('dialog')));
    act(() => void store.dispatch(overlayClosed('dialog')));

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.queryAllByTestId('closing-guard')).toHaveLength(expectedCount);
  });
});
