import { fireEvent, screen } from '@testing-library/react-native';

import { freezeClock, renderComponent } from '@/testing/renderComponent';
import { BEFORE_START, buildAppointment } from '@/testing/responses';

import { AppointmentRow } from './AppointmentRow';
import { CancelledAheadSection } from './CancelledAheadSection';

const CANCELLED_APPOINTMENTS = [buildAppointment({ status: 'cancelled' })];

freezeClock(BEFORE_START);

test('a row shows the times in the time zone of the appointment', () => {
  renderComponent(<AppointmentRow appointment={buildAppointment()} />, 'professional');

  expect(screen.getByRole('button', { name: /Cut · Eleni P\./ })).toHaveTextContent(
    /^10:0011:00.*Filolaou 84.*Athens time€40$/,
  );
});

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
