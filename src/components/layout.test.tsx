import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { dropRequests } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { renderComponent } from '@/testing/renderComponent';

import { Screen, ScreenFooter } from './Screen';
import { Text } from './Text';

test.each([
  [390, 0],
  [1000, 220],
])('a window of width %i has margins of %i', (width, expectedMargin) => {
  const window = Dimensions.get('window');
  const spy = jest.spyOn(Dimensions, 'get').mockReturnValue({ ...window, width });

  renderComponent(
    <Screen>
      <Text>Content</Text>
    </Screen>,
  );

  expect(JSON.stringify(screen.toJSON())).toContain(`"marginHorizontal":${expectedMargin}`);
  spy.mockRestore();
});

describe('a toast', () => {
  async function openDeletion() {
    await renderApp({ path: '/account/delete', actor: await testApi.createClient() });
    dropRequests('DELETE /v1/me');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    await screen.findByText(/We can’t reach Koupé/);
  }

  test('moves to the top while a dialog is open', async () => {
    await openDeletion();

    expect(screen.getByTestId('toasts')).toHaveStyle({ top: 16 });
  });

  test('stays above a footer of any height', async () => {
    await openDeletion();
    await pressButton('Keep my account');

    const footer = screen.UNSAFE_getByType(ScreenFooter).find(({ props }) => props.onLayout);
    fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 140 } } });

    await waitFor(() => expect(screen.getByTestId('toasts')).toHaveStyle({ bottom: 156 }));
  });
});
