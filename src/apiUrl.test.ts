import { resolveApiUrl } from './apiUrl';

const METRO_HOST = '192.168.1.20:8081';

test.each([
  [undefined, METRO_HOST, 'http://192.168.1.20:8000'],
  ['http://192.168.1.30:9000', METRO_HOST, 'http://192.168.1.30:9000'],
  ['https://api.example.com/', undefined, 'https://api.example.com'],
])('resolves URL %s with Metro host %s to %s', (configuredUrl, hostUri, expected) => {
  expect(resolveApiUrl({ configuredUrl, hostUri })).toBe(expected);
});

test.each([
  [undefined, 'is required'],
  ['http://api.example.com', 'must use https'],
  ['api.example.com', 'must be an HTTP(S) base URL'],
  ['https://api.example.com?key=1', 'must be an HTTP(S) base URL'],
])('a release build throws for URL %s', (configuredUrl, expectedMessage) => {
  expect(() => resolveApiUrl({ configuredUrl, hostUri: undefined })).toThrow(expectedMessage);
});
