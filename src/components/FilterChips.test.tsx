import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderComponent } from '@/testing/renderComponent';

import { FilterChips } from './FilterChips';

jest.mock('./useColumn', () => ({ useColumn: () => ({ width: 360, inset: 0 }) }));

test.each([
  [100, 0],
  [300, 72],
])('a selected chip of width 100 at x = %i scrolls the row to %i', (x, expectedOffset) => {
  const options = [{ value: 'disputes', label: 'Disputes' }];
  renderComponent(
    <FilterChips
      accessibilityLabel="Queue"
      options={options}
      value="disputes"
      onChange={jest.fn()}
    />,
  );

  fireEvent(screen.getByRole('radio'), 'layout', { nativeEvent: { layout: { x, width: 100 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: expectedOffset });
});
