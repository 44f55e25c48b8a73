import { getMapsUrl } from './externalLinks';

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
