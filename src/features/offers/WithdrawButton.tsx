import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useWrite } from '@/api';
import { Button, ConfirmDialog } from '@/components';

import { getOfferWriteId } from './offerWriteId';

export function WithdrawButton({ offerId }: { offerId: string }): ReactElement {
  const { t } = useTranslation('offers');
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawOffer] = api.useWithdrawOfferMutation();
  const withdrawal = useWrite({
    id: getOfferWriteId(requestId),
    label: t('withdraw.confirm'),
    successMessage: t('withdraw.done'),
    send: (_input: void, idempotencyKey) =>
      withdrawOffer({ offerId, 'Idempotency-Key': idempotencyKey }).unwrap(),
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <>
      <Button
        variant="tonal"
        label={t('withdraw.action')}
        onPress={() => setIsConfirming(true)}
        className="shrink"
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
