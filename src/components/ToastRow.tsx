import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Toast } from '@/store/toast';
import { motion } from '@/theme';

import { Icon, type IconName } from './Icon';
import { CompactText, Text } from './Text';

const TOAST_ICONS: Record<Toast['tone'], IconName> = {
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
  offline: 'wifi-off',
  info: 'information-outline',
};

export function ToastRow({ toast }: { toast: Toast }): ReactElement {
  return (
    <Animated.View entering={FadeIn.duration(motion.transitionDurationMs)}>
      <View role="alert" className="flex-row items-center gap-2.5 rounded-card bg-text px-3.5 py-3">
        <Icon name={TOAST_ICONS[toast.tone]} color="surface" />
        <CompactText>
          <Text color="surface" className="flex-1">
            {toast.message}
          </Text>
        </CompactText>
      </View>
    </Animated.View>
  );
}
