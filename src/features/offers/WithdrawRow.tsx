import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useWrite } from '@/api';
import { ActionRow, ConfirmDialog } from '@/components';

import { getOfferWriteId } from './offerWriteId';

type WithdrawRowProps = { offerId: string; requestId: string };

export function WithdrawRow({ offerId, requestId }: WithdrawRowProps): ReactElement {
  const { t } = useTranslation('offers');
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawOffer] = api.useWithdrawOfferMutation();
  const withdrawal = useWrite({
    id: getOfferWriteId(requestId),
    label: t('withdraw.confirm'),
    // The card shows the offer as pending until its request is refetched.
    successMessage: t('withdraw.done'),
    send: (_input: void, idempotencyKey) =>
      withdrawOffer({ offerId, 'Idempotency-Key': idempotencyKey }).unwrap(),
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <>
      <ActionRow
        isDestructive
        icon="undo-variant"
        label={t('withdraw.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('withdraw.title')}
          message={t('withdraw.message')}
          confirmLabel={t('withdraw.confirm')}
          dismissLabel={t('withdraw.keep')}
          isLoading={withdrawal.isRunning}
          onConfirm={withdrawal.run}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
