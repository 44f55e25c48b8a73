import type { AppointmentDetail } from '@/api';
import { buildAppointment } from '@/testing/responses';

import { buildPastSections, buildUpcomingSections, listStripDates } from './calendarSections';

function createAppointment(start: string, actions: AppointmentDetail['actions'] = []) {
  return buildAppointment({ id: start, start, end: start, actions });
}

test('an appointment is grouped by its date in its own time zone', () => {
  const appointment = createAppointment('2027-01-15T22:30:00Z');

  expect(buildUpcomingSections([appointment], '2027-01-16')).toEqual([
    { kind: 'day', id: '2027-01-16', date: '2027-01-16', appointments: [appointment] },
  ]);
});

test('sections start at the selected date, even if it has no appointments', () => {
  const appointments = ['2027-01-15T10:00:00Z', '2027-01-18T10:00:00Z'].map((start) =>
    createAppointment(start),
  );

  const sections = buildUpcomingSections(appointments, '2027-01-16');

  expect(sections.map(({ date }) => date)).toEqual(['2027-01-16', '2027-01-18']);
});

test('past appointments that await an action are listed first', () => {
  const rated = createAppointment('2027-01-08T10:00:00Z');
  const unrated = createAppointment('2027-01-02T10:00:00Z', ['review']);

  const sections = buildPastSections([rated, unrated], '2027-01-10');

  expect(sections.map(({ appointments }) => appointments)).toEqual([[unrated], [rated]]);
});

test('cancelled appointments on future dates form one section, soonest first', () => {
  const [later, sooner, past] = ['03-01', '01-20', '01-08'].map((day) =>
    createAppointment(`2027-${day}T10:00:00Z`),
  );

  const sections = buildPastSections([later!, sooner!, past!], '2027-01-10');

  expect(sections).toMatchObject([
    { kind: 'cancelledAhead', appointments: [sooner, later], isOnlySection: false },
    { kind: 'day', date: '2027-01-08' },
  ]);
});

test.each([
  [[], '2027-01-10', '2027-01-23'],
  [['2027-03-11'], '2027-01-10', '2027-03-11'],
  [['2027-01-09'], '2027-01-09', '2027-01-23'],
])(
  'with bookings on %j the dates of the strip range from %s to %s',
  (bookedDates, firstDate, lastDate) => {
    const dates = listStripDates(bookedDates, '2027-01-10');

    expect([dates.at(0), dates.at(-1)]).toEqual([firstDate, lastDate]);
  },
);
