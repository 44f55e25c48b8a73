import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Document } from '@/api';
import { CardButton, Icon, PhotoViewer, RemoteImage, Text } from '@/components';
import { useColors } from '@/theme';

import { useShareRemoteFile } from './useShareRemoteFile';

export const PDF_MIME_TYPE = 'application/pdf';

type DocumentTileProps = { document: Document; label: string };

/** Opens an image in the photo viewer, and a PDF in the phone's own viewer. */
export function DocumentTile({ document, label }: DocumentTileProps): ReactElement {
  const { t } = useTranslation('profileEditor');
  const colors = useColors();
  const [isViewing, setIsViewing] = useState(false);
  const isPdf = document.contentType === PDF_MIME_TYPE;
  const [openPdf, isDownloading] = useShareRemoteFile({
    path: document.file.url,
    fileName: `${document.kind}.pdf`,
    mimeType: PDF_MIME_TYPE,
  });

  return (
    <>
      <CardButton
        onPress={isPdf ? openPdf : () => setIsViewing(true)}
        className="flex-row items-center gap-2.5 rounded-tile bg-surface-variant p-2 pr-3"
      >
        <View className="h-11 w-14 items-center justify-center overflow-hidden rounded-lg bg-secondary">
          {isPdf ? (
            <Icon name="file-pdf-box" size={26} color="onSecondary" />
          ) : (
            <RemoteImage file={document.file} style={{ width: '100%', height: '100%' }} />
          )}
        </View>
        <View className="flex-1">
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="textSecondary">
            {isPdf ? t('documents.openPdf') : t('documents.openPhoto')}
          </Text>
        </View>
        {isDownloading ? (
          <ActivityIndicator color={colors.text} aria-hidden />
        ) : (
          <Icon name="arrow-expand" size={18} color="textSecondary" />
        )}
      </CardButton>
      {isViewing && (
        <PhotoViewer
          photos={[{ image: document.file, caption: label }]}
          initialIndex={0}
          onClose={() => setIsViewing(false)}
        />
      )}
    </>
  );
}
