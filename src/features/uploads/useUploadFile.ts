import { useCallback } from 'react';

import type { FileLink, UploadPurpose } from '@/api';
import { useAppDispatch } from '@/store';

import { uploadFile } from './uploadFile';

export function useUploadFile(): (uri: string, purpose: UploadPurpose) => Promise<FileLink> {
  const dispatch = useAppDispatch();
  return useCallback((uri, purpose) => dispatch(uploadFile(uri, purpose)), [dispatch]);
}
