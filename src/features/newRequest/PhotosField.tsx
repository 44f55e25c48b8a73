import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldError, Grid, Icon, SectionHeader, Text } from '@/components';
import { AddPhotoTile } from '@/features/uploads/AddPhotoTile';
import { PhotoSourceSheet } from '@/features/uploads/PhotoSourceSheet';

import { DraftPhotoImage } from './DraftPhotoImage';
import { MAX_PHOTO_COUNT, type DraftPhotos } from './useDraftPhotos';
import type { RequestForm } from './validation';

type PhotosFieldProps = {
  form: RequestForm;
  draftPhotos: DraftPhotos;
  /** The number of leading photos that cannot be removed. */
  fixedCount?: number;
  opensPicker?: boolean;
};

export function PhotosField({
  form,
  draftPhotos,
  fixedCount = 0,
  opensPicker = false,
}: PhotosFieldProps): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const [isChoosingSource, setIsChoosingSource] = useState(opensPicker);
  const total = field.value.length;
  return (
    <>
      <SectionHeader
        size="small"
        title={t('common:photos')}
        detail={t('what.photoCount', { total, max: MAX_PHOTO_COUNT })}
      />
      <FieldError message={fieldState.error?.message} />
      <Grid columnCount={3} isSquare>
        {field.value.map((photo, index) => (
          <View key={photo.id} className="flex-1">
            <DraftPhotoImage
              photo={photo}
              size="100%"
              accessibilityLabel={t('common:photoPosition', { position: index + 1, total })}
            />
            {index >= fixedCount && (
              <Pressable
                role="button"
                aria-label={t('what.removePhoto', { position: index + 1 })}
                onPress={() => draftPhotos.removePhoto(photo)}
                className="absolute right-0 top-0 h-11 w-11 items-end p-1.5 active:opacity-60"
              >
                <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim/70">
                  <Icon name="close" size={16} color="onScrim" />
                </View>
              </Pressable>
            )}
          </View>
        ))}
        {total < MAX_PHOTO_COUNT && <AddPhotoTile onPress={() => setIsChoosingSource(true)} />}
      </Grid>
      <Text variant="caption" color="textSecondary">
        {t('what.photoAdvice')}
      </Text>
      {isChoosingSource && (
        <PhotoSourceSheet
          maxCount={MAX_PHOTO_COUNT - total}
          onPhoto={draftPhotos.addPhoto}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
}
