import { waitFor } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';

import { ErrorBoundary } from './ErrorBoundary';
import { Overlay } from './Overlay';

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
