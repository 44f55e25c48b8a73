import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';
import { buildAppointment, buildReceivedOffer } from '@/testing/responses';

import { BookingTerms } from './BookingTerms';
import { ComparedMessages } from './ComparedMessages';

const message = 'Children €18 each, without washing.';

test('the comparison shows the message of an offer', () => {
  renderComponent(<ComparedMessages offers={[buildReceivedOffer({ message })]} />);

  expect(screen.getByText(`“${message}”`)).toBeVisible();
});

test('the confirmation shows the message of an offer', () => {
  renderComponent(<BookingTerms {...buildAppointment({ message })} address="Filolaou 84" />);

  expect(screen.getByText(`“${message}”`)).toBeVisible();
});
