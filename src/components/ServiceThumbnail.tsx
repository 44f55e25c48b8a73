import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FileLink, ServiceType } from '@/api';
import { radii } from '@/theme';

import { Icon } from './Icon';
import { SERVICE_ICONS } from './marketplaceIcons';
import { RemoteImage } from './RemoteImage';

type ServiceThumbnailProps = { serviceType: ServiceType; photo?: FileLink; size?: number };

/** A request's first photo, or its service's icon when it has none. */
export function ServiceThumbnail({
  serviceType,
  photo,
  size = 48,
}: ServiceThumbnailProps): ReactElement {
  const style = { width: size, height: size, borderRadius: radii.tile };
  return photo ? (
    <RemoteImage file={photo} style={style} />
  ) : (
    <View className="items-center justify-center bg-primary-container" style={style}>
      <Icon name={SERVICE_ICONS[serviceType]} size={Math.min(size / 2, 36)} />
    </View>
  );
}
