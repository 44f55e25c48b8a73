import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '@/api';
import { Button, Card, FieldError, Text } from '@/components';

import type { DraftPhoto } from './draft';
import { DraftPhotoImage } from './DraftPhotoImage';
import type { DraftPhotos } from './useDraftPhotos';

type FailedUploadCardProps = { photo: DraftPhoto; position: number; draftPhotos: DraftPhotos };

export function FailedUploadCard({
  photo,
  position,
  draftPhotos,
}: FailedUploadCardProps): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const [retryUpload, isRetrying] = useAction(() => draftPhotos.uploadPhoto(photo));
  return (
    <Card accent="error">
      <View className="flex-row items-center gap-3">
        <DraftPhotoImage photo={photo} size={56} />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{t('upload.failed', { position })}</Text>
          <FieldError message={draftPhotos.uploadErrors[photo.id]} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="text"
          size="small"
          label={t('upload.remove')}
          accessibilityLabel={t('what.removePhoto', { position })}
          isDisabled={isRetrying}
          onPress={() => draftPhotos.removePhoto(photo)}
          className="grow"
        />
        <Button
          variant="tonal"
          size="small"
          label={t('common:retry')}
          accessibilityLabel={t('upload.retry', { position })}
          isLoading={isRetrying}
          onPress={retryUpload}
          className="grow"
        />
      </View>
    </Card>
  );
}
