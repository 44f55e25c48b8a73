import { useRef, useState } from 'react';

import { api, useErrorToast, type PortfolioImage } from '@/api';
import { useUploadFile } from '@/features/uploads/useUploadFile';
import { useAppDispatch } from '@/store';

export type PortfolioUpload = {
  uri: string;
  status: 'pending' | 'failed' | 'done';
  /** Kept after a failure, so that a retry repeats the same request and adds no duplicate. */
  uploadId?: string;
};

type PortfolioUploads = {
  uploads: PortfolioUpload[];
  /** Queues a new photo, or a failed one again. */
  enqueueUpload: (upload: Omit<PortfolioUpload, 'status'>) => void;
  discardUpload: (uri: string) => void;
  /** Removes finished uploads, so that the progress of the next batch starts at zero. */
  resetProgress: () => void;
};

/** Sends one photo at a time, so that a slow connection times none of them out. */
export function usePortfolioUploads(): PortfolioUploads {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const uploadFile = useUploadFile();
  const [addPortfolioImage] = api.useAddPortfolioImageMutation();
  const [uploads, setUploads] = useState<PortfolioUpload[]>([]);
  const queue = useRef(Promise.resolve());

  function updateUpload(uri: string, changes: Partial<PortfolioUpload>): void {
    setUploads((current) =>
      current.map((upload) => (upload.uri === uri ? { ...upload, ...changes } : upload)),
    );
  }

  function addToCachedList(image: PortfolioImage): void {
    dispatch(
      api.util.updateQueryData('listPortfolio', undefined, (page) => {
        page.items = [image, ...page.items.filter(({ id }) => id !== image.id)];
      }),
    );
  }

  async function sendUpload(uri: string, knownUploadId?: string): Promise<void> {
    try {
      const uploadId = knownUploadId ?? (await uploadFile(uri, 'portfolio')).id;
      updateUpload(uri, { uploadId });
      addToCachedList(await addPortfolioImage({ portfolioInput: { uploadId } }).unwrap());
      updateUpload(uri, { status: 'done' });
    } catch (error) {
      updateUpload(uri, { status: 'failed' });
      showError(error);
    }
  }

  return {
    uploads,
    enqueueUpload({ uri, uploadId }) {
      setUploads((current) => [
        ...current.filter((upload) => upload.uri !== uri),
        { uri, uploadId, status: 'pending' },
      ]);
      queue.current = queue.current.then(() => sendUpload(uri, uploadId));
    },
    discardUpload: (uri) => setUploads((current) => current.filter((upload) => upload.uri !== uri)),
    resetProgress: () => setUploads((current) => current.filter(({ status }) => status !== 'done')),
  };
}
