import { screen } from '@testing-library/react-native';

import type { ScheduleDay } from '@/api';
import { freezeClock, renderComponent } from '@/testing/renderComponent';
import {
  buildAppointmentEntry,
  buildBusyPeriodEntry,
  buildDay,
  buildGapEntry,
  toInstantText,
} from '@/testing/scheduleEntries';

import { Timeline } from './Timeline';

freezeClock(toInstantText('09:40'));

function renderTimeline(...entries: ScheduleDay['entries']) {
  renderComponent(<Timeline day={buildDay(entries)} onGapPress={jest.fn()} />, 'professional');
}

test('the current time, blocks and travel are in chronological order', () => {
  const travel = { durationMin: 22, availableMin: 20, isReachable: false };

  renderTimeline(
    buildBusyPeriodEntry('10:00', '11:00'),
    { ...buildAppointmentEntry('11:20', '12:00'), travel },
    buildGapEntry('12:00', '14:00'),
  );

  const texts = screen.getAllByText(/^(09:40|Own client|.* travel.*|Cut.*|Free.*)$/);
  expect(texts.map(({ children }) => children.join(''))).toEqual([
    '09:40',
    'Own client',
    '22 min travel, 20 min between',
    'Cut · Katerina D.',
    'Free 12:00–\u206014:00',
  ]);
});

test('a gap shows how many requests fit it', () => {
  const gap = buildGapEntry('11:00', '13:00');
  const request = { id: '1', serviceType: 'cut', locality: 'Koukaki', start: gap.start } as const;

  renderTimeline({ ...gap, requests: [request, { ...request, id: '2' }] });

  expect(screen.getByText('2 requests nearby fit this gap')).toBeVisible();
});

test('a busy period of the whole day is labelled All day', () => {
  renderTimeline(buildBusyPeriodEntry('00:00', '24:00'));

  expect(screen.getByText(/^All day/)).toBeVisible();
});

test('an appointment on a day off is flagged', () => {
  renderTimeline(buildBusyPeriodEntry('00:00', '24:00'), buildAppointmentEntry('11:00', '12:00'));

  expect(screen.getByText('In blocked time')).toBeVisible();
});
