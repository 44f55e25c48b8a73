import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { AppointmentRow } from './AppointmentRow';
import type { CalendarSection } from './calendarSections';
import { CancelledAheadSection } from './CancelledAheadSection';
import { usePartyRole } from './usePartyRole';

type CalendarSectionViewProps = {
  section: CalendarSection;
  /** From this date on, a day may have appointments in pages that are not loaded. */
  firstPartialDate?: string;
};

export function CalendarSectionView({
  section,
  firstPartialDate,
}: CalendarSectionViewProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatLongDate } = useFormatters();
  const role = usePartyRole();
  const { appointments } = section;
  if (section.kind === 'cancelledAhead') {
    return (
      <CancelledAheadSection appointments={appointments} startsExpanded={section.isOnlySection} />
    );
  }
  const date = section.kind === 'day' ? section.date : null;
  const count = appointments.length;
  const isPartial = date !== null && firstPartialDate !== undefined && date >= firstPartialDate;
  return (
    <View className="gap-2.5 pb-1">
      <SectionHeader
        title={date ? formatLongDate(date) : t(`calendar.${role}.pendingTitle`)}
        detail={count > 1 && !isPartial ? t('calendar.count', { count }) : undefined}
      />
      {appointments.map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={appointment} showsDate={date === null} />
      ))}
      {count === 0 && (
        <View className="rounded-card border border-dashed border-neutral-accent/60 p-4">
          <Text color="textSecondary" className="text-center">
            {t(isPartial ? 'calendar.dayNotLoaded' : 'calendar.emptyDay')}
          </Text>
        </View>
      )}
    </View>
  );
}
