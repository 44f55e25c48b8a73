import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FailedUploadCard } from './FailedUploadCard';
import type { DraftPhotos } from './useDraftPhotos';
import type { RequestForm } from './validation';

type FailedUploadsProps = { form: RequestForm; draftPhotos: DraftPhotos };

export function FailedUploads({ form, draftPhotos }: FailedUploadsProps): ReactElement {
  const photos = useWatch({ control: form.control, name: 'photos' });
  return (
    <>
      {photos.map(
        (photo, index) =>
          draftPhotos.uploadErrors[photo.id] && (
            <FailedUploadCard
              key={photo.id}
              photo={photo}
              position={index + 1}
              draftPhotos={draftPhotos}
            />
          ),
      )}
    </>
  );
}
