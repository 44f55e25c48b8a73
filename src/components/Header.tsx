import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { CompactText, Text } from './Text';

function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-outline bg-header" style={{ paddingTop: insets.top }}>
      <View className="min-h-[62px] flex-row items-center gap-3 px-4 py-2">
        <CompactText>{children}</CompactText>
      </View>
    </View>
  );
}

type HeaderProps = {
  title: string;
  /** `close` is for forms, `back` for everything else. */
  navigation?: 'back' | 'close';
  onNavigate?: () => void;
  action?: ReactNode;
};

/** The header of a screen that was opened from another. */
export function Header({
  title,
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
      <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {action}
    </HeaderBar>
  );
}

type TabHeaderProps = {
  title: string;
  /** Text above the title. When it is set, the logo is shown too. */
  subtitle?: string;
  action?: ReactNode;
};

export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  return (
    <HeaderBar>
      {subtitle && <Logo />}
      <View className="flex-1">
        {subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        <Text role="heading" variant={subtitle ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
      </View>
      {action}
    </HeaderBar>
  );
}
