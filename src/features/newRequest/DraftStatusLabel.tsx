import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, useHasLargeText } from '@/components';

import type { DraftStatus } from './useDraftStorage';

export function DraftStatusLabel({ status }: { status: DraftStatus }): ReactElement | null {
  const { t } = useTranslation('newRequest');
  const hasLargeText = useHasLargeText();
  if (status === 'unchanged') return null;
  const color = status === 'saved' ? 'textSecondary' : 'error';
  const label = t(`draft.${status}`);
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      className="max-w-[32%] flex-row items-center gap-1"
    >
      <Icon name={status === 'saved' ? 'check' : 'alert-circle-outline'} size={16} color={color} />
      {!hasLargeText && (
        <Text variant="caption" color={color} className="shrink">
          {label}
        </Text>
      )}
    </View>
  );
}
