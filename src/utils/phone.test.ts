import { formatPhone } from './phone';

test.each([
  ['+306912345678', '+30 691 234 5678'],
  ['+31612345678', '+31 6 1234 5678'],
  ['+4915112345678', '+4915112345678'],
])('%s is shown as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
