import { getDocumentAsync } from 'expo-document-picker';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { api, getErrorMessage, LIMITS, type DocumentKind } from '@/api';
import { compressPhoto } from '@/features/uploads/compressPhoto';
import { PDF_MIME_TYPE } from '@/features/uploads/DocumentTile';
import { useUploadFile } from '@/features/uploads/useUploadFile';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectWrite, selectWrites, startWrite } from '@/store/writes';

// Checked here too, because sending a file that the server will reject can exceed the timeout.
const MAX_DOCUMENT_BYTES = LIMITS.createUpload.maxBytes;

const ID_PREFIX = 'document:';

type DocumentUpload = {
  pickFile: () => Promise<void>;
  uploadDocument: (uri: string) => void;
  isUploading: boolean;
  /** `retry` is set if the file was readable. */
  failure: { message: string; retry?: () => void } | null;
};

export function useIsUploadingDocument(): boolean {
  return useAppSelector((state) =>
    selectWrites(state).some(({ id, status }) => id.startsWith(ID_PREFIX) && status === 'running'),
  );
}

/** The upload continues after the screen closes, and is shown again when it reopens. */
export function useDocumentUpload(kind: DocumentKind): DocumentUpload {
  const { t } = useTranslation(['profileEditor', 'errors']);
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const { files } = useAdapters();
  const uploadFile = useUploadFile();
  const [saveDocument] = api.useSaveDocumentMutation();
  const id = ID_PREFIX + kind;
  const write = useAppSelector((state) => selectWrite(state, id));
  const [isPreparing, setIsPreparing] = useState(false);
  const [fileError, setFileError] = useState<string>();

  function uploadDocument(uri: string): void {
    async function send(): Promise<void> {
      const { id: uploadId } = await uploadFile(uri, 'document');
      await saveDocument({ kind, documentInput: { uploadId } }).unwrap();
    }
    const label = t(`documents.kinds.${kind}`);
    const successMessage = t('documents.uploaded', { label });
    setFileError(undefined);
    void dispatch(startWrite({ id, label, successMessage, pathname, send }));
  }

  async function pickFile(): Promise<void> {
    try {
      const { assets } = await getDocumentAsync({ type: [PDF_MIME_TYPE, 'image/*'] });
      if (!assets?.[0]) return;
      setIsPreparing(true);
      const { uri, mimeType, size = 0 } = assets[0];
      if (mimeType?.startsWith('image/')) uploadDocument(await compressPhoto(uri, files));
      else if (size > MAX_DOCUMENT_BYTES) setFileError(t('errors:codes.body_too_large'));
      else uploadDocument(uri);
    } catch {
      setFileError(t('documents.unreadable'));
    } finally {
      setIsPreparing(false);
    }
  }

  function getFailure(): DocumentUpload['failure'] {
    if (fileError) return { message: fileError };
    if (write?.status !== 'failed') return null;
    return { message: getErrorMessage(write.error), retry: () => void dispatch(startWrite(write)) };
  }

  const isUploading = isPreparing || write?.status === 'running';
  return { pickFile, uploadDocument, isUploading, failure: getFailure() };
}
