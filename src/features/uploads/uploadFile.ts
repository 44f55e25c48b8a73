import { api, type FileLink, type UploadPurpose } from '@/api';
import type { AppThunk } from '@/store';

/** Uploads the local file at `uri`, and rejects with an ApiError. */
export function uploadFile(uri: string, purpose: UploadPurpose): AppThunk<Promise<FileLink>> {
  return async (dispatch, _getState, { adapters: { files } }) => {
    const bodyCreateUpload = { file: await files.createUploadPart(uri), purpose };
    const upload = api.endpoints.createUpload.initiate({ bodyCreateUpload }, { track: false });
    return dispatch(upload).unwrap();
  };
}
