import { useTranslation } from 'react-i18next';

import type { PlaceType } from '@/api';

import { usePartyRole } from './usePartyRole';

/** Returns "At your place" or "At the salon", from the account's side of the appointment. */
export function usePlaceLabel(placeType: PlaceType): string {
  const { t } = useTranslation();
  return t(`places.${usePartyRole() === 'client' ? 'forClient' : 'forProfessional'}.${placeType}`);
}
