import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider, Icon, Text, type IconName } from '@/components';

type CardNoteProps = {
  icon: IconName;
  color?: 'warning' | 'textSecondary';
  title: string;
  text: string;
};

/** A section of a card below a hairline, such as the reason for a report. */
export function CardNote({
  icon,
  color = 'textSecondary',
  title,
  text,
}: CardNoteProps): ReactElement {
  return (
    <>
      <Divider />
      <View className="flex-row gap-2">
        <Icon name={icon} size={18} color={color} />
        <View className="flex-1 gap-0.5">
          <Text variant="captionBold" color={color}>
            {title}
          </Text>
          <Text>{text}</Text>
        </View>
      </View>
    </>
  );
}
