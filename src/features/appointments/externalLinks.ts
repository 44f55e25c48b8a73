import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail } from '@/api';
import { useToast } from '@/store';

import { formatAddress } from './appointmentText';

type Location = Pick<AppointmentDetail, 'lat' | 'lng' | 'isPinExact' | 'addressText' | 'locality'>;

/** Opens an exact pin, or searches the written address near an approximate one. Null without a pin. */
export function getMapsUrl(location: Location, platform: string): string | null {
  if (location.lat === null || location.lng === null) return null;
  const position = `${location.lat},${location.lng}`;
  if (location.isPinExact === false) {
    const address = encodeURIComponent(formatAddress(location));
    return platform === 'ios'
      ? `https://maps.apple.com/?q=${address}&sll=${position}`
      : `geo:${position}?q=${address}`;
  }
  // A parenthesis would end the label of a `geo:` URL, and `encodeURIComponent` keeps them.
  const label = encodeURIComponent(formatAddress(location).replace(/[()]/g, ''));
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${position}&q=${label}`
    : `geo:${position}?q=${position}(${label})`;
}

/** An address may contain `?` or `&`, which would otherwise add headers to the message. */
export function getEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation('appointments');
  const showToast = useToast();
  return (url) => void openURL(url).catch(() => showToast(t('noApp'), 'error'));
}
