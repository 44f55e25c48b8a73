import { useRef, useState } from 'react';

import { useAdapters } from '@/adapters';
import { getErrorMessage, LIMITS } from '@/api';
import { useUploadFile } from '@/features/uploads/useUploadFile';

import type { DraftPhoto } from './draft';
import type { RequestForm } from './validation';

export const MAX_PHOTO_COUNT = LIMITS.RequestInput.photoIds.maxItems;

export type DraftPhotos = {
  /** The message of each photo's last failed upload, by photo id. */
  uploadErrors: Record<string, string | undefined>;
  addPhoto: (uri: string) => Promise<void>;
  removePhoto: (photo: DraftPhoto) => Promise<void>;
  /** Rejects with the upload's error, after recording it in `uploadErrors`. */
  uploadPhoto: (photo: DraftPhoto) => Promise<void>;
  /** Clears the upload of each photo that has a file to upload again. */
  resetUploads: () => void;
};

export function useDraftPhotos(form: RequestForm): DraftPhotos {
  const { files } = useAdapters();
  const uploadFile = useUploadFile();
  const [uploadErrors, setUploadErrors] = useState<DraftPhotos['uploadErrors']>({});
  const runningUploads = useRef(new Map<string, Promise<void>>());

  function updatePhotos(update: (photos: DraftPhoto[]) => DraftPhoto[]): void {
    form.setValue('photos', update(form.getValues('photos')), { shouldValidate: true });
  }

  async function addPhoto(uri: string): Promise<void> {
    // A second selection can start while the first is still being compressed.
    if (form.getValues('photos').length >= MAX_PHOTO_COUNT) return;
    const fileName = await files.saveDraftFile(uri);
    updatePhotos((photos) => [...photos, { id: fileName, fileName, upload: null }]);
  }

  async function removePhoto({ id, fileName }: DraftPhoto): Promise<void> {
    updatePhotos((photos) => photos.filter((photo) => photo.id !== id));
    if (fileName !== null) await files.deleteDraftFile(fileName);
  }

  async function sendPhoto({ id, fileName, upload: existingUpload }: DraftPhoto): Promise<void> {
    if (fileName === null || existingUpload) return;
    try {
      const upload = await uploadFile(files.getDraftFileUri(fileName), 'request');
      updatePhotos((photos) =>
        photos.map((photo) => (photo.id === id ? { id, fileName, upload } : photo)),
      );
      setUploadErrors((errors) => ({ ...errors, [id]: undefined }));
    } catch (error) {
      setUploadErrors((errors) => ({ ...errors, [id]: getErrorMessage(error) }));
      throw error;
    }
  }

  /** Joins an upload of `photo` that is already running, as when posting follows a retry. */
  function uploadPhoto(photo: DraftPhoto): Promise<void> {
    const uploads = runningUploads.current;
    const upload =
      uploads.get(photo.id) ?? sendPhoto(photo).finally(() => uploads.delete(photo.id));
    uploads.set(photo.id, upload);
    return upload;
  }

  function resetUploads(): void {
    updatePhotos((photos) =>
      photos.map((photo) => (photo.fileName === null ? photo : { ...photo, upload: null })),
    );
  }

  return { uploadErrors, addPhoto, removePhoto, uploadPhoto, resetUploads };
}
