import { buildErrorReport } from './errorReport';

function createError(message: string) {
  const stack = [
    `TypeError: ${message}`,
    '    at OfferCard (address at /var/containers/Bundle/main.jsbundle:1:52310)',
    '    at map (native)',
    '    at ?anon_0_ (address at index.android.bundle:1:900)',
  ].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

test('keeps the type and the positions of a Hermes stack', () => {
  expect(buildErrorReport(createError('Failed'))).toMatchObject({
    type: 'TypeError',
    frames: ['OfferCard@1:52310', '?anon_0_@1:900'],
  });
});

test('omits the message, even where it resembles a frame', () => {
  const report = buildErrorReport(createError('Unknown\n    at Eleni (home:10:30)'));

  expect(JSON.stringify(report)).not.toContain('Eleni');
});

test('a thrown value that is no error has no details', () => {
  expect(buildErrorReport('eleni@example.com')).toMatchObject({ type: 'Unknown', frames: [] });
});
