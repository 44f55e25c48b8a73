import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderComponent } from '@/testing/renderComponent';
import { buildAppointment } from '@/testing/responses';

import { ContactCard } from './ContactCard';

const CLIENT = { ...buildAppointment().client, phone: '+306912345678', email: 'eleni@example.com' };

test.each([
  ['Call +306912345678', 'tel:+306912345678'],
  ['Email eleni@example.com', 'mailto:eleni@example.com'],
])('"%s" opens %s', (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderComponent(<ContactCard client={CLIENT} />, 'professional');

  fireEvent.press(screen.getByRole('link', { name }));

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});
