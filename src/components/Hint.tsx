import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type HintProps = { icon: IconName; message: string };

/** A remark without a background, for information that needs no action. A warning is a `Notice`. */
export function Hint({ icon, message }: HintProps): ReactElement {
  return (
    <View className="flex-row items-start gap-2 px-1">
      <Icon isInline name={icon} size={17} color="textSecondary" />
      <Text variant="caption" color="textSecondary" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
