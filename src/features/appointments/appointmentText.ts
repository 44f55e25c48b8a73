/** Formats an appointment for the screens, the calendar event and the shared text. */
import type { AppointmentDetail, Role } from '@/api';
import { i18n } from '@/i18n';
import { getFirstName } from '@/utils/text';
import { TIME_ZONES, toWallClock } from '@/utils/time';

type Schedule = { date: string; timeFrom: string; timeTo: string };

/** Returns wall-clock values in the appointment's own zone. */
export function getSchedule({ start, end, country }: AppointmentDetail): Schedule {
  const { date, time } = toWallClock(start, TIME_ZONES[country]);
  return { date, timeFrom: time, timeTo: toWallClock(end, TIME_ZONES[country]).time };
}

/** `addressText` is null once erased or no longer shared, and may already contain the locality. */
export function formatAddress({
  addressText,
  locality,
}: Pick<AppointmentDetail, 'addressText' | 'locality'>): string {
  if (!addressText) return locality;
  const [district = locality] = locality.split(',');
  return addressText.includes(',') || addressText.includes(district)
    ? addressText
    : `${addressText}, ${district}`;
}

export function getOtherPartyName(appointment: AppointmentDetail, role: Role): string {
  return role === 'client' ? appointment.professional.displayName : appointment.client.shortName;
}

export function getOtherPartyFirstName(appointment: AppointmentDetail, role: Role): string {
  const { isActive, displayName } =
    role === 'client' ? appointment.professional : appointment.client;
  return isActive ? getFirstName(displayName) : displayName;
}

/** Returns the service and the other party, as in "Colour · Sofia Nikolaou". */
export function formatTitle(appointment: AppointmentDetail, role: Role): string {
  const service = i18n.t(`services.${appointment.serviceType}`);
  return `${service} · ${getOtherPartyName(appointment, role)}`;
}
