import { screen } from '@testing-library/react-native';

import { setFontScale } from '@/testing/fontScale';
import { renderComponent } from '@/testing/renderComponent';

import { WeekdayHours } from './WeekdayHours';
import { DEFAULT_RANGE } from './weeklyPeriods';

test.each([
  [1, 'Break'],
  [2, 'Add a break'],
])('at a font scale of %d, the button that adds a break reads "%s"', (fontScale, expectedLabel) => {
  setFontScale(fontScale);

  renderComponent(<WeekdayHours name="Monday" ranges={[DEFAULT_RANGE]} onChange={jest.fn()} />);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});
