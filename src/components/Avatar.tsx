import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FileLink } from '@/api';

import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

type AvatarProps = {
  name: string;
  image?: FileLink | null;
  size?: number;
  shape?: 'rounded' | 'circle';
};

function getInitials(name: string): string {
  const letters = name.split(' ').map((word) => [...word][0] ?? '');
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}

export function Avatar({ name, image, size = 48, shape = 'rounded' }: AvatarProps): ReactElement {
  // The border separates overlapping circles, and initials from a navy card behind them.
  const squareBorder = image ? '' : 'border border-on-secondary/30';
  const border = shape === 'circle' ? 'border-2 border-surface' : squareBorder;
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-secondary ${border}`}
      style={{ width: size, height: size, borderRadius: size / (shape === 'circle' ? 2 : 4) }}
    >
      {image ? (
        <RemoteImage file={image} style={{ width: size, height: size }} />
      ) : (
        <Text
          variant="button"
          color="onSecondary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
