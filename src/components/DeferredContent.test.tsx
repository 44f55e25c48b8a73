import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';

import { DeferredContent } from './DeferredContent';
import { Text } from './Text';

jest.unmock('./useIsFirstFrame');

function renderContent({ isLoading = false } = {}) {
  renderComponent(
    <DeferredContent skeleton={<Text>Skeleton</Text>} isLoading={isLoading}>
      <Text>Content</Text>
    </DeferredContent>,
  );
}

function advanceFrame() {
  act(() => jest.advanceTimersByTime(100));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first frame shows the skeleton', () => {
  renderContent();

  expect(screen.root).toHaveTextContent('Skeleton');
});

test('the second frame shows the content', () => {
  renderContent();

  advanceFrame();

  expect(screen.root).toHaveTextContent('Content');
});

test('the skeleton stays while the content is loading', () => {
  renderContent({ isLoading: true });

  advanceFrame();

  expect(screen.root).toHaveTextContent('Skeleton');
});
