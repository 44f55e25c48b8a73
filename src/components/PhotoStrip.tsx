import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { FileLink } from '@/api';
import { radii } from '@/theme';

import { PhotoViewer } from './PhotoViewer';
import { RemoteImage } from './RemoteImage';

type PhotoStripProps = { photos: FileLink[]; size?: number };

/** A wrapping row of thumbnails, each of which opens the viewer. */
export function PhotoStrip({ photos, size = 56 }: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={t('photoPosition', { position: index + 1, total: photos.length })}
          onPress={() => setOpenIndex(index)}
          className="active:opacity-70"
        >
          <RemoteImage
            file={photo}
            style={{ width: size, height: size, borderRadius: radii.tile }}
          />
        </Pressable>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos.map((image) => ({ image }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
