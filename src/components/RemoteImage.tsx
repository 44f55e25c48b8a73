import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import type { StyleProp } from 'react-native';

import { useFileAccess, type FileLink } from '@/api';
import { useColors } from '@/theme';

type RemoteImageProps = {
  file: FileLink;
  style: StyleProp<ImageStyle>;
  resolution?: 'thumbnail' | 'full';
  contentFit?: ImageContentFit;
  accessibilityLabel?: string;
  /** Keeps the image out of the disk cache, as for an identity document. */
  isConfidential?: boolean;
  onLoad?: () => void;
  onError?: () => void;
};

/** An uploaded image, fetched with the session's token and cached on the device. */
export function RemoteImage({
  file,
  style,
  resolution = 'thumbnail',
  contentFit = 'cover',
  accessibilityLabel = '',
  isConfidential = false,
  onLoad,
  onError,
}: RemoteImageProps): ReactElement {
  const colors = useColors();
  const { apiUrl, headers } = useFileAccess();
  const path = resolution === 'full' ? file.url : file.thumbnailUrl;
  const source = useMemo(() => ({ uri: apiUrl + path, headers }), [apiUrl, path, headers]);
  return (
    <Image
      source={source}
      recyclingKey={path}
      contentFit={contentFit}
      cachePolicy={isConfidential ? 'memory' : 'memory-disk'}
      onLoad={onLoad}
      onError={onError}
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      style={[contentFit === 'cover' && { backgroundColor: colors.outline }, style]}
    />
  );
}
