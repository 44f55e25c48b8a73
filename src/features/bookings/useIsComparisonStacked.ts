import { useWindowDimensions } from 'react-native';

import { useColumn, useHasLargeText } from '@/components';
import { SCREEN_GUTTER } from '@/theme';

// At a font scale of 1, the width of a column that holds its longest word, "κομμωτήριο".
const MIN_COLUMN_WIDTH = 96;

/** Whether `offerCount` offers are listed below each other, because their columns would not fit. */
export function useIsComparisonStacked(offerCount: number): boolean {
  const { fontScale } = useWindowDimensions();
  const columnWidth = (useColumn().width - 2 * SCREEN_GUTTER) / offerCount;
  return useHasLargeText() || columnWidth < MIN_COLUMN_WIDTH * fontScale;
}
