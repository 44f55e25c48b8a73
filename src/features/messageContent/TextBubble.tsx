import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';

type TextBubbleProps = {
  text: string;
  isOwn: boolean;
  /** Flattens the corner that faces the sender's previous message. */
  continuesGroup?: boolean;
  isSelectable?: boolean;
};

export function TextBubble({
  text,
  isOwn,
  continuesGroup = false,
  isSelectable = false,
}: TextBubbleProps): ReactElement {
  const side = isOwn
    ? 'rounded-br-md bg-secondary'
    : 'rounded-bl-md border border-outline bg-surface';
  const groupCorner = isOwn ? 'rounded-tr-md' : 'rounded-tl-md';
  return (
    <View
      className={`max-w-full rounded-[18px] px-3.5 py-2 ${side} ${continuesGroup ? groupCorner : ''}`}
    >
      <Text variant="bodyLarge" color={isOwn ? 'onSecondary' : 'text'} selectable={isSelectable}>
        {text}
      </Text>
    </View>
  );
}
