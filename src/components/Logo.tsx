import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

export function Logo({ size = 40 }: { size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full bg-primary"
      style={{ width: size, height: size }}
    >
      <Icon name="content-cut" size={size * 0.52} color="onPrimary" />
    </View>
  );
}
