import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components';

import type { DraftStatus } from './draftStorage';

export function DraftStatusLabel({ status }: { status: DraftStatus }): ReactElement | null {
  const { t } = useTranslation('newRequest');
  if (status === 'unchanged') return null;
  const color = status === 'saved' ? 'textSecondary' : 'error';
  return (
    <View className="max-w-[32%] flex-row items-center gap-1">
      <Icon name={status === 'saved' ? 'check' : 'alert-circle-outline'} size={16} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.3} className="shrink">
        {t(`draft.${status}`)}
      </Text>
    </View>
  );
}
