import { selectionAsync } from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColumn } from './useColumn';
import { useToastClearance } from './useToastClearance';

type Tab = {
  name: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badge?: { count: number; accessibilityLabel: string };
};

const NOTCH_SIZE = 54;
const NOTCH_TOP = -18;
// At larger scales, labels shrink to fit by different amounts and touch each other.
const LABEL_MAX_FONT_SCALE = 1.1;

/** Marks the active tab with an animated disc, inside a notch of the background colour. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const { width, inset } = useColumn();
  const onLayout = useToastClearance(-insets.bottom);
  const tabWidth = width / tabs.length;
  const discOffset = inset + (state.index + 0.5) * tabWidth - NOTCH_SIZE / 2;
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
      onLayout={onLayout}
    >
      <Animated.View style={[{ position: 'absolute', top: NOTCH_TOP, left: 0 }, discStyle]}>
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
          return (
            <Pressable
              key={tab.name}
              role="tab"
              aria-selected={isActive}
              aria-label={tab.badge?.accessibilityLabel ?? tab.label}
              onPress={() => selectTab(index)}
              className="flex-1 items-center gap-1 pb-1 pt-3 active:opacity-60"
            >
              <View className="h-6">
                {!isActive && <Icon name={tab.icon} size={24} color="textSecondary" />}
                {!isActive && tab.badge && (
                  <CountBadge count={tab.badge.count} className="absolute -top-1.5 left-3.5" />
                )}
              </View>
              <Text
                variant="captionBold"
                color={isActive ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
                style={tabWidth < 76 && { fontSize: 11 }}
              >
                {tab.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
