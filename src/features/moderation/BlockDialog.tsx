import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useAction, type BlockTargetType } from '@/api';
import { ConfirmDialog, Icon, Text } from '@/components';
import { useAccount, useToast } from '@/store';

const EFFECTS = [
  { name: 'offers', icon: 'tag-off-outline' },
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
  const showToast = useToast();
  const [createBlock] = api.useCreateBlockMutation();
  const [blockPerson, isBlocking] = useAction(async () => {
    await createBlock({ blockInput: { targetType, targetId } }).unwrap();
    showToast(t('block.done'));
    onClose();
    onBlocked?.();
  });

  return (
    <ConfirmDialog
      isDestructive
      title={name ? t('block.namedTitle', { name }) : t(`block.titles.${blockedRole}`)}
      message={t(`block.messages.${blockedRole}`)}
      confirmLabel={t('block.confirm')}
      isLoading={isBlocking}
      onConfirm={blockPerson}
      onDismiss={onClose}
    >
      <View className="gap-2.5 rounded-tile bg-surface-variant p-3">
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
