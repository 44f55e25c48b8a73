import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_STYLES, type Tone } from './tones';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { background, color } = TONE_STYLES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-lg px-2 py-[3px] ${background}`}
    >
      {icon && <Icon isInline name={icon} size={14} color={color} />}
      <Text variant="captionBold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
