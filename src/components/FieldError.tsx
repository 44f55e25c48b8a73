import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-start gap-1">
      <Icon name="alert-circle-outline" size={16} color="error" />
      <Text variant="caption" color="error" className="shrink">
        {message}
      </Text>
    </View>
  );
}
