import { useCallback } from 'react';

import { useAdapters } from '@/adapters';
import { api, type FileLink, type UploadPurpose } from '@/api';
import { useAppDispatch } from '@/store';

/** Returns a function that uploads the local file at `uri`, and rejects with an ApiError. */
export function useUploadFile(): (uri: string, purpose: UploadPurpose) => Promise<FileLink> {
  const dispatch = useAppDispatch();
  const { files } = useAdapters();
  return useCallback(
    async (uri, purpose) => {
      const bodyCreateUpload = { file: await files.createUploadPart(uri), purpose };
      return dispatch(
        api.endpoints.createUpload.initiate({ bodyCreateUpload }, { track: false }),
      ).unwrap();
    },
    [dispatch, files],
  );
}
