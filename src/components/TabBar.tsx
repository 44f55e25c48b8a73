import { selectionAsync } from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useToast } from '@/store';
import { motion } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { getTabLayout } from './tabLayout';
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

/** Marks the active tab with an animated disc, inside a notch of the background colour. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const { width, inset } = useColumn();
  const { fontScale } = useWindowDimensions();
  const showToast = useToast();
  const layout = getTabLayout({ barWidth: width, tabCount: tabs.length, fontScale });
  const discOffset =
    inset + state.index * layout.inactiveWidth + (layout.activeWidth - NOTCH_SIZE) / 2;
  const discStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(discOffset, motion.tabSpring) }],
  }));
  const activeTab = tabs[state.index];

  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // The active tab's list scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index === state.index) return;
    void selectionAsync();
    navigation.navigate(route.name);
  }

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
        {tabs.map((tab, index) => {
          const isActive = index === state.index;
          const hasLabel = isActive || layout.hasInactiveLabels;
          return (
            <Pressable
              key={tab.name}
              role="tab"
              aria-selected={isActive}
              aria-label={tab.badge?.accessibilityLabel ?? tab.label}
              onPress={() => selectTab(index)}
              // A long press names the tab: on iOS in the system's large content viewer.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={tab.label}
              onLongPress={
                hasLabel || Platform.OS === 'ios' ? undefined : () => showToast(tab.label, 'info')
              }
              className="items-center justify-center gap-1 pb-1 pt-3 active:opacity-60"
              style={{ width: isActive ? layout.activeWidth : layout.inactiveWidth }}
            >
              <View className={hasLabel ? 'h-6' : 'pb-2'}>
                {!isActive && (
                  <Icon name={tab.icon} size={hasLabel ? 24 : 30} color="textSecondary" />
                )}
                {!isActive && tab.badge && (
                  <CountBadge count={tab.badge.count} className="absolute -top-1.5 left-3.5" />
                )}
              </View>
              {hasLabel && (
                <Text
                  variant="captionBold"
                  color={isActive ? 'text' : 'textSecondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={layout.labelMaxFontScale}
                  style={{ fontSize: layout.labelFontSize }}
                >
                  {tab.label}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
