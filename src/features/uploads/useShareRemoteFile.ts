import NetInfo from '@react-native-community/netinfo';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useAction, useFileAccess, useOnlineGuard } from '@/api';
import { useToast } from '@/store';

type RemoteFile = { path: string; fileName: string; mimeType: string };

/** Returns a function that downloads the file from the API and opens the share sheet. */
export function useShareRemoteFile({
  path,
  fileName,
  mimeType,
}: RemoteFile): [shareFile: () => void, isDownloading: boolean] {
  const { t } = useTranslation(['writes', 'errors']);
  const { files } = useAdapters();
  const { apiUrl, headers } = useFileAccess();
  const showToast = useToast();
  const guardOnline = useOnlineGuard();

  const [downloadAndShare, isDownloading] = useAction(async () => {
    try {
      await files.shareRemoteFile({ url: apiUrl + path, headers, fileName, mimeType });
    } catch {
      // expo-file-system rejects with the same error code for a network failure and an HTTP error.
      showToast(t('downloadFailed'), 'error');
      void NetInfo.refresh();
    }
  });

  return [() => guardOnline(t('errors:codes.offline'), downloadAndShare), isDownloading];
}
