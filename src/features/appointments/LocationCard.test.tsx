import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';
import { buildAppointment } from '@/testing/responses';

import { LocationCard } from './LocationCard';

const APPOINTMENT = buildAppointment({
  lat: 37.97,
  lng: 23.74,
  professional: { ...buildAppointment().professional, salonName: 'Studio Chalkos' },
});

test.each([
  [true, 1],
  [false, 0],
])('with showsMap=%p there are %i Route buttons', (showsMap, expectedCount) => {
  renderComponent(<LocationCard appointment={APPOINTMENT} showsMap={showsMap} />);

  expect(screen.queryAllByRole('button', { name: 'Route' })).toHaveLength(expectedCount);
});

test.each([
  ['premises', 'Studio Chalkos'],
  ['client', 'At your place'],
] as const)('the place of type %s is named "%s"', (placeType, expectedText) => {
  renderComponent(<LocationCard appointment={{ ...APPOINTMENT, placeType }} showsMap={false} />);

  expect(screen.getByText(expectedText)).toBeVisible();
});
