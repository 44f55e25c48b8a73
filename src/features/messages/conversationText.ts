import type { ConversationDetail } from '@/api';
import type { PartyRole } from '@/features/appointments/usePartyRole';
import { getFormatters, i18n, type Language } from '@/i18n';
import { addDays, TIME_ZONES, toWallClock } from '@/utils/time';

const WEEKDAY_RANGE_DAYS = 6;

export function getPartyName(conversation: ConversationDetail, language: Language): string {
  const { partyName, locality } = conversation;
  const [district] = locality.split(',');
  return partyName ?? i18n.t('messages:anonymousClient', { locality: district, lng: language });
}

/** "Colour · Sat 16 Jan" */
export function describeRequest(conversation: ConversationDetail, language: Language): string {
  const { serviceType, appointment, country } = conversation;
  const date = appointment
    ? toWallClock(appointment.start, TIME_ZONES[country]).date
    : conversation.date;
  const service = i18n.t(`common:services.${serviceType}`, { lng: language });
  return `${service} · ${getFormatters(language).formatDate(date)}`;
}

/** "Colour · Sat 16 Jan · your offer €62", "Cut · booked Thu 14 Jan, 09:30" */
export function describeSubject(
  conversation: ConversationDetail,
  role: PartyRole,
  language: Language,
): string {
  const t = i18n.getFixedT(language, ['messages', 'common']);
  const { serviceType, offer, appointment, country } = conversation;
  if (appointment?.status === 'scheduled') {
    const start = getFormatters(language).formatInstant(appointment.start, country);
    return `${t(`common:services.${serviceType}`)} · ${t('summary.booked', { start })}`;
  }
  const request = describeRequest(conversation, language);
  if (!offer) return request;
  const price = getFormatters(language).formatPrice(offer.priceCents);
  return `${request} · ${t(`summary.offer.${role}`, { price })}`;
}

/** Returns null while the conversation is writable. */
export function describeClosure(
  { closedReason }: ConversationDetail,
  role: PartyRole,
  language: Language,
): string | null {
  const t = i18n.getFixedT(language, 'messages');
  if (closedReason !== 'other_offer_chosen') return closedReason && t(`closed.${closedReason}`);
  return t(`closed.other_offer_chosen.${role}`);
}

/** "Today", "Yesterday", "Saturday 9 January" */
export function formatDayHeading(date: string, today: string, language: Language): string {
  if (date === today) return i18n.t('formats:today', { lng: language });
  if (date === addDays(today, -1)) return i18n.t('messages:yesterday', { lng: language });
  return getFormatters(language).formatLongDate(date);
}

/** "10:41", "Yesterday", "Fri", "Fri 1 Jan" */
export function formatActivityTime(
  { date, time }: { date: string; time: string },
  today: string,
  language: Language,
): string {
  const { formatDate, formatWeekday } = getFormatters(language);
  if (date === today) return time;
  if (date === addDays(today, -1)) return formatDayHeading(date, today, language);
  return date >= addDays(today, -WEEKDAY_RANGE_DAYS) ? formatWeekday(date) : formatDate(date);
}
