import type { AppointmentDetail } from '@/api';
import { getFormatters } from '@/i18n';

import { formatAddress } from './appointmentText';
import { buildPastSections, buildUpcomingSections, listStripDates } from './calendarSections';
import { getEmailUrl, getMapsUrl } from './externalLinks';
import { formatCountdown, getPhase } from './phases';

const LOCATION = {
  addressText: 'Filolaou 84',
  locality: 'Pangrati, Athens',
  lat: 37.9,
  lng: 23.7,
  isPinExact: true,
};

function createAppointment(start: string, actions: AppointmentDetail['actions'] = []) {
  return { id: start, start, end: start, country: 'GR', actions } as AppointmentDetail;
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

test.each([
  ['09:59', 'scheduled'],
  ['10:00', 'inProgress'],
  ['11:00', 'ended'],
])('at %s an appointment from 10:00 to 11:00 is %s', (time, expectedPhase) => {
  const times = { start: '2027-01-16T10:00:00Z', end: '2027-01-16T11:00:00Z' };

  const phase = getPhase({ status: 'scheduled', ...times }, new Date(`2027-01-16T${time}:00Z`));

  expect(phase).toBe(expectedPhase);
});

test.each([
  ['2027-01-10T20:00:00Z', 'in 6 days'],
  ['2027-01-15T21:59:00Z', 'in 1 day'],
  ['2027-01-16T06:45:00Z', 'in 2 h 15 min'],
])('at %s the countdown to 11:00 in Athens on 16 January reads "%s"', (now, expectedText) => {
  const appointment = createAppointment('2027-01-16T09:00:00Z');

  expect(formatCountdown(appointment, new Date(now), getFormatters('en'))).toBe(expectedText);
});

test.each([
  ['Filolaou 84', 'Filolaou 84, Pangrati'],
  ['Filolaou 84, Athens', 'Filolaou 84, Athens'],
  ['Pangrati', 'Pangrati'],
  [null, 'Pangrati, Athens'],
])('the address %j is shown as "%s"', (addressText, expectedText) => {
  expect(formatAddress({ ...LOCATION, addressText })).toBe(expectedText);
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
