import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { api, getErrorMessage, type DocumentKind } from '@/api';
import { compressPhoto } from '@/features/uploads/compressPhoto';
import { useUploadFile } from '@/features/uploads/useUploadFile';

import { PDF_MIME_TYPE } from './DocumentTile';

type DocumentUpload = {
  pickFile: () => Promise<void>;
  uploadDocument: (uri: string) => Promise<void>;
  isUploading: boolean;
  /** `uri` is set when the file was readable, so that it can be sent again. */
  failure: { message: string; uri?: string } | null;
};

export function useDocumentUpload(kind: DocumentKind): DocumentUpload {
  const { t } = useTranslation('profileEditor');
  const { files } = useAdapters();
  const uploadFile = useUploadFile();
  const [saveDocument] = api.useSaveDocumentMutation();
  const [isUploading, setIsUploading] = useState(false);
  const [failure, setFailure] = useState<DocumentUpload['failure']>(null);

  async function uploadDocument(uri: string): Promise<void> {
    setFailure(null);
    setIsUploading(true);
    try {
      const { id: uploadId } = await uploadFile(uri, 'document');
      await saveDocument({ kind, documentInput: { uploadId } }).unwrap();
    } catch (error) {
      setFailure({ message: getErrorMessage(error), uri });
    } finally {
      setIsUploading(false);
    }
  }

  async function pickFile(): Promise<void> {
    try {
      const { assets } = await getDocumentAsync({ type: [PDF_MIME_TYPE, 'image/*'] });
      if (!assets?.[0]) return;
      const { uri, mimeType } = assets[0];
      await uploadDocument(mimeType?.startsWith('image/') ? await compressPhoto(uri, files) : uri);
    } catch {
      setFailure({ message: t('documents.unreadable') });
    }
  }

  return { pickFile, uploadDocument, isUploading, failure };
}
