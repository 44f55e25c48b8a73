import { hasContactDetails } from './contactDetails';

test.each([
  'Call 6912345678',
  '+30 691 234 5678',
  '06-12 34 56 78',
  '+31 (0)6 12345678',
  '691.234.5678',
  '\u202a+30\u00a0691\u00a0234\u20115678\u202c',
  'eleni@example.com',
  'Eleni @ example.gr',
  'eleni (at) example.com',
  'ελένη@παράδειγμα.ελ',
])('finds contact details in %p', (text) => {
  expect(hasContactDetails(text)).toBe(true);
});

test.each([
  'Yes, about 4 months ago',
  '16/01/2027 10:30-12:00',
  '16-01-2027 10.30',
  '2027-01-16 10:30',
  '€48 or €62?',
  'See you @ 10.30',
  'Wella 6/34 and 7/43',
])('finds none in %p', (text) => {
  expect(hasContactDetails(text)).toBe(false);
});
