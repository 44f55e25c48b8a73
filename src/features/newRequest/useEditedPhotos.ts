import { useEffect } from 'react';

import { useAdapters } from '@/adapters';

import { useDraftPhotos, type DraftPhotos } from './useDraftPhotos';
import type { RequestForm } from './validation';

type EditedPhotos = DraftPhotos & {
  /** Resolves to the upload ids of all photos, or rejects with the first failure. */
  uploadPhotos: () => Promise<string[]>;
};

/** The photos of an edit, which has no stored draft: its files are deleted when the form closes. */
export function useEditedPhotos(form: RequestForm): EditedPhotos {
  const { files } = useAdapters();
  const draftPhotos = useDraftPhotos(form);

  useEffect(
    () => () => {
      const { photos, submission } = form.getValues();
      // A save that outlives the form may still have to read a file that it has not uploaded.
      for (const { fileName, upload } of photos) {
        if (fileName !== null && (upload || !submission)) void files.deleteDraftFile(fileName);
      }
      // If that save fails, the reopened form restores these photos, without the deleted files.
      form.setValue(
        'photos',
        photos.map((photo) =>
          photo.upload ? { id: photo.id, fileName: null, upload: photo.upload } : photo,
        ),
      );
    },
    [files, form],
  );

  async function uploadPhotos(): Promise<string[]> {
    form.setValue('submission', {});
    for (const photo of form.getValues('photos')) await draftPhotos.uploadPhoto(photo);
    return form.getValues('photos').flatMap((photo) => photo.upload?.id ?? []);
  }

  return { ...draftPhotos, uploadPhotos };
}
