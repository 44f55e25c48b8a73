import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAdapters } from '@/adapters';
import {
  ConfirmDialog,
  ListRow,
  PermissionDialog,
  Sheet,
  Text,
  useAnnouncement,
} from '@/components';
import { useToast } from '@/store';
import { useColors } from '@/theme';

import { compressPhoto } from './compressPhoto';

function ProgressRow({ label }: { label: string }): ReactElement {
  const colors = useColors();
  useAnnouncement(label);
  return (
    // The height equals that of the two rows it replaces, so the sheet keeps its size.
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="min-h-[104px] items-center justify-center gap-3"
    >
      <ActivityIndicator color={colors.text} aria-hidden />
      <Text variant="bodyLarge" className="text-center">
        {label}
      </Text>
    </View>
  );
}

type PhotoSourceSheetProps = {
  maxCount: number;
  /** Receives the local URI of each compressed JPEG, in the order chosen. The sheet awaits it. */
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
  const [progressLabel, setProgressLabel] = useState<string>();
  // Set if more than `maxCount` photos were picked: not every picker applies `selectionLimit`.
  const [keptCount, setKeptCount] = useState<number>();

  async function deliverPhotos(picking: Promise<ImagePickerResult>): Promise<void> {
    const showFailure = (): void => showToast(t('photoSource.unreadable'), 'error');
    setProgressLabel(t('photoSource.preparing'));
    const result = await picking.catch(showFailure);
    const pickedAssets = result?.assets ?? [];
    const assets = pickedAssets.slice(0, maxCount);
    for (const [index, asset] of assets.entries()) {
      if (assets.length > 1) {
        setProgressLabel(
          t('photoSource.preparingPosition', { position: index + 1, total: assets.length }),
        );
      }
      await compressPhoto(asset.uri, files).then(onPhoto).catch(showFailure);
    }
    if (assets.length < pickedAssets.length) setKeptCount(assets.length);
    else onClose();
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

  if (keptCount !== undefined) {
    return (
      <ConfirmDialog
        title={t('photoSource.tooManyTitle')}
        message={t('photoSource.tooMany', { count: keptCount })}
        confirmLabel={t('photoSource.tooManyConfirm')}
        hasDismissButton={false}
        onConfirm={onClose}
        onDismiss={onClose}
      />
    );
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
      {progressLabel ? (
        <ProgressRow label={progressLabel} />
      ) : (
        <View>
          <ListRow
            icon="image-multiple-outline"
            label={t('photoSource.library')}
            onPress={chooseFromLibrary}
          />
          <ListRow icon="camera-outline" label={t('photoSource.camera')} onPress={takePhoto} />
        </View>
      )}
    </Sheet>
  );
}
