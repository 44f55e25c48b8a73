import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { api, useAction, type Document } from '@/api';
import {
  CardButton,
  Icon,
  PhotoViewer,
  RemoteImage,
  Text,
  type PhotoViewerProps,
} from '@/components';
import { useColors } from '@/theme';

export const PDF_MIME_TYPE = 'application/pdf';

type DocumentTileProps = { document: Document; label: string };

/** Opens an image, or a PDF's pages as the server renders them, in the photo viewer. */
export function DocumentTile({ document, label }: DocumentTileProps): ReactElement {
  const { t } = useTranslation(['profileEditor', 'support']);
  const colors = useColors();
  const [photos, setPhotos] = useState<PhotoViewerProps['photos']>();
  const [getPreview] = api.useLazyGetDocumentPreviewQuery();
  const isPdf = document.contentType === PDF_MIME_TYPE;

  const [openPdf, isOpening] = useAction(async () => {
    const { pages, totalPageCount } = await getPreview(
      { uploadId: document.file.id },
      true,
    ).unwrap();
    const caption =
      totalPageCount > pages.length
        ? t('support:document.truncated', { label, shown: pages.length, total: totalPageCount })
        : label;
    setPhotos(pages.map((image) => ({ image, caption })));
  });

  return (
    <>
      <CardButton
        onPress={isPdf ? openPdf : () => setPhotos([{ image: document.file, caption: label }])}
        className="flex-row items-center gap-3"
      >
        <View className="h-11 w-14 items-center justify-center overflow-hidden rounded-lg bg-secondary">
          {isPdf ? (
            <Icon name="file-pdf-box" size={26} color="onSecondary" />
          ) : (
            <RemoteImage
              isConfidential
              file={document.file}
              style={{ width: '100%', height: '100%' }}
            />
          )}
        </View>
        <View className="flex-1">
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="textSecondary">
            {isPdf ? t('documents.openPdf') : t('documents.openPhoto')}
          </Text>
        </View>
        {isOpening ? (
          <ActivityIndicator color={colors.text} aria-hidden />
        ) : (
          <Icon name="arrow-expand" size={18} color="textSecondary" />
        )}
      </CardButton>
      {photos && (
        <PhotoViewer
          isConfidential
          hasPages={isPdf}
          photos={photos}
          initialIndex={0}
          onClose={() => setPhotos(undefined)}
        />
      )}
    </>
  );
}
