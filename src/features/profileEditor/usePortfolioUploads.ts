import { randomUUID } from 'expo-crypto';
import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { api, type PortfolioImage } from '@/api';
import { useUploadFile } from '@/features/uploads/useUploadFile';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectWrites, startWrite, writeRemoved, type Write } from '@/store/writes';

// One photo is sent at a time, so that none times out on a slow connection.
const QUEUE_NAME = 'portfolio';
const ID_PREFIX = 'portfolio:';

export type PortfolioUpload = Pick<Write, 'status' | 'error'> & {
  uri: string;
  retry: () => void;
  discard: () => void;
};

type PortfolioUploads = {
  /** The unfinished uploads, oldest first, including those of an earlier visit to the screen. */
  uploads: PortfolioUpload[];
  startUpload: (uri: string) => void;
};

export function usePortfolioUploads(): PortfolioUploads {
  const { t } = useTranslation('profileEditor');
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const uploadFile = useUploadFile();
  const [addPortfolioImage] = api.useAddPortfolioImageMutation();
  const writes = useAppSelector(selectWrites).filter(({ queueName }) => queueName === QUEUE_NAME);

  function addToCachedList(image: PortfolioImage): void {
    dispatch(
      api.util.updateQueryData('listPortfolio', undefined, (page) => {
        page.items = [image, ...page.items.filter(({ id }) => id !== image.id)];
      }),
    );
  }

  function startUpload(uri: string): void {
    const idempotencyKey = randomUUID();
    // Kept for a retry, which must send the same body with `idempotencyKey`.
    let uploadId: string | undefined;

    async function send(): Promise<void> {
      uploadId ??= (await uploadFile(uri, 'portfolio')).id;
      const addition = addPortfolioImage({
        portfolioInput: { uploadId },
        'Idempotency-Key': idempotencyKey,
      });
      addToCachedList(await addition.unwrap());
    }

    void dispatch(
      startWrite({
        id: ID_PREFIX + uri,
        label: t('portfolio.add'),
        pathname,
        queueName: QUEUE_NAME,
        send,
      }),
    );
  }

  const uploads = writes.map((write) => ({
    uri: write.id.slice(ID_PREFIX.length),
    status: write.status,
    error: write.error,
    retry: () => void dispatch(startWrite(write)),
    discard: () => void dispatch(writeRemoved(write.id)),
  }));
  return { uploads, startUpload };
}
