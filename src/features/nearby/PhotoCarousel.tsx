import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { FileLink } from '@/api';
import { PhotoButton, PhotoViewer, useColumn } from '@/components';
import { radii, SCREEN_GUTTER } from '@/theme';

const PHOTO_HEIGHT = 240;
const PHOTO_GAP = 8;

export function PhotoCarousel({ photos }: { photos: FileLink[] }): ReactElement | null {
  const { width: columnWidth } = useColumn();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  // Several photos are square, so that the next one is partly visible.
  const width = photos.length === 1 ? columnWidth - 2 * SCREEN_GUTTER : PHOTO_HEIGHT;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + PHOTO_GAP}
        decelerationRate="fast"
        className="-mx-4 grow-0"
        contentContainerStyle={{ gap: PHOTO_GAP, paddingHorizontal: SCREEN_GUTTER }}
      >
        {photos.map((photo, index) => (
          <PhotoButton
            key={photo.id}
            file={photo}
            resolution="full"
            index={index}
            total={photos.length}
            onPress={() => setOpenIndex(index)}
            style={{ width, height: PHOTO_HEIGHT, borderRadius: radii.card }}
          />
        ))}
      </ScrollView>
      {openIndex !== null && (
        <PhotoViewer
          photos={photos.map((image) => ({ image }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
