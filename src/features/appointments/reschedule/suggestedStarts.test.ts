import { suggestStarts } from './suggestedStarts';

const toStart = (hour: number) => new Date(Date.UTC(2027, 0, 16, hour)).toISOString();

test.each([
  [[9, 10, 11], 15, [9, 10, 11]],
  [[9, 10, 11, 12, 13, 14, 15, 16, 17, 18], 12, [10, 12, 15, 17]],
  [[9, 10, 11, 12, 13, 14, 15, 16, 17, 18], 14, [10, 12, 14, 17]],
  [[9, 10, 11, 12, 13], 20, [9, 10, 12, 13]],
])('of the hours %j, a target of %i suggests %j', (hours, targetHour, expectedHours) => {
  const starts = suggestStarts(hours.map(toStart), new Date(toStart(targetHour)));

  expect(starts).toEqual(expectedHours.map(toStart));
});
