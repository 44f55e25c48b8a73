import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { useAdapters } from '@/adapters';
import { RemoteImage } from '@/components';
import { radii } from '@/theme';

import type { DraftPhoto } from './draft';

type DraftPhotoImageProps = {
  photo: DraftPhoto;
  size: number | '100%';
  accessibilityLabel?: string;
};

export function DraftPhotoImage({
  photo,
  size,
  accessibilityLabel = '',
}: DraftPhotoImageProps): ReactElement {
  const { files } = useAdapters();
  const props = {
    accessibilityLabel,
    accessible: accessibilityLabel !== '',
    style: { width: size, height: size, borderRadius: radii.tile },
  };
  return photo.fileName === null ? (
    <RemoteImage file={photo.upload} {...props} />
  ) : (
    <Image source={{ uri: files.getDraftFileUri(photo.fileName) }} {...props} />
  );
}
