import { isValidDuration, listDurationPresets, parseDuration } from './duration';

test.each(['15', '105', ' 480 '])('%j is a valid duration', (text) => {
  expect(isValidDuration(parseDuration(text))).toBe(true);
});

test.each(['', '7', '10', '47', '485', '1.5', '1:45', '-30', '1e2'])(
  '%j is not a valid duration',
  (text) => {
    expect(isValidDuration(parseDuration(text))).toBe(false);
  },
);

test.each([
  [120, [60, 120, 150, 180]],
  [105, [60, 105, 150, 180]],
  [300, [60, 120, 150, 300]],
])('the presets for a colour of %i minutes are %j', (minutes, expected) => {
  expect(listDurationPresets('colour', minutes)).toEqual(expected);
});
