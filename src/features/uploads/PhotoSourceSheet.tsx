import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { ListRow, PermissionDialog, Sheet } from '@/components';
import { useToast } from '@/store';

import { compressPhoto } from './compressPhoto';

type PhotoSourceSheetProps = {
  maxCount: number;
  /** Receives the local URI of each compressed JPEG, in the order chosen. */
  onPhoto: (uri: string) => unknown;
  onClose: () => void;
};

/** Offers the photo library and the camera. The library's picker needs no permission. */
export function PhotoSourceSheet({
  maxCount,
  onPhoto,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const showToast = useToast();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function deliverPhotos(picking: Promise<ImagePickerResult>): Promise<void> {
    const showFailure = (): void => showToast(t('photoSource.unreadable'), 'error');
    onClose();
    const result = await picking.catch(showFailure);
    for (const asset of result?.assets?.slice(0, maxCount) ?? []) {
      await compressPhoto(asset.uri, files).then(onPhoto).catch(showFailure);
    }
  }

  function chooseFromLibrary(): Promise<void> {
    return deliverPhotos(
      launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }),
    );
  }

  async function takePhoto(): Promise<void> {
    const { granted } = await requestCameraPermissionsAsync();
    if (granted) await deliverPhotos(launchCameraAsync());
    else setIsCameraDenied(true);
  }

  if (isCameraDenied) {
    return (
      <PermissionDialog
        title={t('photoSource.cameraDeniedTitle')}
        message={t('photoSource.cameraDeniedMessage')}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={t('addPhoto')} onClose={onClose}>
      <View>
        <ListRow
          icon="image-multiple-outline"
          label={t('photoSource.library')}
          onPress={chooseFromLibrary}
        />
        <ListRow icon="camera-outline" label={t('photoSource.camera')} onPress={takePhoto} />
      </View>
    </Sheet>
  );
}
