import { useTranslation } from 'react-i18next';

import { api, getErrorCode, useWrite, type WriteHandle } from '@/api';

/** Deletes the block whose id `run` receives. */
export function useUnblock(): WriteHandle<string> {
  const { t } = useTranslation('moderation');
  const [deleteBlock] = api.useDeleteBlockMutation();
  return useWrite({
    label: t('unblock.label'),
    successMessage: t('unblock.done'),
    send: async (blockId: string) => {
      const { error } = await deleteBlock({ blockId });
      // `not_found` means that an earlier attempt or another device has deleted it.
      if (error && getErrorCode(error) !== 'not_found') throw error;
    },
  });
}
