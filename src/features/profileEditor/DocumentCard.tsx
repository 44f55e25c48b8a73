import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useWrite, type Document, type DocumentKind } from '@/api';
import { Button, Card, ConfirmDialog, FieldError, Icon, OverflowMenu, Text } from '@/components';
import { DocumentTile } from '@/features/uploads/DocumentTile';
import { PhotoSourceSheet } from '@/features/uploads/PhotoSourceSheet';

import { useDocumentUpload } from './useDocumentUpload';

const KIND_ICONS = { id: 'card-account-details-outline', licence: 'certificate-outline' } as const;

type SourceButtonsProps = { title: string; onPickFile: () => void; onPickPhoto: () => void };

function SourceButtons({ title, onPickFile, onPickPhoto }: SourceButtonsProps): ReactElement {
  const { t } = useTranslation('profileEditor');
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        size="small"
        icon="file-outline"
        label={t('documents.chooseFile')}
        accessibilityLabel={`${t('documents.chooseFile')}: ${title}`}
        onPress={onPickFile}
        className="grow"
      />
      <Button
        variant="secondary"
        size="small"
        icon="camera-outline"
        label={t('documents.usePhoto')}
        accessibilityLabel={`${t('documents.usePhoto')}: ${title}`}
        onPress={onPickPhoto}
        className="grow"
      />
    </View>
  );
}

type DocumentCardProps = { kind: DocumentKind; document?: Document };

/** Adds, replaces and removes the document of one kind. */
export function DocumentCard({ kind, document }: DocumentCardProps): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common']);
  const { pickFile, uploadDocument, isUploading, failure } = useDocumentUpload(kind);
  const [deleteDocument] = api.useDeleteDocumentMutation();
  const [overlay, setOverlay] = useState<'photo' | 'removal' | null>(null);
  const removal = useWrite({
    label: t('documents.remove'),
    send: () => deleteDocument({ kind }).unwrap(),
    onSuccess: () => setOverlay(null),
  });
  const title = t(`documents.kinds.${kind}`);

  return (
    <Card accent={document ? 'success' : undefined} testID={`document-${kind}`}>
      <View className="min-h-11 flex-row items-center gap-3">
        <Icon name={KIND_ICONS[kind]} size={26} />
        <View className="flex-1">
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`documents.hints.${kind}`)}
          </Text>
        </View>
        {document && !isUploading && (
          <OverflowMenu
            items={[
              { icon: 'file-outline', label: t('documents.replaceWithFile'), onPress: pickFile },
              {
                icon: 'camera-outline',
                label: t('documents.replaceWithPhoto'),
                onPress: () => setOverlay('photo'),
              },
              {
                icon: 'trash-can-outline',
                label: t('documents.remove'),
                isDestructive: true,
                onPress: () => setOverlay('removal'),
              },
            ]}
          />
        )}
      </View>
      <FieldError message={failure?.message} />
      {failure?.retry && (
        <Button
          variant="tonal"
          size="small"
          icon="refresh"
          label={t('common:retry')}
          onPress={failure.retry}
        />
      )}
      {isUploading && (
        <Button
          isLoading
          variant="secondary"
          size="small"
          label={t('uploading')}
          onPress={pickFile}
        />
      )}
      {!isUploading && document && (
        <DocumentTile document={document} label={t('documents.added')} />
      )}
      {!isUploading && !document && (
        <SourceButtons
          title={title}
          onPickFile={pickFile}
          onPickPhoto={() => setOverlay('photo')}
        />
      )}
      {overlay === 'photo' && (
        <PhotoSourceSheet maxCount={1} onPhoto={uploadDocument} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'removal' && (
        <ConfirmDialog
          isDestructive
          title={t('documents.removalTitle')}
          message={t('documents.removalMessage')}
          confirmLabel={t('documents.remove')}
          isLoading={removal.isRunning}
          onConfirm={removal.run}
          onDismiss={() => setOverlay(null)}
        />
      )}
    </Card>
  );
}
