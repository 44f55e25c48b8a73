import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_BADGE_COUNT = 99;

const VARIANT_CLASSES = { tonal: 'bg-surface-variant', overlay: 'bg-surface/90', plain: '' };

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'tonal',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} />
      {badgeCount > 0 && (
        <View className="absolute -right-0.5 -top-0.5 min-w-[18px] items-center rounded-full bg-badge px-1">
          <Text variant="captionBold" color="onBadge" maxFontSizeMultiplier={1.3}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
