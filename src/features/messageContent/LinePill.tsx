import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Country, LineKind, MessageLine } from '@/api';
import { Badge, type IconName, type Tone } from '@/components';
import { useLanguage } from '@/i18n';

import { describeLine } from './messageText';

const LINE_STYLES: Record<LineKind, { icon: IconName; tone: Tone }> = {
  offer_sent: { icon: 'tag-outline', tone: 'neutral' },
  offer_changed: { icon: 'tag-outline', tone: 'neutral' },
  offer_withdrawn: { icon: 'tag-off-outline', tone: 'neutral' },
  booked: { icon: 'check', tone: 'success' },
  reschedule_proposed: { icon: 'calendar-clock-outline', tone: 'warning' },
  reschedule_accepted: { icon: 'calendar-check-outline', tone: 'success' },
  reschedule_declined: { icon: 'calendar-clock-outline', tone: 'neutral' },
  reschedule_withdrawn: { icon: 'calendar-clock-outline', tone: 'neutral' },
  cancelled: { icon: 'close-circle-outline', tone: 'error' },
  cancellation_reverted: { icon: 'scale-balance', tone: 'neutral' },
};

type LinePillProps = { line: MessageLine; isOwn: boolean; country: Country; className: string };

/** A change to the offer or the appointment. */
export function LinePill({ line, isOwn, country, className }: LinePillProps): ReactElement | null {
  const language = useLanguage();
  // A newer server can send a kind that this app has no text for.
  if (!(line.kind in LINE_STYLES)) return null;
  return (
    <View className={className}>
      <Badge {...LINE_STYLES[line.kind]} label={describeLine(line, { isOwn, country, language })} />
    </View>
  );
}
