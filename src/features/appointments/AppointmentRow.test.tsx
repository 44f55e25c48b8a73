import { screen } from '@testing-library/react-native';

import { freezeClock, renderComponent } from '@/testing/renderComponent';
import { BEFORE_START, buildAppointment } from '@/testing/responses';

import { AppointmentRow } from './AppointmentRow';

freezeClock(BEFORE_START);

test('a row shows the times in the time zone of the appointment', () => {
  renderComponent(<AppointmentRow appointment={buildAppointment()} />, 'professional');

  expect(screen.getByRole('button', { name: /Cut · Eleni P\./ })).toHaveTextContent(
    /^10:0011:00.*Filolaou 84.*Athens time€40$/,
  );
});
