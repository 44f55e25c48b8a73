import { getEmailUrl, getMapsUrl } from './externalLinks';

const LOCATION = {
  addressText: 'Filolaou 84',
  locality: 'Pangrati, Athens',
  lat: 37.9,
  lng: 23.7,
  isPinExact: true,
};

const APPROXIMATE_LOCATION = {
  lat: 53.3,
  lng: 6.6,
  isPinExact: false,
  addressText: 'Kam & Co 24, Middelstum',
  locality: 'Middelstum',
};

test.each([
  ['ios', 'https://maps.apple.com/?q=Kam%20%26%20Co%2024%2C%20Middelstum&sll=53.3,6.6'],
  ['android', 'geo:53.3,6.6?q=Kam%20%26%20Co%2024%2C%20Middelstum'],
])('the maps URL on %s searches the address of an approximate pin', (platform, expectedUrl) => {
  expect(getMapsUrl(APPROXIMATE_LOCATION, platform)).toBe(expectedUrl);
});

test.each([
  ['ios', 'https://maps.apple.com/?ll=37.9,23.7&q=A%26B%20rear%2C%20Pangrati'],
  ['android', 'geo:37.9,23.7?q=37.9,23.7(A%26B%20rear%2C%20Pangrati)'],
])('the maps URL on %s contains the pin and an escaped label', (platform, expectedUrl) => {
  expect(getMapsUrl({ ...LOCATION, addressText: 'A&B (rear)' }, platform)).toBe(expectedUrl);
});

test('an appointment without a pin has no maps URL', () => {
  expect(getMapsUrl({ ...LOCATION, lat: null, lng: null }, 'ios')).toBeNull();
});

test('an email address cannot add headers to the message', () => {
  expect(getEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});
