import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderComponent } from '@/testing/renderComponent';

import { Screen } from './Screen';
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
