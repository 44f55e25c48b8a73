import { MIN_TOUCH_TARGET_SIZE } from '@/theme';

import { LARGE_FONT_SCALE } from './useHasLargeText';

const MAX_LABEL_FONT_SCALE = 2;

// The width of a tab that holds the longest label of any language, at a font scale of 1.
const REGULAR_LABEL = { fontSize: 12, tabWidth: 76 };
const SMALL_LABEL = { fontSize: 11, tabWidth: 66 };

type TabBarMetrics = { barWidth: number; tabCount: number; fontScale: number };

export type TabLayout = {
  activeWidth: number;
  inactiveWidth: number;
  hasInactiveLabels: boolean;
  labelFontSize: number;
  labelMaxFontScale: number;
};

/**
 * Tabs share the bar equally, and labels grow as far as they fit. When large text does not fit, only
 * the active tab has a label and takes the width for it, as in Material's "selected" label mode.
 */
export function getTabLayout({ barWidth, tabCount, fontScale }: TabBarMetrics): TabLayout {
  const labelScale = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const equalWidth = barWidth / tabCount;
  const regularWidth = REGULAR_LABEL.tabWidth * labelScale;
  if (labelScale <= LARGE_FONT_SCALE || equalWidth >= SMALL_LABEL.tabWidth * labelScale) {
    const label = equalWidth >= regularWidth ? REGULAR_LABEL : SMALL_LABEL;
    const fittingScale = equalWidth / label.tabWidth;
    return {
      activeWidth: equalWidth,
      inactiveWidth: equalWidth,
      hasInactiveLabels: true,
      labelFontSize: label.fontSize * Math.min(1, fittingScale),
      labelMaxFontScale: Math.max(1, Math.min(labelScale, fittingScale)),
    };
  }
  const inactiveCount = tabCount - 1;
  const inactiveWidth = Math.max(MIN_TOUCH_TARGET_SIZE, (barWidth - regularWidth) / inactiveCount);
  return {
    activeWidth: barWidth - inactiveCount * inactiveWidth,
    inactiveWidth,
    hasInactiveLabels: false,
    labelFontSize: REGULAR_LABEL.fontSize,
    labelMaxFontScale: MAX_LABEL_FONT_SCALE,
  };
}
