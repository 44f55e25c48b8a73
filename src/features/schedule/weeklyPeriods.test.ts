import { findOverlap, insertBreak, removeBreak, replaceRanges } from './weeklyPeriods';

function parseRanges(...texts: string[]) {
  return texts.map((text) => ({ timeFrom: text.slice(0, 5), timeTo: text.slice(6) }));
}

test.each([
  ['09:00-18:00', ['09:00-13:00', '14:00-18:00']],
  ['18:00-00:00', ['18:00-21:00', '22:00-00:00']],
  ['20:00-04:00', ['20:00-22:00', '23:00-04:00']],
])('a break splits %s into %j', (range, expected) => {
  expect(insertBreak(parseRanges(range))).toEqual(parseRanges(...expected));
});

test('a range under three hours takes no break', () => {
  expect(insertBreak(parseRanges('09:00-11:30'))).toBeNull();
});

test('removing a break joins the ranges around it', () => {
  const ranges = parseRanges('09:00-13:00', '14:00-16:00', '17:00-20:00');

  expect(removeBreak(ranges, 1)).toEqual(parseRanges('09:00-16:00', '17:00-20:00'));
});

test.each([
  [['09:00-14:00', '14:00-18:00'], [], null],
  [['09:00-14:00', '13:59-18:00'], [], 'sameDay'],
  [['09:00-09:00', '18:00-20:00'], [], 'sameDay'],
  [['20:00-02:00', '01:00-09:00'], [], null],
  [['20:00-00:00'], ['00:00-02:00'], null],
  [['20:00-02:00'], ['01:00-09:00'], 'nextDay'],
])(
  'with %j on Sunday and %j on Monday, the overlap of Sunday is %s',
  (sunday, monday, expected) => {
    const sundayPeriods = replaceRanges([], [7], parseRanges(...sunday));
    const periods = replaceRanges(sundayPeriods, [1], parseRanges(...monday));

    expect(findOverlap(periods, 7)).toBe(expected);
  },
);
