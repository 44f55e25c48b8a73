import { selectionAsync } from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, useMemo, type ReactElement } from 'react';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useToast } from '@/store';
import { motion } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { getTabLayout, type TabLayout } from './tabLayout';
import { Text } from './Text';
import { useColumn } from './useColumn';

type Tab = {
  name: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badge?: { count: number; accessibilityLabel: string };
};

const NOTCH_SIZE = 54;
/** The height by which the disc's notch extends above the bar. */
export const TAB_DISC_OVERHANG = 18;
// iOS has the large content viewer only at its accessibility text sizes, which start at this scale.
const LARGE_CONTENT_MIN_FONT_SCALE = 1.78;

type TabButtonProps = Pick<BottomTabBarProps, 'navigation'> & {
  tab: Tab;
  routeKey: string | undefined;
  isActive: boolean;
  layout: TabLayout;
};

// Memoised, because the navigator renders the bar three times for each change of tab.
const TabButton = memo(function TabButton({
  tab,
  routeKey,
  isActive,
  layout,
  navigation,
}: TabButtonProps): ReactElement {
  const showToast = useToast();
  const { fontScale } = useWindowDimensions();
  const hasLabel = isActive || layout.hasInactiveLabels;
  const hasLargeContentViewer = Platform.OS === 'ios' && fontScale >= LARGE_CONTENT_MIN_FONT_SCALE;

  function selectTab(): void {
    // The active tab's list scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (isActive) return;
    void selectionAsync();
    navigation.navigate(tab.name);
  }

  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={tab.badge?.accessibilityLabel ?? tab.label}
      onPress={selectTab}
      // A long press names the tab, in the system's large content viewer or else in a toast.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      onLongPress={
        hasLabel || hasLargeContentViewer ? undefined : () => showToast(tab.label, 'info')
      }
      className="items-center justify-center gap-1 pb-1 pt-3 active:opacity-60"
      style={{ width: isActive ? layout.activeWidth : layout.inactiveWidth }}
    >
      <View className={hasLabel ? 'h-6' : 'pb-2'}>
        {!isActive && <Icon name={tab.icon} size={hasLabel ? 24 : 30} color="textSecondary" />}
        {!isActive && tab.badge && (
          <CountBadge count={tab.badge.count} className="absolute -top-1.5 left-3.5" />
        )}
      </View>
      {hasLabel && (
        // With a line height, `adjustsFontSizeToFit` can shrink a label that fits to 4 pt on iOS.
        <Text
          variant="captionBold"
          color={isActive ? 'text' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={layout.labelMaxFontScale}
          style={{ fontSize: layout.labelFontSize }}
        >
          {tab.label}
        </Text>
      )}
    </Pressable>
  );
});

/** Marks the active tab with an animated disc, inside a notch of the background colour. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const { width, inset } = useColumn();
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => getTabLayout({ barWidth: width, tabCount: tabs.length, fontScale }),
    [fontScale, tabs.length, width],
  );
  const discOffset =
    inset + state.index * layout.inactiveWidth + (layout.activeWidth - NOTCH_SIZE) / 2;
  const discStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(discOffset, motion.tabSpring) }],
  }));
  const activeTab = tabs[state.index];

  return (
    <View
      className="border-t border-outline bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <Animated.View
        style={[{ position: 'absolute', top: -TAB_DISC_OVERHANG, left: 0 }, discStyle]}
      >
        <View
          className="items-center justify-center rounded-full bg-background"
          style={{ width: NOTCH_SIZE, height: NOTCH_SIZE }}
        >
          <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
            {activeTab && <Icon name={activeTab.activeIcon} size={22} color="onPrimary" />}
          </View>
        </View>
      </Animated.View>
      <View role="tablist" className="flex-row" style={{ marginHorizontal: inset }}>
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            routeKey={state.routes[index]?.key}
            isActive={index === state.index}
            layout={layout}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
