import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useOnlineGuard, useWrite } from '@/api';
import { Button, type ButtonProps } from '@/components';

type RepostButtonProps = { requestId: string } & Pick<ButtonProps, 'variant' | 'size'>;

/** Posts the request again with one press, and opens the copy. */
export function RepostButton({ requestId, ...appearance }: RepostButtonProps): ReactElement {
  const { t } = useTranslation(['rebooking', 'requests']);
  const guardOnline = useOnlineGuard();
  const [repostRequest] = api.useRepostRequestMutation();
  const repost = useWrite({
    id: `request:${requestId}`,
    label: t('repost.action'),
    successMessage: t('repost.done'),
    send: (_input: void, idempotencyKey) =>
      repostRequest({ requestId, 'Idempotency-Key': idempotencyKey }).unwrap(),
    onSuccess: ({ id }) => router.push(`/requests/${id}`),
  });
  return (
    <Button
      {...appearance}
      icon="refresh"
      label={t('repost.action')}
      isLoading={repost.isRunning}
      onPress={() => guardOnline(t('requests:offline.post'), repost.run)}
    />
  );
}
