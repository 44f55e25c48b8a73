import { findScheduleError } from './schedule';

// 23:30 on 19 March in New York and 05:30 on 20 March in Athens.
const NOW = new Date('2027-03-20T03:30:00Z');

test.each([
  ['2027-03-19', '10:00', '14:00', { field: 'date', code: 'date_out_of_range' }],
  ['2027-03-20', '04:00', '05:30', { field: 'timeTo', code: 'time_passed' }],
  ['2027-03-20', '04:00', '05:31', null],
  ['2027-05-19', '10:00', '14:00', null],
  ['2027-05-20', '10:00', '14:00', { field: 'date', code: 'date_out_of_range' }],
  ['2027-03-21', '10:00', '10:00', { field: 'timeTo', code: 'window_reversed' }],
  ['2027-03-28', '03:30', '10:00', { field: 'timeFrom', code: 'time_skipped' }],
  ['2027-03-28', '01:00', '03:30', { field: 'timeTo', code: 'time_skipped' }],
])('%s from %s to %s in Athens gives %j', (date, timeFrom, timeTo, expected) => {
  expect(findScheduleError({ country: 'GR', date, timeFrom, timeTo }, NOW)).toEqual(expected);
});
