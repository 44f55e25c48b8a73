import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useOnlineGuard, useWrite } from '@/api';
import { ActionRow, ConfirmDialog } from '@/components';
import { goBack } from '@/utils/navigation';

export function DeclineRow({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation(['rebooking', 'errors']);
  const guardOnline = useOnlineGuard();
  const [isConfirming, setIsConfirming] = useState(false);
  const [declineRequest] = api.useDeclineRequestMutation();
  const declining = useWrite({
    id: `request:${requestId}`,
    label: t('decline.confirm'),
    successMessage: t('decline.done'),
    send: (_input: void, idempotencyKey) =>
      declineRequest({ requestId, 'Idempotency-Key': idempotencyKey }).unwrap(),
    onSuccess: goBack,
  });
  return (
    <>
      <ActionRow
        isDestructive
        icon="close-circle-outline"
        label={t('decline.action')}
        onPress={() => guardOnline(t('errors:codes.offline'), () => setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('decline.title')}
          message={t('decline.message')}
          confirmLabel={t('decline.confirm')}
          isLoading={declining.isRunning || declining.hasSucceeded}
          onConfirm={declining.run}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
