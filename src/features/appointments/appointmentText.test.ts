import { formatAddress } from './appointmentText';

test.each([
  ['Filolaou 84', 'Filolaou 84, Pangrati'],
  ['Filolaou 84, Athens', 'Filolaou 84, Athens'],
  ['Pangrati', 'Pangrati'],
  [null, 'Pangrati, Athens'],
])('the address %j is shown as "%s"', (addressText, expectedText) => {
  expect(formatAddress({ addressText, locality: 'Pangrati, Athens' })).toBe(expectedText);
});
