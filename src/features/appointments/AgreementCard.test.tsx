import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';
import { buildAppointment } from '@/testing/responses';

import { AgreementCard } from './AgreementCard';

test('it shows the message of the accepted offer', () => {
  renderComponent(
    <AgreementCard appointment={buildAppointment({ message: 'Without washing.' })} />,
  );

  expect(screen.getByText('“Without washing.”')).toBeVisible();
});

test('it labels a message that a moderator has hidden', () => {
  renderComponent(<AgreementCard appointment={buildAppointment({ isMessageHidden: true })} />);

  expect(screen.getByText(/^A moderator hid/)).toBeVisible();
});
