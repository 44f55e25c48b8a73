import { fireEvent, screen } from '@testing-library/react-native';

import { freezeClock, renderComponent } from '@/testing/renderComponent';
import { BEFORE_START, buildAppointment } from '@/testing/responses';

import { CancelledAheadSection } from './CancelledAheadSection';

const CANCELLED_APPOINTMENTS = [buildAppointment({ status: 'cancelled' })];

freezeClock(BEFORE_START);

test('the collapsed cancellations show only their count', () => {
  renderComponent(
    <CancelledAheadSection appointments={CANCELLED_APPOINTMENTS} startsExpanded={false} />,
  );

  expect(screen.getByRole('button')).toHaveTextContent(/1 cancellation for a later date/);
});

test('the expanded cancellations show their dates', () => {
  renderComponent(
    <CancelledAheadSection appointments={CANCELLED_APPOINTMENTS} startsExpanded={false} />,
  );

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText('Sat 16 Jan')).toBeVisible();
});
