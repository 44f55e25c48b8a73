import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';

import type { CalendarSection } from './calendarSections';
import { CalendarSectionView } from './CalendarSectionView';

const DATE = '2027-01-16';
const EMPTY_DAY: CalendarSection = { kind: 'day', id: DATE, date: DATE, appointments: [] };

test.each([
  { firstPartialDate: undefined, expectedText: 'Nothing booked on this day.' },
  { firstPartialDate: '2027-01-17', expectedText: 'Nothing booked on this day.' },
  { firstPartialDate: '2027-01-15', expectedText: 'This day hasn’t loaded yet.' },
])(
  'with firstPartialDate $firstPartialDate, an empty day shows $expectedText',
  ({ firstPartialDate, expectedText }) => {
    renderComponent(
      <CalendarSectionView section={EMPTY_DAY} firstPartialDate={firstPartialDate} />,
    );

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);
