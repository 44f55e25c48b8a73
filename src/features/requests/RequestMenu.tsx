import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useOnlineGuard, useWrite, type ClientRequest } from '@/api';
import { ConfirmDialog, OverflowMenu } from '@/components';

import { useOpenRequestForm } from './useOpenRequestForm';

export function RequestMenu({ request }: { request: ClientRequest }): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const guardOnline = useOnlineGuard();
  const openRequestForm = useOpenRequestForm();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelRequest] = api.useCancelRequestMutation();
  const cancellation = useWrite({
    id: `request:${request.id}`,
    label: t('cancel.action'),
    successMessage: t('cancel.done'),
    send: () => cancelRequest({ requestId: request.id }).unwrap(),
    onSuccess: () => setIsConfirming(false),
  });
  const canCancel = request.actions.includes('cancel');

  return (
    <>
      <OverflowMenu
        items={[
          request.actions.includes('duplicate') && {
            icon: 'refresh',
            label: t('common:postAgain'),
            onPress: () => openRequestForm(request.id),
          },
          canCancel && {
            icon: 'close-circle-outline',
            label: t('cancel.action'),
            isDestructive: true,
            onPress: () => guardOnline(t('offline.cancel'), () => setIsConfirming(true)),
          },
        ]}
      />
      {isConfirming && canCancel && (
        <ConfirmDialog
          isDestructive
          title={t('cancel.title')}
          message={t(request.offerCount > 0 ? 'cancel.messageWithOffers' : 'cancel.message')}
          confirmLabel={t('cancel.action')}
          dismissLabel={t('cancel.keep')}
          isLoading={cancellation.isRunning}
          onConfirm={cancellation.run}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
