import type { PlacePreference, PlaceType, ServiceType } from '@/api';

import type { IconName } from './Icon';

export const SERVICE_ICONS: Record<ServiceType, IconName> = {
  cut: 'content-cut',
  colour: 'palette-outline',
  styling: 'hair-dryer-outline',
  treatment: 'lotion-outline',
  other: 'dots-horizontal',
};

export const SERVICE_TYPES = Object.keys(SERVICE_ICONS) as ServiceType[];

export const PLACE_ICONS: Record<PlaceType, IconName> = {
  client: 'home-outline',
  premises: 'storefront-outline',
};

export const PLACE_PREFERENCE_ICONS: Record<PlacePreference, IconName> = {
  ...PLACE_ICONS,
  either: 'swap-horizontal',
};
