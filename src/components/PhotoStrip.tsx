import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { FileLink } from '@/api';
import { radii } from '@/theme';

import { PhotoButton } from './PhotoButton';
import { PhotoViewer, type PhotoViewerProps } from './PhotoViewer';

type PhotoStripProps = {
  photos: FileLink[];
  size?: number;
  /** Replaces the plain viewer. */
  renderViewer?: (props: PhotoViewerProps) => ReactElement;
};

/** A wrapping row of thumbnails, each of which opens the viewer. */
export function PhotoStrip({
  photos,
  size = 56,
  renderViewer = (props) => <PhotoViewer {...props} />,
}: PhotoStripProps): ReactElement | null {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {photos.map((photo, index) => (
        <PhotoButton
          key={photo.id}
          file={photo}
          index={index}
          total={photos.length}
          onPress={() => setOpenIndex(index)}
          style={{ width: size, height: size, borderRadius: radii.tile }}
        />
      ))}
      {openIndex !== null &&
        renderViewer({
          photos: photos.map((image) => ({ image })),
          initialIndex: openIndex,
          onClose: () => setOpenIndex(null),
        })}
    </View>
  );
}
