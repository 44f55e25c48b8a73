import { isValidDuration, parseDuration, stepDuration } from './duration';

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
  [45, 1, 50],
  [45, -1, 40],
  [47, 1, 50],
  [47, -1, 45],
  [0, 1, 15],
  [15, -1, 15],
  [999, -1, 480],
] as const)('a step from %i in direction %i gives %i', (minutes, direction, expectedMinutes) => {
  expect(stepDuration(minutes, direction)).toBe(expectedMinutes);
});
