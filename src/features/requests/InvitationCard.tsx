import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useOnlineGuard, useWrite, type Invitation } from '@/api';
import { ActionRow, Avatar, Button, ConfirmDialog, HeroCard, Text } from '@/components';
import { getFirstName } from '@/utils/text';

type InvitationCardProps = { requestId: string; invitation: Invitation };

/** The state of a direct request, and the way to open it to everyone nearby. */
export function InvitationCard({ requestId, invitation }: InvitationCardProps): ReactElement {
  const { t } = useTranslation(['rebooking', 'errors']);
  const guardOnline = useOnlineGuard();
  const [isConfirming, setIsConfirming] = useState(false);
  const [publishRequest] = api.usePublishRequestMutation();
  const publishing = useWrite({
    id: `request:${requestId}`,
    label: t('publish.action'),
    send: (_input: void, idempotencyKey) =>
      publishRequest({ requestId, 'Idempotency-Key': idempotencyKey }).unwrap(),
    onSuccess: () => setIsConfirming(false),
  });
  const { professional, status } = invitation;
  const name = getFirstName(professional.displayName);
  const publishAction = {
    icon: 'account-group-outline',
    label: t('publish.action'),
    onPress: () => guardOnline(t('errors:codes.offline'), () => setIsConfirming(true)),
  } as const;

  return (
    <>
      {status === 'offered' ? (
        <ActionRow {...publishAction} />
      ) : (
        <HeroCard>
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="title" color="onSecondary" className="flex-1">
              {t(`invitation.${status}.title`, { name })}
            </Text>
            <Avatar name={professional.displayName} image={professional.avatar} />
          </View>
          <Text color="onSecondaryMuted">{t(`invitation.${status}.message`)}</Text>
          <Button {...publishAction} variant={status === 'pending' ? 'onHero' : 'primary'} />
        </HeroCard>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('publish.title')}
          message={t('publish.message')}
          confirmLabel={t('publish.confirm')}
          isLoading={publishing.isRunning}
          onConfirm={publishing.run}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
