import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { ConversationDetail } from '@/api';
import { Button, Icon, Text } from '@/components';
import { usePartyRole } from '@/features/appointments/usePartyRole';
import { useColors } from '@/theme';

import type { OlderMessages } from './useOlderMessages';

type HistoryStartProps = { conversation: ConversationDetail; older: OlderMessages };

/** What is above the oldest loaded message: the way to earlier ones, or else who sees what. */
export function HistoryStart({ conversation, older }: HistoryStartProps): ReactElement | null {
  const { t } = useTranslation(['messages', 'common']);
  const colors = useColors();
  const role = usePartyRole();
  if (older.status === 'failed') {
    return (
      <Button variant="text" icon="refresh" label={t('history.retry')} onPress={older.loadOlder} />
    );
  }
  if (older.status !== 'complete') {
    return (
      <View className="py-4">
        <ActivityIndicator color={colors.textSecondary} aria-label={t('common:loading')} />
      </View>
    );
  }
  const { appointment, isClientNamed, closedReason } = conversation;
  if (closedReason) return null;
  const unbookedText = t(`intro.${isClientNamed ? 'named' : 'anonymous'}.${role}`);
  return (
    <View className="items-center gap-1 px-4 pb-1 pt-4">
      <Icon name="shield-check-outline" color="textSecondary" />
      <Text variant="caption" color="textSecondary" className="text-center">
        {appointment ? t('intro.booked') : unbookedText}
      </Text>
    </View>
  );
}
