import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineGuard } from '@/api';
import { Card, OptionalChips, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { useAccount } from '@/store';
import { TIME_ZONES, toWallClock } from '@/utils/time';

import { useStylist } from './useStylists';
import { REMINDER_WEEK_COUNTS, useStylistSettings } from './useStylistSettings';

export function RebookingReminder({
  professionalId,
}: {
  professionalId: string;
}): ReactElement | null {
  const { t } = useTranslation(['rebooking', 'errors']);
  const { formatLongDate } = useFormatters();
  const guardOnline = useOnlineGuard();
  const timeZone = TIME_ZONES[useAccount().country];
  const stylist = useStylist(professionalId);
  const [{ reminderWeekCount }, saveChanges] = useStylistSettings(
    professionalId,
    t('reminder.title'),
  );
  if (!stylist) return null;
  const dueDate = stylist.reminder && toWallClock(stylist.reminder.dueAt, timeZone).date;
  return (
    <Card className="gap-1 p-4">
      <Text role="heading" variant="heading">
        {t('reminder.title')}
      </Text>
      <Text color="textSecondary" aria-live="polite">
        {dueDate ? t('reminder.set', { date: formatLongDate(dueDate) }) : t('reminder.unset')}
      </Text>
      <OptionalChips
        accessibilityLabel={t('reminder.title')}
        values={REMINDER_WEEK_COUNTS}
        value={reminderWeekCount}
        getLabel={(count) => t('reminder.weekCount', { count })}
        onChange={(count) =>
          guardOnline(t('errors:codes.offline'), () => saveChanges({ reminderWeekCount: count }))
        }
      />
    </Card>
  );
}
