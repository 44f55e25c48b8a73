import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { RemoteImage } from './RemoteImage';

type PhotoButtonProps = ComponentProps<typeof RemoteImage> & {
  index: number;
  total: number;
  onPress: () => void;
  className?: string;
};

/** One of `total` photos. Its accessible name contains its 1-based index. */
export function PhotoButton({
  index,
  total,
  onPress,
  className = '',
  ...imageProps
}: PhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('photoPosition', { position: index + 1, total })}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
    >
      <RemoteImage {...imageProps} />
    </Pressable>
  );
}
