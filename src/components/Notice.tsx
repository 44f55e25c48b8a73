import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_STYLES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';
import { useHasLargeText } from './useHasLargeText';

type NoticeProps = {
  tone: Tone;
  icon: IconName;
  message: string;
  title?: string;
  /** True for the failure of an action, which screen readers then announce. */
  isAlert?: boolean;
  /** Usually one small button. */
  children?: ReactNode;
};

export function Notice({
  tone,
  icon,
  title,
  message,
  isAlert = tone === 'error',
  children,
}: NoticeProps): ReactElement {
  const { background, color } = TONE_STYLES[tone];
  const isStacked = useHasLargeText();
  useAnnouncement(isAlert ? [title, message].join(' ').trim() : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={`gap-2.5 rounded-tile p-3 ${background} ${tone === 'neutral' ? 'border border-outline' : ''}`}
    >
      <View className={isStacked ? 'gap-1' : 'flex-row gap-2.5'}>
        <Icon name={icon} color={color} size={isStacked ? 28 : 20} />
        <View className={isStacked ? '' : 'flex-1'}>
          {title && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          <Text color={color}>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
