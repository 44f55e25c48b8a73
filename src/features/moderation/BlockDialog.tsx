import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useWrite, type BlockTargetType } from '@/api';
import { ConfirmDialog, Icon, Text } from '@/components';
import { useAccount } from '@/store';

const EFFECTS = [
  { name: 'offers', icon: 'tag-off-outline' },
  { name: 'messages', icon: 'message-off-outline' },
  { name: 'appointments', icon: 'calendar-check-outline' },
  { name: 'undo', icon: 'cog-outline' },
] as const;

type BlockDialogProps = {
  targetType: BlockTargetType;
  targetId: string;
  /** Omitted for a client whose name was never shared. */
  name?: string;
  onClose: () => void;
  onBlocked?: () => void;
};

export function BlockDialog({
  targetType,
  targetId,
  name,
  onClose,
  onBlocked,
}: BlockDialogProps): ReactElement {
  const { t } = useTranslation('moderation');
  const blockedRole = useAccount().role === 'client' ? 'professional' : 'client';
  const [createBlock] = api.useCreateBlockMutation();
  const blocking = useWrite({
    id: `block:${targetId}`,
    label: t('block.confirm'),
    successMessage: t('block.done'),
    send: (_input: void, idempotencyKey) =>
      createBlock({
        blockInput: { targetType, targetId },
        'Idempotency-Key': idempotencyKey,
      }).unwrap(),
    onSuccess: () => {
      onClose();
      onBlocked?.();
    },
  });

  return (
    <ConfirmDialog
      isDestructive
      title={name ? t('block.namedTitle', { name }) : t(`block.titles.${blockedRole}`)}
      message={t(`block.messages.${blockedRole}`)}
      confirmLabel={t('block.confirm')}
      isLoading={blocking.isRunning}
      onConfirm={blocking.run}
      onDismiss={onClose}
    >
      <View className="gap-2.5 py-1">
        {EFFECTS.map((effect) => (
          <View key={effect.name} className="flex-row items-center gap-2.5">
            <Icon name={effect.icon} color="textSecondary" />
            <Text className="flex-1">{t(`block.effects.${effect.name}`)}</Text>
          </View>
        ))}
      </View>
    </ConfirmDialog>
  );
}
