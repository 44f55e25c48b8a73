import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { CompactText, Text } from './Text';
import { useColumn } from './useColumn';
import { useHasLargeText } from './useHasLargeText';

function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { inset } = useColumn();
  return (
    <View
      className="border-b border-outline bg-header"
      style={{ paddingTop: insets.top, paddingHorizontal: inset }}
    >
      <View className="min-h-[62px] flex-row items-center gap-3 px-4 py-2">
        <CompactText>{children}</CompactText>
      </View>
    </View>
  );
}

type HeaderProps = {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  /** `close` is for forms, `back` for everything else. */
  navigation?: 'back' | 'close';
  onNavigate?: () => void;
  action?: ReactNode;
};

/** The header of a screen that was opened from another. */
export function Header({
  title,
  subtitle,
  leading,
  navigation = 'back',
  onNavigate = goBack,
  action,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <IconButton
        icon={navigation === 'back' ? 'arrow-left' : 'close'}
        accessibilityLabel={t(navigation)}
        onPress={onNavigate}
      />
      {leading}
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </HeaderBar>
  );
}

type TabHeaderProps = {
  title: string;
  /** Text above the title. */
  subtitle?: string;
  /** Shown before the title, such as the logo or an avatar. */
  leading?: ReactNode;
  action?: ReactNode;
};

export function TabHeader({ title, subtitle, leading, action }: TabHeaderProps): ReactElement {
  const isTitleSmall = useHasLargeText() || subtitle !== undefined;
  return (
    <HeaderBar>
      {leading}
      <View className="flex-1">
        {subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        <Text role="heading" variant={isTitleSmall ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
      </View>
      {action}
    </HeaderBar>
  );
}
