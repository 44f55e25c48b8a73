import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { api, getErrorMessage, LIMITS, type DocumentKind } from '@/api';
import { compressPhoto } from '@/features/uploads/compressPhoto';
import { PDF_MIME_TYPE } from '@/features/uploads/DocumentTile';
import { useUploadFile } from '@/features/uploads/useUploadFile';

// Checked here too, because sending a file that the server will refuse can outlast the timeout.
const MAX_DOCUMENT_BYTES = LIMITS.createUpload.maxBytes;

type DocumentUpload = {
  pickFile: () => Promise<void>;
  uploadDocument: (uri: string) => Promise<void>;
  isUploading: boolean;
  /** `uri` is set when the file was readable, so that it can be sent again. */
  failure: { message: string; uri?: string } | null;
};

export function useDocumentUpload(kind: DocumentKind): DocumentUpload {
  const { t } = useTranslation(['profileEditor', 'errors']);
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
      setIsUploading(true);
      const { uri, mimeType, size = 0 } = assets[0];
      if (mimeType?.startsWith('image/')) await uploadDocument(await compressPhoto(uri, files));
      else if (size > MAX_DOCUMENT_BYTES) setFailure({ message: t('errors:codes.body_too_large') });
      else await uploadDocument(uri);
    } catch {
      setFailure({ message: t('documents.unreadable') });
    } finally {
      setIsUploading(false);
    }
  }

  return { pickFile, uploadDocument, isUploading, failure };
}
